import { replaceActivities } from './activityOrder';
import { buildActivity, buildPlot } from '../../tests/factories';

const plot = buildPlot();

function buildJulyActivity(day: number, id = `day ${day}`) {
  return buildActivity(plot, { id, at: `2026-07-0${day}T08:00:00Z` });
}

const history = [buildJulyActivity(5), buildJulyActivity(3), buildJulyActivity(1)];

it('merges added activities by time', () => {
  const activities = replaceActivities(history, [], [buildJulyActivity(2), buildJulyActivity(6)]);

  expect(activities.map(({ id }) => id)).toEqual(['day 6', 'day 5', 'day 3', 'day 2', 'day 1']);
});

it('orders activities of the same time by id', () => {
  const activities = replaceActivities(history, [], [buildJulyActivity(3, 'z')]);

  expect(activities.map(({ id }) => id)).toEqual(['day 5', 'day 3', 'z', 'day 1']);
});

it('removes the old version of an activity whose time has moved forward', () => {
  const activities = replaceActivities(history, history.slice(-1), [buildJulyActivity(6, 'day 1')]);

  expect(activities.map(({ id }) => id)).toEqual(['day 1', 'day 5', 'day 3']);
});

it('removes an activity from the middle of the history', () => {
  const activities = replaceActivities(history, history.slice(1, 2), []);

  expect(activities.map(({ id }) => id)).toEqual(['day 5', 'day 1']);
});

it('reads few activities to add one in the middle of a long history', () => {
  const readField = jest.fn(Reflect.get);
  const longHistory = [5, 1].flatMap((day) =>
    Array.from({ length: 500 }, () => new Proxy(buildJulyActivity(day), { get: readField })),
  );

  replaceActivities(longHistory, [], [buildJulyActivity(3)]);

  expect(readField.mock.calls.length).toBeLessThan(50);
});
