import { skipToken } from '@reduxjs/toolkit/query/react';
import noop from 'lodash/noop';

import { useStoredQuery, type StoredQuery } from './useStoredQuery';
import { api, type WeatherResponse } from '../api/generated';
import { useAppSelector } from '../store/hooks';

const PENDING_POLL_INTERVAL_MS = 3_000;
export const WEATHER_REFRESH_INTERVAL_MS = 15 * 60_000;

export type WeatherQuery = StoredQuery<WeatherResponse> & { isPlotSynced: boolean };

/** Sends no request until the plot exists on the server. */
export function usePlotWeather(plotId: string | null | undefined): WeatherQuery {
  const plot = useAppSelector((state) => (plotId ? state.snapshot.tables.plot[plotId] : undefined));
  // The response depends on the plot's position, crops and cover, so revision is in the cache key.
  const queryArgument = plot ? { id: plot.id, revision: plot.revision } : skipToken;
  const { currentData } = api.endpoints.getPlotWeather.useQueryState(queryArgument);
  const query = api.useGetPlotWeatherQuery(queryArgument, {
    pollingInterval:
      currentData?.status === 'pending' ? PENDING_POLL_INTERVAL_MS : WEATHER_REFRESH_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const storedQuery = useStoredQuery(`weather/${plotId}`, query);

  // The refetch function of a skipped query throws.
  return { ...storedQuery, isPlotSynced: Boolean(plot), refetch: plot ? query.refetch : noop };
}
