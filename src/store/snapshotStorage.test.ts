import { selectPendingCount } from './queueSlice';
import { selectActivities } from './recordSelectors';
import { createSyncFixture, saveActivity } from '../../tests/createSyncFixture';
import { buildActivity } from '../../tests/factories';
import { pullChanges } from '../sync/pullChanges';
import { synchronizeRecords } from '../sync/synchronize';

async function createHistory(activityCount: number) {
  const fixture = await createSyncFixture();
  for (let index = 0; index < activityCount; index++) {
    fixture.api.putRecord('activity', buildActivity(fixture.plot));
  }
  await fixture.store.dispatch(pullChanges());

  function corruptChunk() {
    const { values } = fixture.device.storage;
    values.set(
      [...values.keys()].find((key) => key.endsWith('activity/1'))!,
      '[{"id":',
    );
  }

  return { ...fixture, corruptChunk };
}

it('reopens every pulled row', async () => {
  const { store, openStore } = await createHistory(250);

  const reopenedStore = await openStore();

  expect(selectActivities(reopenedStore.getState())).toEqual(selectActivities(store.getState()));
});

it('writes under 200 kB to save one activity into a history of 10,000', async () => {
  const { store, plot, device } = await createHistory(10_000);
  device.storage.writtenByteCount = 0;

  await store.dispatch(saveActivity(buildActivity(plot)));
  await store.dispatch(synchronizeRecords());

  expect(device.storage.writtenByteCount).toBeLessThan(200_000);
});

it('leaves no copy of a row that moved to a later chunk and was then deleted', async () => {
  const { api, store, openStore } = await createHistory(250);
  const [oldestRow] = api.getRecords('activity');
  api.putRecord('activity', oldestRow);
  await store.dispatch(pullChanges());

  api.deleteRecord('activity', oldestRow.id);
  await store.dispatch(pullChanges());

  expect(selectActivities((await openStore()).getState())).toHaveLength(249);
});

it('pulls the rows of a corrupt chunk again', async () => {
  const { openStore, corruptChunk } = await createHistory(250);
  corruptChunk();

  const reopenedStore = await openStore();
  await reopenedStore.dispatch(pullChanges());

  expect(selectActivities(reopenedStore.getState())).toHaveLength(250);
});

it('keeps the queue when a chunk is corrupt', async () => {
  const { store, plot, openStore, corruptChunk } = await createHistory(250);
  await store.dispatch(saveActivity(buildActivity(plot)));

  corruptChunk();

  expect(selectPendingCount((await openStore()).getState())).toBe(1);
});

it('keeps the other chunks when one cannot be read', async () => {
  const { device, openStore } = await createHistory(250);
  const { getItem } = device.storage;
  device.storage.getItem = (key) =>
    key.endsWith('activity/1') ? Promise.reject(new Error('Row too big')) : getItem(key);

  expect(selectActivities((await openStore()).getState())).toHaveLength(150);
});
