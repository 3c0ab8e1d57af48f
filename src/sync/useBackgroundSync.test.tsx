import { act } from '@testing-library/react-native';

import { renderApp } from '../../tests/renderApp';

it('does not repeat a failing request in a loop while other requests succeed', async () => {
  const { api } = await renderApp({
    configureApi: (fakeApi) => fakeApi.setHandler('GET /me', () => 'network_error'),
  });

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(api.getRequests('GET /me').length).toBeLessThanOrEqual(6);
});
