import { CropAnalyticsScreen } from './CropAnalyticsScreen';

export const analyticsScreens = {
  CropAnalytics: CropAnalyticsScreen,
};
