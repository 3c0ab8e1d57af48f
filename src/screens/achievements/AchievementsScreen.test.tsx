import { screen } from '@testing-library/react-native';

import { buildBadge, buildJoinedChallenge } from '../../../tests/achievementFactories';
import { buildErrorResponse, buildPage } from '../../../tests/FakeApi';
import { renderAchievements } from '../../../tests/renderAchievements';

it.each([
  ['Challenges', '34 of 50 kg'],
  ['Badges', '8 of 10'],
  ['Leaderboard', 'Allotment 4'],
])('shows the stored %s with their age after an offline restart', async (tab, expectedText) => {
  const challenges = [buildJoinedChallenge(34)];
  const { api, restartApp, openTab } = await renderAchievements(tab, { challenges });
  await screen.findByText(expectedText);
  api.isOffline = true;
  jest.setSystemTime(Date.now() + 2 * 3_600_000);

  await restartApp();
  await openTab();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText('Offline. Updated 2 hours ago.')).toBeOnTheScreen();
});

it('loads again after an error', async () => {
  const { api, pressControl } = await renderAchievements('Challenges', {
    configureApi: (fakeApi) => fakeApi.setHandler('GET /challenges', () => buildErrorResponse(500)),
  });
  await screen.findByText('This could not be loaded');
  api.setResponse('GET /challenges', buildPage([buildJoinedChallenge(34)]));

  await pressControl('Try again');

  expect(await screen.findByText('34 of 50 kg')).toBeOnTheScreen();
});

it('shows the rule of a locked badge in its sheet', async () => {
  const { pressControl } = await renderAchievements('Challenges');

  await pressControl('10 waterings logged, locked, 8 of 10');

  expect(screen.getByText('Log 10 waterings.')).toBeOnTheScreen();
});

it('shows the award date of an earned badge in its sheet', async () => {
  const badges = [buildBadge({ progress: 10, earnedAt: '2026-06-03T10:00:00Z' })];
  const { pressControl } = await renderAchievements('Badges', { badges });

  await pressControl('10 waterings logged, earned');

  expect(screen.getByText('Earned on 3 June')).toBeOnTheScreen();
});

it('shows the progress of a weight badge in imperial units', async () => {
  await renderAchievements('Badges', {
    profile: { unitSystem: 'imperial' },
    badges: [buildBadge({ metric: 'harvest_kg', progress: 50, target: 100 })],
  });

  expect(await screen.findByText('110 of 221 lb')).toBeOnTheScreen();
});
