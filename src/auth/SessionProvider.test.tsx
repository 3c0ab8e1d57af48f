import { screen } from '@testing-library/react-native';
import type { GenericAbortSignal } from 'axios';

import { renderApp } from '../../tests/renderApp';

it("aborts the session's requests when the app is unmounted", async () => {
  let signal: GenericAbortSignal | undefined;
  await renderApp({
    configureApi: ({ httpClient }) =>
      httpClient.interceptors.request.use((config) => {
        signal = config.signal;
        return config;
      }),
  });

  screen.unmount();

  expect(signal?.aborted).toBe(true);
});
