import type { AnalyticsResponse, CropAnalyticsResponse, Figures } from '../../api/generated';

export type Report = AnalyticsResponse | CropAnalyticsResponse;

export function getFigures(report: Report): Figures {
  return 'totals' in report ? report.totals : report.figures;
}
