import { render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createTestServices } from './createTestServices';
import { buildUser } from './factories';
import { FakeApi } from './FakeApi';
import type { UserResponse } from '../src/api/generated';
import { App } from '../src/App';
import { writeSession } from '../src/auth/sessionStorage';
import type { Activity, Plot, Task } from '../src/domain/records';
import { createNativeServices } from '../src/services/native/createNativeServices';
import type { Services } from '../src/services/types';

export type AppOptions = {
  isSignedIn?: boolean;
  profile?: Partial<UserResponse>;
  plots?: Plot[];
  activities?: Activity[];
  tasks?: Task[];
  services?: Partial<Services>;
  /** Runs before the first request. */
  configureApi?: (api: FakeApi) => void;
};

/** Renders the whole app on a FakeApi. When signed in, it resolves after the first sync. */
export async function renderApp(options: AppOptions = {}) {
  const { isSignedIn = true, plots = [], activities = [], tasks = [] } = options;
  const api = new FakeApi(buildUser(options.profile));
  for (const plot of plots) api.putRecord('plot', plot);
  for (const activity of activities) api.putRecord('activity', activity);
  for (const task of tasks) api.putRecord('task', task);
  options.configureApi?.(api);

  const device = createTestServices(api.httpClient);
  const services = { ...createNativeServices(), ...device, ...options.services };
  if (isSignedIn) await writeSession(services, { token: 'test-token', user: api.user });

  async function launchApp() {
    render(<App services={services} />);
    await screen.findAllByRole('heading');
  }

  await launchApp();
  if (isSignedIn && !api.isOffline) {
    await waitFor(() => expect(api.getRequests('GET /sync')).not.toHaveLength(0));
  }

  return {
    api,
    device,
    user: userEvent.setup(),
    async restartApp() {
      screen.unmount();
      await launchApp();
    },
  };
}
