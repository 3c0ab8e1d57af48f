import { waitFor } from '@testing-library/react-native';

import { buildPlot } from './factories';
import { fillField } from './fillField';
import { pressControl } from './pressControl';
import { renderApp, type AppOptions } from './renderApp';

/** Renders the app, and adds the actions of the activity form. */
export async function renderFormApp(options: AppOptions = {}) {
  const app = await renderApp({ plots: [buildPlot()], ...options });

  async function waitForActivities(expectedCount: number) {
    const getRequests = () => app.api.getRequests('POST /activities');
    await waitFor(() => expect(getRequests()).toHaveLength(expectedCount));
    return getRequests().map(({ body }) => body);
  }

  return {
    ...app,
    pressControl,
    /** Resolves to the bodies of the create requests. */
    waitForActivities,
    fillField,
    async saveActivity() {
      await pressControl('Save');
      return (await waitForActivities(1))[0];
    },
  };
}

export async function openNewActivity(options?: AppOptions) {
  const app = await renderFormApp(options);
  await app.pressControl('Add activity');
  return app;
}
