import { buildPresetRange, setRangeBound } from './dateRanges';

const NOW = new Date('2026-03-31T15:00');

function parseDay(day: string) {
  return new Date(`${day}T00:00`);
}

it.each([
  ['today', '2026-03-31', '2026-03-31'],
  ['last7Days', '2026-03-25', '2026-03-31'],
  ['last30Days', '2026-03-02', '2026-03-31'],
  ['thisMonth', '2026-03-01', '2026-03-31'],
  ['lastMonth', '2026-02-01', '2026-02-28'],
  ['thisYear', '2026-01-01', '2026-12-31'],
  ['lastYear', '2025-01-01', '2025-12-31'],
] as const)('resolves %s on 31 March to %s through %s', (preset, start, end) => {
  expect(buildPresetRange(preset, NOW)).toEqual({
    preset,
    startDate: parseDay(start),
    endDate: parseDay(end),
  });
});

it('removes the preset when a bound is set', () => {
  const range = setRangeBound(buildPresetRange('thisYear', NOW), 'endDate', NOW);

  expect(range).toEqual({ startDate: parseDay('2026-01-01'), endDate: parseDay('2026-03-31') });
});

it('collapses to one day when startDate is set after endDate', () => {
  const range = setRangeBound(buildPresetRange('lastMonth', NOW), 'startDate', NOW);

  expect(range).toEqual({ startDate: parseDay('2026-03-31'), endDate: parseDay('2026-03-31') });
});
