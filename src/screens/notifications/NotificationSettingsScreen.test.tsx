import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../tests/FakeApi';
import { pressControl } from '../../../tests/pressControl';
import { renderApp } from '../../../tests/renderApp';

async function openNotificationSettings() {
  const app = await renderApp({
    configureApi: (api) =>
      api.setResponse('GET /notifications/preferences', { mutedKinds: ['new_follower'] }),
  });
  await pressControl('Notifications');
  await pressControl('Notification settings');
  return app;
}

it('keeps the other muted kinds when one is switched off', async () => {
  const { api } = await openNotificationSettings();
  api.setHandler('PUT /notifications/preferences', ({ body }) => ({ data: body }));

  await pressControl(/Frost warnings/, 'switch');

  await waitFor(() =>
    expect(api.getRequests('PUT /notifications/preferences')[0]?.body).toEqual({
      mutedKinds: ['new_follower', 'frost_warning'],
    }),
  );
});

it('reverts a switch when saving fails', async () => {
  const { api } = await openNotificationSettings();
  api.setHandler('PUT /notifications/preferences', () => buildErrorResponse(503));

  await pressControl(/Frost warnings/, 'switch');

  await screen.findByText(/^Not saved/);
  expect(screen.getByRole('switch', { name: /Frost warnings/ })).toBeChecked();
});
