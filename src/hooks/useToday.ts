import { useNow } from './useClock';
import { formatCalendarDate } from '../domain/calendarDates';

/** Returns the current calendar date, and renders again after midnight. */
export function useToday(): string {
  return formatCalendarDate(useNow());
}
