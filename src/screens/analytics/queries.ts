import { useState } from 'react';

import { api, type AnalyticsResponse, type CropAnalyticsResponse } from '../../api/generated';
import { useDerivedDataInvalidation } from '../../hooks/useDerivedDataInvalidation';
import { useStoredQuery, type StoredQuery } from '../../hooks/useStoredQuery';
import { useAppSelector } from '../../store/hooks';
import { selectPlotsById } from '../../store/recordSelectors';

/** Without `season`, the period is the last 12 months. */
export type AnalyticsFilter = { season?: number; plotId?: string };

function buildStorageKey({ season, plotId }: AnalyticsFilter): string {
  return `analytics/${season ?? 'recent'}/${plotId ?? 'all'}`;
}

/** Holds the filter, and drops its plot once that plot is deleted. */
export function useAnalyticsFilter(
  initialFilter: AnalyticsFilter = {},
): [AnalyticsFilter, (filter: AnalyticsFilter) => void] {
  const [{ season, plotId = '' }, setFilter] = useState(initialFilter);
  const plot = useAppSelector(selectPlotsById)[plotId];
  return [{ season, plotId: plot?.id }, setFilter];
}

export function useAnalytics(filter: AnalyticsFilter): StoredQuery<AnalyticsResponse> {
  useDerivedDataInvalidation();
  return useStoredQuery(buildStorageKey(filter), api.useGetAnalyticsQuery(filter));
}

export function useCropAnalytics(
  crop: string,
  filter: AnalyticsFilter,
): StoredQuery<CropAnalyticsResponse> {
  useDerivedDataInvalidation();
  return useStoredQuery(
    `${buildStorageKey(filter)}/${crop}`,
    api.useGetCropAnalyticsQuery({ crop, ...filter }),
  );
}
