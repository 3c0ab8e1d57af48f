import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { BRITTANY } from '../../../tests/factories';
import { buildErrorResponse } from '../../../tests/FakeApi';
import { pressControl } from '../../../tests/pressControl';
import { renderApp } from '../../../tests/renderApp';

const profile = { displayName: '', regionCode: null, region: null, cropTypes: [] };

async function fillRequiredFields() {
  fireEvent.changeText(screen.getByLabelText('Display name'), ' Allotment 12 ');
  await userEvent.press(await screen.findByRole('button', { name: /Choose your region/ }));
  await userEvent.press(screen.getByRole('radio', { name: /Brittany/ }));
}

it('saves the profile and opens the location step', async () => {
  const { api, user } = await renderApp({ profile });
  await fillRequiredFields();
  await user.press(screen.getByRole('radio', { name: /Professional/ }));
  await user.press(screen.getByRole('checkbox', { name: 'Carrot' }));

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Step 3 of 3')).toBeOnTheScreen();
  expect(api.user).toMatchObject({
    displayName: 'Allotment 12',
    skillLevel: 'pro',
    regionCode: BRITTANY.code,
    cropTypes: ['carrot'],
    unitSystem: 'metric',
  });
});

it('starts a grower in the United States on imperial units', async () => {
  const oregon = { ...BRITTANY, code: 'US-OR', nameEn: 'Oregon' };
  const { api } = await renderApp({
    profile: { ...profile, displayName: 'Allotment 12' },
    configureApi: (fakeApi) => fakeApi.setResponse('GET /catalog/regions', { items: [oregon] }),
  });
  await pressControl(/Choose your region/);
  await pressControl(/Oregon/, 'radio');

  await pressControl('Continue');

  await waitFor(() => expect(api.user.unitSystem).toBe('imperial'));
});

it('requires a name and a region', async () => {
  const { api, user } = await renderApp({ profile });

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByRole('alert', { name: 'Enter a name.' })).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /Choose the region/ })).toBeOnTheScreen();
  expect(api.getRequests('PATCH /me')).toEqual([]);
});

it('keeps the input after a failed save', async () => {
  const { api, user } = await renderApp({ profile });
  await fillRequiredFields();
  api.isOffline = true;

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText(/cannot reach the server/)).toBeOnTheScreen();
  expect(screen.getByText('Brittany, France')).toBeOnTheScreen();
});

it.each([
  ['regions', /Choose your region/],
  ['crops', /More crops/],
])('retries a failed request for the %s', async (catalog, expectedButtonName) => {
  const route = `GET /catalog/${catalog}`;
  const { api, user } = await renderApp({
    profile,
    configureApi: (fakeApi) => fakeApi.setHandler(route, () => buildErrorResponse(503)),
  });
  await screen.findByText(`The ${catalog} could not be loaded.`);
  api.clearHandler(route);

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
});

it.each(['regions', 'crops'])('shows a skeleton while the %s load', async (catalog) => {
  await renderApp({
    profile,
    configureApi: (api) => api.setHandler(`GET /catalog/${catalog}`, () => new Promise(() => {})),
  });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('returns to the welcome screen to switch account', async () => {
  const { user } = await renderApp({ profile });

  await user.press(screen.getByRole('button', { name: 'Switch account' }));

  expect(await screen.findByRole('heading', { name: 'Cropkin' })).toBeOnTheScreen();
});
