import { buildActivityPrefill, getFirstHarvestDate, getMaxDueDate } from './tasks';
import { buildTask } from '../../tests/factories';

it.each([
  ['2026-07-14', '2027-07-14'],
  ['2028-02-29', '2029-02-28'],
])('limits the due date on %s to %s', (today, expectedDate) => {
  expect(getMaxDueDate(today)).toBe(expectedDate);
});

it('prefills a task without a type as maintenance that notes its title', () => {
  const prefill = buildActivityPrefill(buildTask({ title: 'Fix the gate' }));

  expect(prefill).toMatchObject({ type: 'maintenance', note: 'Fix the gate' });
});

describe('getFirstHarvestDate', () => {
  const today = '2026-07-14';

  it('counts from the local day of the sowing', () => {
    expect(getFirstHarvestDate({ at: '2026-07-13T22:30:00Z' }, 30, today)).toBe('2026-08-13');
  });

  it.each([
    ['unknown', null],
    ['already past', 10],
    ['more than a year ahead', 730],
  ])('returns null for a date that is %s', (_description, dayCount) => {
    expect(getFirstHarvestDate({ at: '2026-07-01T08:00:00Z' }, dayCount, today)).toBeNull();
  });
});
