import { addCalendarDays, countDaysBetween, formatCalendarDate } from './calendarDates';

it('formats the local day, not the UTC day', () => {
  expect(formatCalendarDate(new Date('2026-06-01T00:30:00+02:00'))).toBe('2026-06-01');
});

it('adds days across a daylight saving change', () => {
  expect(addCalendarDays('2026-10-24', 2)).toBe('2026-10-26');
});

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2026-03-28', '2026-03-30')).toBe(2);
});
