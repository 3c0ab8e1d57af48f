import { deleteRecord, UNDO_TIMEOUT_MS } from './recordCommands';
import { startSyncScheduler } from './syncScheduler';
import { createSyncFixture, saveActivity } from '../../tests/createSyncFixture';
import { buildActivity } from '../../tests/factories';
import { buildErrorResponse } from '../../tests/FakeApi';

const MINUTE_MS = 60_000;

async function startScheduledStore() {
  const fixture = await createSyncFixture();
  return { ...fixture, stopScheduler: startSyncScheduler(fixture.store) };
}

it('sends a saved activity once its photo has been uploaded', async () => {
  const { api, store, plot, pickPhoto } = await startScheduledStore();

  await store.dispatch(saveActivity(buildActivity(plot, { photoUrls: [await pickPhoto()] })));
  await jest.advanceTimersByTimeAsync(0);

  expect(api.getRecords('activity')).toHaveLength(1);
});

it('retries until the server is reachable again', async () => {
  const { api, store, plot } = await startScheduledStore();
  api.isOffline = true;
  await store.dispatch(saveActivity(buildActivity(plot)));
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  api.isOffline = false;
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(api.getRecords('activity')).toHaveLength(1);
});

it('backs off while the server keeps failing', async () => {
  const { api, store, plot } = await startScheduledStore();
  api.setHandler('POST /activities', () => buildErrorResponse(503));

  await store.dispatch(saveActivity(buildActivity(plot)));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  // Delays of 1, 2, 4, 8, 16 and 32 s, each shortened by up to half.
  expect([6, 7]).toContain(api.getRequests('POST /activities').length);
});

it('sends a delete when its undo timeout ends', async () => {
  const { api, store, plot } = await startScheduledStore();

  await store.dispatch(deleteRecord({ kind: 'plot', record: plot }));
  await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS);

  expect(api.getRecords('plot')).toEqual([]);
});

it('sends nothing after it is stopped', async () => {
  const { api, store, plot, stopScheduler } = await startScheduledStore();
  stopScheduler();

  await store.dispatch(saveActivity(buildActivity(plot)));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(api.getRecords('activity')).toEqual([]);
});
