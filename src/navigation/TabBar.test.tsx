import { screen } from '@testing-library/react-native';

import { renderApp } from '../../tests/renderApp';

it('opens on the Home tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('shows the screen of the pressed tab', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('tab', { name: 'Logbook' }));

  expect(await screen.findByRole('heading', { name: 'Logbook' })).toBeOnTheScreen();
});
