import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lastDayOfYear } from 'date-fns/lastDayOfYear';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import { subYears } from 'date-fns/subYears';

export const DATE_PRESETS = [
  'today',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;

type DatePreset = (typeof DATE_PRESETS)[number];
export type DateBound = 'startDate' | 'endDate';

/** Each bound is a local midnight, and its whole day is included. An absent bound is open. */
export type DateRange = { startDate?: Date; endDate?: Date; preset?: DatePreset };

export function buildPresetRange(preset: DatePreset, now: Date): DateRange {
  const today = startOfDay(now);
  const [startDate, endDate] = {
    today: [today, today],
    last7Days: [subDays(today, 6), today],
    last30Days: [subDays(today, 29), today],
    thisMonth: [startOfMonth(today), lastDayOfMonth(today)],
    lastMonth: [startOfMonth(subMonths(today, 1)), lastDayOfMonth(subMonths(today, 1))],
    thisYear: [startOfYear(today), lastDayOfYear(today)],
    lastYear: [startOfYear(subYears(today, 1)), lastDayOfYear(subYears(today, 1))],
  }[preset];
  return { startDate, endDate, preset };
}

export function buildDayRange(date: Date): DateRange {
  return { startDate: startOfDay(date), endDate: startOfDay(date) };
}

/** If `date` crosses the other bound, the result is the single day of `date`. */
export function setRangeBound(range: DateRange, bound: DateBound, date: Date): DateRange {
  const { startDate, endDate }: DateRange = { ...range, [bound]: startOfDay(date) };
  const isReversed = startDate && endDate && startDate > endDate;
  return isReversed ? buildDayRange(date) : { startDate, endDate };
}
