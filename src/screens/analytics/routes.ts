import { CropAnalyticsScreen } from './CropAnalyticsScreen';
import { BaselineScreen } from './editors/BaselineScreen';
import { CropAreaScreen } from './editors/CropAreaScreen';
import { PlotAnalyticsScreen } from './PlotAnalyticsScreen';

export const analyticsScreens = {
  CropAnalytics: CropAnalyticsScreen,
  PlotAnalytics: PlotAnalyticsScreen,
  Baseline: BaselineScreen,
  CropArea: CropAreaScreen,
};
