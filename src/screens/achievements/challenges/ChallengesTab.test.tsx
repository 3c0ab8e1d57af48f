import { screen } from '@testing-library/react-native';

import { buildChallenge, buildJoinedChallenge } from '../../../../tests/achievementFactories';
import { buildErrorResponse, buildPage } from '../../../../tests/FakeApi';
import { renderAchievements } from '../../../../tests/renderAchievements';

const MEMBERSHIP_PATH = '/challenges/harvest/membership';

function renderChallenge(challenge = buildChallenge()) {
  return renderAchievements('Challenges', { challenges: [challenge] });
}

it.each([
  ['activities_count', 'imperial', 'Log 50 activities'],
  ['harvest_kg', 'metric', 'Harvest 50 kg'],
  ['water_saved_L', 'imperial', 'Save 13.3 gal of water'],
  ['co2_saved_kg', 'imperial', 'Save 111 lb of CO₂'],
] as const)('states the goal of %s in %s units', async (metric, unitSystem, expectedGoal) => {
  await renderAchievements('Challenges', {
    profile: { unitSystem },
    challenges: [buildChallenge({ metric })],
  });

  expect(await screen.findByText(`${expectedGoal} · 41 growers`)).toBeOnTheScreen();
});

it('shows the progress of a challenge after joining it', async () => {
  const { api, pressControl } = await renderChallenge();
  api.setHandler(`PUT ${MEMBERSHIP_PATH}`, () => {
    api.setResponse('GET /challenges', buildPage([buildJoinedChallenge(34)]));
    return { status: 204 };
  });

  await pressControl('Join July harvest challenge');

  expect(await screen.findByText('34 of 50 kg')).toBeOnTheScreen();
});

it('offers a challenge again after leaving it', async () => {
  const { api, pressControl } = await renderChallenge(buildJoinedChallenge(34));
  api.setHandler(`DELETE ${MEMBERSHIP_PATH}`, () => {
    api.setResponse('GET /challenges', buildPage([buildChallenge()]));
    return { status: 204 };
  });

  await pressControl(/^July harvest challenge/);
  await pressControl('Leave this challenge');

  expect(
    await screen.findByRole('button', { name: 'Join July harvest challenge' }),
  ).toBeOnTheScreen();
});

it.each([
  ['network_error' as const, 'Cropkin cannot reach the server. Check your connection.'],
  [buildErrorResponse(409, 'challenge_ended'), 'This challenge has ended.'],
])('gives the reason of a failed join (%#)', async (response, expectedMessage) => {
  const { api, pressControl } = await renderChallenge();
  api.setHandler(`PUT ${MEMBERSHIP_PATH}`, () => response);

  await pressControl('Join July harvest challenge');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it.each([
  ['17 days left · 41 growers', buildJoinedChallenge(34)],
  ['Last day · 41 growers', buildJoinedChallenge(34, { end: '2026-07-14' })],
  ['You did it! · 41 growers', buildJoinedChallenge(50)],
  ['34 of 50 kg · Ended 30 June', buildJoinedChallenge(34, { end: '2026-06-30', hasEnded: true })],
])('shows the status "%s"', async (expectedStatus, challenge) => {
  await renderChallenge(challenge);

  expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
});

it('names the crops that count in the sheet', async () => {
  const { pressControl } = await renderChallenge(
    buildJoinedChallenge(1, { cropTypes: ['tomato'] }),
  );

  await pressControl(/^July harvest challenge/);

  expect(screen.getByText('Only these crops count: Tomato.')).toBeOnTheScreen();
});
