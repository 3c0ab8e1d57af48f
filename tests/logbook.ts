import { fireEvent, screen } from '@testing-library/react-native';

import { buildActivity, buildPlot } from './factories';
import { renderApp, type AppOptions } from './renderApp';

export const tunnel = buildPlot({ name: 'Tunnel' });
export const field = buildPlot({ name: 'Lower field' });
export const activities = [
  buildActivity(tunnel, { at: '2026-07-14T07:00:00Z', quantity: 4.2, laborMin: 35 }),
  buildActivity(tunnel, {
    at: '2026-07-13T06:00:00Z',
    type: 'watering',
    crop: null,
    quantity: 120,
    unit: 'L',
  }),
  buildActivity(field, { at: '2026-06-30T16:00:00Z', crop: 'courgette', quantity: 750, unit: 'g' }),
];
export const TOMATO_ROW = 'Harvest · Tunnel · 09:00';
export const WATERING_ROW = 'Watering · Tunnel · 08:00';
export const COURGETTE_ROW = 'Harvest · Lower field · 18:00';

export async function openLogbook(options: AppOptions = {}) {
  const app = await renderApp({ plots: [tunnel, field], activities, ...options });
  await app.user.press(screen.getByRole('tab', { name: 'Logbook' }));

  async function pressButton(name: string) {
    await app.user.press(await screen.findByRole('button', { name }));
  }

  return {
    ...app,
    pressButton,
    async applyFilter(filterName: string, name: string | RegExp, role = 'checkbox') {
      await pressButton(filterName);
      await app.user.press(screen.getByRole(role, { name }));
      await pressButton('Apply');
    },
    async enterQuery(query: string) {
      await pressButton('Search');
      await app.user.paste(screen.getByRole('searchbox'), query);
    },
  };
}

/** FlashList recycles rows, so the order of the result is not always the order on screen. */
export function listRows() {
  return screen.queryAllByText(/ · \d\d:\d\d$/).map(({ props }) => props.children);
}

export async function deleteRow(name: string) {
  fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await screen.findByText('Activity deleted');
}
