import { screen } from '@testing-library/react-native';

import { buildChallenge, buildJoinedChallenge } from '../../../tests/achievementFactories';
import { renderFormApp } from '../../../tests/activityForm';
import type { ChallengeResponse } from '../../api/generated';

const FEATURED_ROUTE = 'GET /challenges/featured';

function renderHome(challenge: ChallengeResponse) {
  return renderFormApp({ configureApi: (api) => api.setResponse(FEATURED_ROUTE, { challenge }) });
}

it('suggests a challenge when none is joined', async () => {
  await renderHome(buildChallenge());

  expect(
    await screen.findByRole('button', { name: 'Join July harvest challenge' }),
  ).toBeOnTheScreen();
});

it('updates the progress after an activity syncs', async () => {
  const { api, pressControl, fillField, saveActivity } = await renderHome(buildJoinedChallenge(34));
  await screen.findByText('34 of 50 kg · 17 days left');
  await pressControl('Add activity');
  await fillField('Quantity', '2');
  api.setResponse(FEATURED_ROUTE, { challenge: buildJoinedChallenge(36) });

  await saveActivity();
  await pressControl('Home', 'tab');

  expect(await screen.findByText('36 of 50 kg · 17 days left')).toBeOnTheScreen();
});

it('counts the days left from today in an offline copy', async () => {
  const { api, restartApp } = await renderHome(buildJoinedChallenge(34));
  await screen.findByText('34 of 50 kg · 17 days left');
  api.isOffline = true;
  jest.setSystemTime(Date.now() + 2 * 86_400_000);

  await restartApp();

  expect(await screen.findByText('34 of 50 kg · 15 days left')).toBeOnTheScreen();
});
