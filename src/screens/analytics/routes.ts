import { CropAnalyticsScreen } from './CropAnalyticsScreen';
import { BaselineScreen } from './editors/BaselineScreen';
import { CropAreaScreen } from './editors/CropAreaScreen';

export const analyticsScreens = {
  CropAnalytics: CropAnalyticsScreen,
  Baseline: BaselineScreen,
  CropArea: CropAreaScreen,
};
