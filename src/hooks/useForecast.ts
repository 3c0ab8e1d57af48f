import { useNow } from './useClock';
import { usePlotWeather } from './usePlotWeather';
import { formatCalendarDate } from '../domain/calendarDates';
import {
  buildForecast,
  groupAdviceByDate,
  listUrgentAdvice,
  type AdviceByDate,
  type Forecast,
  type WeatherAdvice,
} from '../domain/weather';
import { selectHasSyncFailed, selectIsOffline } from '../store/connectionSlice';
import { useAppSelector } from '../store/hooks';

export type MissingForecastReason = 'loading' | 'unsynced' | 'offline' | 'failed' | 'noSource';

type ForecastState = {
  forecast: Forecast | null;
  /** Applies when forecast is null. */
  missingReason: MissingForecastReason;
  adviceByDate: AdviceByDate;
  urgentAdvice: WeatherAdvice[];
  refetch(): unknown;
};

export function useForecast(plotId: string): ForecastState {
  const { data, error, isPlotSynced, refetch } = usePlotWeather(plotId);
  const isOffline = useAppSelector(selectIsOffline);
  const hasSyncFailed = useAppSelector(selectHasSyncFailed);
  const now = useNow();
  const adviceByDate = groupAdviceByDate(data ? [data] : [], now);

  function getMissingReason(): MissingForecastReason {
    if (!isPlotSynced) return isOffline || hasSyncFailed ? 'unsynced' : 'loading';
    if (data?.status === 'no_source') return 'noSource';
    if (error) return isOffline ? 'offline' : 'failed';
    return !data || data.status === 'pending' ? 'loading' : 'failed';
  }

  return {
    forecast: data ? buildForecast(data, now) : null,
    missingReason: getMissingReason(),
    adviceByDate,
    urgentAdvice: listUrgentAdvice(adviceByDate, formatCalendarDate(now)),
    refetch,
  };
}
