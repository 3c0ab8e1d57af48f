import { buildAnalytics, buildCropAnalytics } from './analyticsFactories';
import { pressControl } from './pressControl';
import { renderApp, type AppOptions } from './renderApp';
import type { AnalyticsResponse, CropAnalyticsResponse } from '../src/api/generated';

export type AnalyticsOptions = AppOptions & {
  report?: Partial<AnalyticsResponse>;
  cropReport?: Partial<CropAnalyticsResponse>;
};

/** Renders the app and opens the Analytics tab. */
export async function renderAnalytics({ report, cropReport, ...options }: AnalyticsOptions = {}) {
  const app = await renderApp({
    ...options,
    configureApi(api) {
      api.setResponse('GET /analytics', buildAnalytics(report));
      api.setResponse('GET /analytics/crops/tomato', buildCropAnalytics(cropReport));
      options.configureApi?.(api);
    },
  });
  await pressControl('Analytics', 'tab');
  return { ...app, pressControl };
}
