import { screen, waitFor } from '@testing-library/react-native';

import { buildActivity, buildPlot, buildUser } from '../../tests/factories';
import { buildErrorResponse } from '../../tests/FakeApi';
import { renderApp } from '../../tests/renderApp';
import { submitCredentials } from '../../tests/submitCredentials';
import { buildSaveMutation } from '../domain/mutations';
import { createAccountStorage } from '../store/jsonStorage';
import { writeQueueChanges } from '../store/queueStorage';

const USER_A = buildUser({ email: 'a@example.com' });
const USER_B = buildUser({ email: 'b@example.com', displayName: 'Allotment 12' });
const PLOT = buildPlot({ name: 'Tunnel of A' });
const NO_CHANGES = { plots: [], activities: [], tasks: [], deleted: [], cursor: 0, hasMore: false };

/** Queues 3 activities for USER_A, and responds to their replay with a 401. */
async function renderExpiredSession() {
  const app = await renderApp({ profile: USER_A, plots: [PLOT] });
  const { api, device } = app;
  const mutations = [1, 2, 3].map((id) => ({
    ...buildSaveMutation({ kind: 'activity', record: buildActivity(PLOT) })!,
    id,
  }));
  await writeQueueChanges(createAccountStorage(device.storage, USER_A.id), [], mutations);
  api.setHandler('POST /activities', ({ token }) =>
    token === 'test-token' ? buildErrorResponse(401) : undefined,
  );
  api.setHandler('POST /auth/login', ({ body }) => {
    api.user = body.email === USER_A.email ? USER_A : USER_B;
    return { data: { token: api.user.id, user: api.user } };
  });
  api.setHandler('GET /sync', ({ token }) =>
    token === USER_B.id ? { data: NO_CHANGES } : undefined,
  );
  await app.restartApp();
  await screen.findByRole('heading', { name: 'Welcome back' });
  api.requests.length = 0;
  return app;
}

it('opens on sign-in with the address filled in after a 401', async () => {
  await renderExpiredSession();

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('a@example.com');
  expect(screen.getByText(/Entries waiting on this phone will sync/)).toBeOnTheScreen();
});

it('still explains the expired session after a restart', async () => {
  const { restartApp } = await renderExpiredSession();

  await restartApp();

  expect(await screen.findByText(/Entries waiting on this phone will sync/)).toBeOnTheScreen();
});

it('neither shows nor sends the queue of an expired session to another account', async () => {
  const { api, user } = await renderExpiredSession();

  await submitCredentials('b@example.com');
  await user.press(await screen.findByRole('button', { name: 'Profile and settings' }));

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(screen.queryAllByText(/Tunnel of A/, { includeHiddenElements: true })).toEqual([]);
  expect(api.getRequests('POST /activities')).toEqual([]);
});

it('syncs all 3 queued activities when their owner signs in after another account', async () => {
  const { api, user } = await renderExpiredSession();
  await submitCredentials('b@example.com');
  await user.press(await screen.findByRole('button', { name: 'Profile and settings' }));
  await user.press(await screen.findByRole('button', { name: 'Sign out' }));
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
  await user.press(await screen.findByRole('button', { name: 'I already have an account' }));

  await submitCredentials('a@example.com');

  await waitFor(() => expect(api.getRecords('activity')).toHaveLength(3));
  const tokens = api.getRequests('POST /activities').map(({ token }) => token);
  expect(tokens).toEqual([USER_A.id, USER_A.id, USER_A.id]);
});
