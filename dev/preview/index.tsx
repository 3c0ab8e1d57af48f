/** The browser preview: the same app, with stand-ins for what a browser lacks. */
import { registerRootComponent } from 'expo';

import { ignoreNativeDriverWarning } from './ignoreNativeDriverWarning';
import { preserveCoveredScreenLayout } from './preserveCoveredScreenLayout';
import { createHttpClient } from '../../src/api/httpClient';
import { App } from '../../src/App';
import { writeSession } from '../../src/auth/sessionStorage';
import type { Services } from '../../src/services/types';
import { FakeDateTimeDialog } from '../fakes/FakeDateTimeDialog';
import { fakeDocuments } from '../fakes/fakeDocuments';
import { fakeDownloads } from '../fakes/fakeDownloads';
import { createFakeIdentityProviders } from '../fakes/fakeIdentityProviders';
import { FakeMapView } from '../fakes/FakeMapView';
import { createFakePhotoFiles } from '../fakes/fakePhotoFiles';
import { FakeReminders } from '../fakes/FakeReminders';
import { fakeSecureStore, fakeStorage } from '../fakes/fakeStorage';
import { installIdleCallback } from '../fakes/installIdleCallback';
import { installOpenSettings } from '../fakes/installOpenSettings';

const DEFAULT_API_PORT = '8000';

async function startPreview(): Promise<void> {
  // The end-to-end tests pass their API port, and a session to start signed in, in the fragment.
  const parameters = new URLSearchParams(location.hash.slice(1));
  const apiPort = parameters.get('apiPort') ?? DEFAULT_API_PORT;
  const httpClient = createHttpClient(`http://${location.hostname}:${apiPort}`);
  const services: Services = {
    httpClient,
    storage: fakeStorage,
    secureStore: fakeSecureStore,
    photoFiles: await createFakePhotoFiles(),
    documents: fakeDocuments,
    downloads: fakeDownloads,
    reminders: new FakeReminders(sessionStorage.getItem('denyReminders') ? 'denied' : undefined),
    identityProviders: createFakeIdentityProviders(httpClient),
    // A page cannot clear the browser's cache.
    clearMediaCaches: async () => undefined,
    setNativeTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    DateTimeDialog: FakeDateTimeDialog,
    MapView: FakeMapView,
  };

  const sessionJson = parameters.get('session');
  if (sessionJson) {
    await writeSession(services, JSON.parse(sessionJson));
    history.replaceState(null, '', `#apiPort=${apiPort}`);
  }
  registerRootComponent(() => <App services={services} />);
}

ignoreNativeDriverWarning();
installIdleCallback();
installOpenSettings();
preserveCoveredScreenLayout();
void startPreview();
