import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildEntry, buildLeaderboard } from '../../../../tests/achievementFactories';
import { renderAchievements } from '../../../../tests/renderAchievements';
import { setDeviceRegion } from '../../../../tests/setDeviceRegion';

it('pins the own entry when it is outside the listed ranks', async () => {
  await renderAchievements('Leaderboard', {
    profile: { id: 'user-140' },
    leaderboard: { ownEntry: buildEntry(140) },
  });

  expect(await screen.findByRole('button', { name: 'Rank 140, You, 20 points' })).toBeOnTheScreen();
});

it('marks the entries that share a rank', async () => {
  const items = [...buildLeaderboard().items, buildEntry(4, { userId: 'tied' }), buildEntry(6)];

  await renderAchievements('Leaderboard', { leaderboard: { items } });

  expect(await screen.findAllByText('Tied')).toHaveLength(2);
});

describe('the unit of a score', () => {
  const window = Dimensions.get('window');

  afterAll(() => Dimensions.set({ window }));

  it.each([
    [1, { flexDirection: 'row' }],
    [1.35, { alignItems: 'flex-end' }],
  ] as const)('at font scale %d is laid out with %j', async (fontScale, expectedStyle) => {
    Dimensions.set({ window: { ...window, fontScale } });

    await renderAchievements('Leaderboard');

    const [score] = await screen.findAllByTestId('entry-score');
    expect(score).toHaveStyle(expectedStyle);
  });
});

it('gives the age of the scores', async () => {
  await renderAchievements('Leaderboard');

  expect(await screen.findByText('Counted 5 hours ago')).toBeOnTheScreen();
});

it('shows the board of the selected crop and month', async () => {
  const { api, pressControl } = await renderAchievements('Leaderboard');
  api.setHandler('GET /leaderboards', ({ params: { boardKey } }) => ({
    data: buildLeaderboard({ boardKey, items: [buildEntry(1, { displayName: boardKey })] }),
  }));

  await pressControl('Region or crop, Brittany');
  await pressControl(/^Tomatoes/, 'radio');
  await pressControl('Month, July 2026');
  await pressControl('June 2026', 'radio');

  expect(await screen.findByText('crop:tomato:2026-06')).toBeOnTheScreen();
});

it('opens the public profile of a pressed entry', async () => {
  const { api, pressControl } = await renderAchievements('Leaderboard');

  await pressControl('Rank 4, Allotment 4, 292 points');

  await waitFor(() => expect(api.getRequests('GET /users/user-4')).toHaveLength(1));
});

it('shows an empty state when nobody has scored', async () => {
  await renderAchievements('Leaderboard', { leaderboard: { items: [] } });

  expect(await screen.findByText('No points yet')).toBeOnTheScreen();
});

it('lets an opted-out user take part', async () => {
  const route = 'PUT /leaderboards/preferences';
  const { api, pressControl } = await renderAchievements('Leaderboard', {
    leaderboard: { isOptedOut: true },
  });
  api.setResponse(route, { isOptedOut: false });

  await pressControl('Take part');

  await waitFor(() => expect(api.getRequests(route)[0]?.body).toEqual({ isOptedOut: false }));
});

describe('on an en-US device', () => {
  setDeviceRegion('US');

  it('gives a crop board its US name', async () => {
    const boards = [{ kind: 'crop', key: 'courgette', name: 'Courgettes' }];

    await renderAchievements('Leaderboard', {
      configureApi: (api) =>
        api.setResponse('GET /leaderboards/options', { boards, months: ['2026-07'] }),
    });

    expect(await screen.findByRole('button', { name: 'Region or crop, Zucchini' })).toBeVisible();
  });
});
