import { fireEvent, screen } from '@testing-library/react-native';

import { openSettings } from '../../../tests/openSettings';
import { pressControl } from '../../../tests/pressControl';

async function enterSiret(text: string) {
  const app = await openSettings({ profile: { skillLevel: 'pro', siret: '11111111111111' } });
  await pressControl('Edit profile');
  fireEvent.changeText(await screen.findByLabelText('SIRET'), text);
  return app;
}

it.each([
  ['012 345 678\u00a000012', { siret: '01234567800012' }],
  [' ', { siret: null }],
  ['111 111 111 11111', {}],
])('saves the SIRET "%s" as the change %j', async (text, expectedChange) => {
  const { api } = await enterSiret(text);

  await pressControl('Save');

  await screen.findByText('Profile saved');
  expect(api.getRequests('PATCH /me')[0]?.body).toEqual(expectedChange);
});

it('refuses a SIRET of 9 digits', async () => {
  await enterSiret('123 456 789');

  await pressControl('Save');

  expect(await screen.findByText('A SIRET has 14 digits.')).toBeOnTheScreen();
});

it('saves the organic flag', async () => {
  const { api } = await openSettings({ profile: { skillLevel: 'pro' } });
  await pressControl('Edit profile');
  await pressControl(/^Organic/, 'switch');

  await pressControl('Save');

  await screen.findByText('Profile saved');
  expect(api.getRequests('PATCH /me')[0]?.body).toEqual({ isOrganic: true });
});

it('ignores the hidden fields after a change to amateur', async () => {
  const { api } = await enterSiret('123');
  await pressControl(/^Amateur/, 'radio');

  await pressControl('Save');

  await screen.findByText('Profile saved');
  expect(api.getRequests('PATCH /me')[0]?.body).toEqual({ skillLevel: 'amateur' });
});
