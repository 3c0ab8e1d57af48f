import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildActivity, buildPlot } from '../../../tests/factories';
import { renderApp, type AppOptions } from '../../../tests/renderApp';
import type { Activity } from '../../domain/records';

const plot = buildPlot({ name: 'Tunnel' });

async function openDetail(fields: Partial<Activity> = {}, options: AppOptions = {}) {
  const activity = buildActivity(plot, fields);
  const app = await renderApp({ plots: [plot], activities: [activity], ...options });
  await app.user.press(await screen.findByRole('button', { name: /Tunnel · Today/ }));
  return { ...app, activity };
}

it.each<[string, Partial<Activity>]>([
  ['Marmande', { variety: 'Marmande' }],
  ['12 × 350 g', { quantity: 4.2, itemCount: 12 }],
  ['1 h 20', { laborMin: 80 }],
  ['€0.00/kg', { salePricePerKgEur: 0 }],
  ['Nettle feed', { type: 'fertilizing', product: 'Nettle feed' }],
  ['Compost or manure', { type: 'fertilizing', isCompost: true }],
  ['before dilution', { type: 'treatment' }],
  ['Split skins', { note: 'Split skins' }],
  ['Shared to community', { shared: true }],
  [
    '€15.60',
    {
      costs: [
        { label: 'Crates', amountEur: 12.5 },
        { label: 'Twine', amountEur: 3.1 },
      ],
    },
  ],
])('shows "%s" for %j', async (expected, fields) => {
  await openDetail(fields);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows the quantity in imperial units', async () => {
  await openDetail({ quantity: 4.535924 }, { profile: { unitSystem: 'imperial' } });

  expect(screen.getByText('10 lb')).toBeOnTheScreen();
});

it('returns to the previous screen after a delete', async () => {
  const { user } = await openDetail();

  await user.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByRole('button', { name: 'Log your first activity' })).toBeOnTheScreen();
});

it('reports an activity that a sync has deleted', async () => {
  const { api, activity } = await openDetail();
  api.deleteRecord('activity', activity.id);

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('This activity was deleted')).toBeOnTheScreen();
});

it('opens the viewer on the pressed photo', async () => {
  const { user } = await openDetail({ photoUrls: ['/media/a', '/media/b'] });

  await user.press(screen.getByRole('button', { name: 'Photo 2 of 2' }));

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
});

it('pages to the next photo in the viewer', async () => {
  const { user } = await openDetail({ photoUrls: ['/media/a', '/media/b'] });
  await user.press(screen.getByRole('button', { name: 'Photo 1 of 2' }));

  await user.press(screen.getByRole('button', { name: 'Next photo' }));

  expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
});

it("withdraws a sowing's harvest offer once the task exists", async () => {
  const { user } = await openDetail({ type: 'sowing' });

  await user.press(await screen.findByRole('button', { name: 'Plan harvest' }));

  await waitFor(() => expect(screen.queryByText('Plan harvest')).toBeNull());
});
