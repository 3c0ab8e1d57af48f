import { getDayPeriod } from './dayPeriods';

it.each([
  ['03:59', 'evening'],
  ['04:00', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
])('classifies %s as %s', (time, expected) => {
  expect(getDayPeriod(new Date(`2026-07-14T${time}`))).toBe(expected);
});
