import { randomUUID } from 'node:crypto';

import { createTestServices } from './createTestServices';
import { buildPlot, buildUser } from './factories';
import { FakeApi } from './FakeApi';
import { getPhotoUrl } from '../src/domain/photos';
import type { Activity, Plot } from '../src/domain/records';
import type { Services } from '../src/services/types';
import { createSessionStore } from '../src/store/createSessionStore';
import { pullChanges } from '../src/sync/pullChanges';
import { saveRecords } from '../src/sync/recordCommands';

export function saveActivity(record: Activity, original?: Activity) {
  return saveRecords([{ kind: 'activity', record, original }]);
}

export function savePlot(record: Plot, original?: Plot) {
  return saveRecords([{ kind: 'plot', record, original }]);
}

/** A signed-in store without screens, which has pulled one plot. */
export async function createSyncFixture() {
  const api = new FakeApi(buildUser());
  const device = createTestServices(api.httpClient);
  const onUnauthorized = jest.fn();
  const plot = buildPlot();
  api.putRecord('plot', plot);

  /** Opens the store as a launch of the app does. */
  function openStore(user = api.user) {
    const session = { token: 'test-token', user };
    return createSessionStore({ services: device as unknown as Services, session, onUnauthorized });
  }

  async function pickPhoto() {
    const photoId = randomUUID();
    await device.photoFiles.importPhoto(photoId);
    return getPhotoUrl(photoId);
  }

  const store = await openStore();
  await store.dispatch(pullChanges());

  async function createSyncedActivity(activity: Activity) {
    api.putRecord('activity', activity);
    await store.dispatch(pullChanges());
    return activity;
  }

  return { api, device, store, plot, onUnauthorized, openStore, pickPhoto, createSyncedActivity };
}
