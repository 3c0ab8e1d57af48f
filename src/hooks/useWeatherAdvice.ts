import { useMemo } from 'react';

import { useNow } from './useClock';
import { usePlotWeather } from './usePlotWeather';
import { groupAdviceByDate, type AdviceByDate } from '../domain/weather';

/** Returns the plot's advice from today onward. Offline, it comes from the stored forecast. */
export function useWeatherAdvice(plotId: string | null | undefined): AdviceByDate {
  const { data } = usePlotWeather(plotId);
  const now = useNow();
  return useMemo(() => groupAdviceByDate(data, now), [data, now]);
}
