import { useMemo } from 'react';

import { useNow } from './useClock';
import { useDerivedDataInvalidation } from './useDerivedDataInvalidation';
import { WEATHER_REFRESH_INTERVAL_MS } from './usePlotWeather';
import { useStoredQuery } from './useStoredQuery';
import { api } from '../api/generated';
import { groupAdviceByDate, type AdviceByDate } from '../domain/weather';

/** Returns the advice of all unarchived plots from today onward. Offline, it is the stored copy. */
export function useWeatherAdvice(): AdviceByDate {
  useDerivedDataInvalidation();
  const query = api.useGetWeatherAdviceQuery(undefined, {
    pollingInterval: WEATHER_REFRESH_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const { data } = useStoredQuery('weatherAdvice', query);
  const now = useNow();
  return useMemo(() => groupAdviceByDate(data?.items ?? [], now), [data, now]);
}
