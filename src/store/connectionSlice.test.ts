import { selectClockOffsetMs, selectIsOffline } from './connectionSlice';
import { createSyncFixture } from '../../tests/createSyncFixture';
import { pullChanges } from '../sync/pullChanges';

const HOUR_MS = 3_600_000;

it.each([
  ['adopts a difference of two hours', -2 * HOUR_MS, -2 * HOUR_MS],
  ['ignores a difference that latency explains', -3_000, 0],
])('%s from the Date header', async (_title, differenceMs, expectedOffsetMs) => {
  const { api, store, openStore } = await createSyncFixture();
  const date = new Date(Date.now() + differenceMs).toUTCString();
  api.setHandler('GET /sync', () => ({
    status: 503,
    data: { code: 'service_unavailable' },
    headers: { date },
  }));

  await store.dispatch(pullChanges());

  expect(selectClockOffsetMs((await openStore()).getState())).toBe(expectedOffsetMs);
});

it('is offline after a request without a response', async () => {
  const { api, store } = await createSyncFixture();
  api.isOffline = true;

  await store.dispatch(pullChanges());

  expect(selectIsOffline(store.getState())).toBe(true);
});

it('ignores the Date header of a response that was delivered hours late', async () => {
  const { api, store } = await createSyncFixture();
  api.setHandler('GET /sync', () => {
    const date = new Date().toUTCString();
    jest.setSystemTime(Date.now() + 3 * HOUR_MS);
    return { status: 503, data: { code: 'service_unavailable' }, headers: { date } };
  });

  await store.dispatch(pullChanges());

  expect(selectClockOffsetMs(store.getState())).toBe(0);
});
