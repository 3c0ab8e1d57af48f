import { waitFor } from '@testing-library/react-native';

import { renderApp } from '../../tests/renderApp';

it("sets the account's time zone from the device", async () => {
  const { api } = await renderApp({ profile: { timeZone: 'America/Chicago' } });

  await waitFor(() => expect(api.user.timeZone).toBe('Europe/Paris'));
});
