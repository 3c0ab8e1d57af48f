/** A calendar date is a "yyyy-MM-dd" string. It has no time zone, and sorts as text. */
import { formatISO } from 'date-fns/formatISO';

export const DAYS_PER_WEEK = 7;
const DAY_MS = 86_400_000;

/** Returns the day of `date` in the device's time zone. date-fns's parseISO is the inverse. */
export function formatCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

// Date.parse reads a calendar date as UTC, where every day has 24 hours.
export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, date.length);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
