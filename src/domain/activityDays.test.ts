import { flattenDays, groupActivitiesByDay } from './activityDays';
import { buildActivity, buildPlot } from '../../tests/factories';

const plot = buildPlot();

function groupTimestamps(...timestamps: string[]) {
  return groupActivitiesByDay(
    timestamps.map((at) => buildActivity(plot, { at })),
    Infinity,
  );
}

it('splits days at local midnight', () => {
  const days = groupTimestamps('2026-06-30T22:30:00Z', '2026-06-30T21:30:00Z');

  expect(days.map(({ date }) => date)).toEqual([new Date(2026, 6, 1), new Date(2026, 5, 30)]);
});

it.each(['22:00:00Z', '22:00:00.000Z', '22:00:00.000001Z'])(
  'assigns midnight written as %s to the day that it starts',
  (time) => {
    expect(groupTimestamps('2026-07-01T10:00:00Z', `2026-06-30T${time}`)).toHaveLength(1);
  },
);

it('groups all 25 hours of the day on which daylight saving time ends', () => {
  expect(groupTimestamps('2025-10-26T22:59:00Z', '2025-10-25T22:00:00Z')).toHaveLength(1);
});

it('stops at the end of the day that reaches minActivityCount', () => {
  const activities = ['02T10', '02T09', '01T09'].map((hour) =>
    buildActivity(plot, { at: `2026-07-${hour}:00:00Z` }),
  );

  expect(groupActivitiesByDay(activities, 1)).toMatchObject([
    { activities: activities.slice(0, 2) },
  ]);
});

it('marks the first and last activity of each day', () => {
  const days = groupTimestamps(
    '2026-07-02T10:00:00Z',
    '2026-07-02T09:00:00Z',
    '2026-07-01T09:00:00Z',
  );

  expect(flattenDays(days)).toMatchObject([
    { kind: 'day' },
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { kind: 'day' },
    { isFirst: true, isLast: true },
  ]);
});
