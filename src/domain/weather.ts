import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';

import { addCalendarDays, formatCalendarDate } from './calendarDates';
import type { ForecastDay, ForecastHour, PlotAdvice, WeatherResponse } from '../api/generated';

const HOUR_MS = 3_600_000;
const STALE_AGE_MS = 6 * HOUR_MS;
/** The server applies the same limit, but a stored copy can exceed it offline. */
const MAX_ADVICE_AGE_MS = 48 * HOUR_MS;

export type WeatherAdvice = WeatherResponse['advice'][number];

/** One item that applies to all of `plotIds`. */
export type MergedAdvice = WeatherAdvice & { plotIds: string[] };

/** Keyed by calendar date. */
export type AdviceByDate = Partial<Record<string, WeatherAdvice[]>>;

export type Forecast = {
  fetchedAt: Date;
  isStale: boolean;
  currentHour: ForecastHour;
  nextHours: ForecastHour[];
  today?: ForecastDay;
  /** From today onward. */
  days: ForecastDay[];
};

/** Removes the part of `weather` that is before `now`. Returns null when no period remains. */
export function buildForecast(weather: WeatherResponse, now: Date): Forecast | null {
  const [currentHour, ...nextHours] = weather.hours.filter(
    ({ time, periodHours }) =>
      periodHours > 0 && Date.parse(time) + periodHours * HOUR_MS > now.getTime(),
  );
  if (!currentHour || !weather.fetchedAt) return null;

  const todayDate = formatCalendarDate(now);
  const fetchedAt = new Date(weather.fetchedAt);
  return {
    fetchedAt,
    isStale: now.getTime() - fetchedAt.getTime() > STALE_AGE_MS,
    currentHour,
    nextHours,
    today: weather.days.find(({ date }) => date === todayDate),
    days: weather.days.filter(({ date }) => date >= todayDate),
  };
}

/** Returns the items of `hours` that are at least `intervalHours` apart. */
export function sampleHours(hours: ForecastHour[], intervalHours: number): ForecastHour[] {
  const samples: ForecastHour[] = [];
  let earliestTime = -Infinity;
  for (const hour of hours) {
    const time = Date.parse(hour.time);
    if (time < earliestTime) continue;
    samples.push(hour);
    earliestTime = time + intervalHours * HOUR_MS;
  }
  return samples;
}

export function groupAdviceByDate(items: PlotAdvice[], now: Date): AdviceByDate {
  const today = formatCalendarDate(now);
  const minFetchTime = now.getTime() - MAX_ADVICE_AGE_MS;
  const currentAdvice = items
    .filter(({ fetchedAt }) => fetchedAt !== null && Date.parse(fetchedAt) >= minFetchTime)
    .flatMap(({ advice }) => advice.filter(({ date }) => date >= today));
  return groupBy(currentAdvice, ({ date }) => date);
}

/** Merges the frost items of one date, with their lowest minTempC and all their crops. */
export function mergeFrostAdvice(advice: WeatherAdvice[]): MergedAdvice | undefined {
  const items = advice.filter((item) => item.code === 'frost');
  const minItem = minBy(items, (item) => item.minTempC);
  const crops = uniq(items.flatMap((item) => item.crops));
  return minItem && { ...minItem, crops, plotIds: items.map((item) => item.plotId) };
}

/** Merges the rain items of one date, with their lowest precipMm. */
export function mergeRainAdvice(advice: WeatherAdvice[]): MergedAdvice | undefined {
  const items = advice.filter((item) => item.code === 'skip_watering');
  const minItem = minBy(items, (item) => item.precipMm);
  return minItem && { ...minItem, plotIds: items.map((item) => item.plotId) };
}

/** Returns today's advice, and the first frost of the next two nights, which takes preparation. */
export function listUrgentAdvice(adviceByDate: AdviceByDate, today: string): WeatherAdvice[] {
  const todayAdvice = adviceByDate[today] ?? [];
  if (todayAdvice.some(({ code }) => code === 'frost')) return todayAdvice;
  const tomorrowAdvice = adviceByDate[addCalendarDays(today, 1)] ?? [];
  return [...todayAdvice, ...tomorrowAdvice.filter(({ code }) => code === 'frost')];
}
