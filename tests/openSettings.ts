import { buildPlot } from './factories';
import { buildErrorResponse } from './FakeApi';
import { FakeStorage } from './fakeDevice';
import { pressControl } from './pressControl';
import { renderApp, type AppOptions } from './renderApp';
import { buildSaveMutation } from '../src/domain/mutations';
import { createAccountStorage } from '../src/store/jsonStorage';
import { writeQueueChanges } from '../src/store/queueStorage';

export async function openSettings(options?: AppOptions) {
  const app = await renderApp(options);
  await pressControl('Profile and settings');
  return app;
}

/** Launches with one queued plot, whose replay gets a response with `status`. */
export async function openSettingsWithQueue(status: number) {
  const storage = new FakeStorage();
  const mutation = { ...buildSaveMutation({ kind: 'plot', record: buildPlot() })!, id: 1 };
  await writeQueueChanges(createAccountStorage(storage, 'user-id'), [], [mutation]);
  return openSettings({
    profile: { id: 'user-id' },
    services: { storage },
    configureApi: (api) => api.setHandler('POST /plots', () => buildErrorResponse(status)),
  });
}
