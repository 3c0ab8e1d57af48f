import { screen, waitFor } from '@testing-library/react-native';

import { buildActivity, buildPlot } from '../../../tests/factories';
import { buildErrorResponse } from '../../../tests/FakeApi';
import { renderApp } from '../../../tests/renderApp';

async function openRejectedHarvest() {
  const plot = buildPlot();
  const { api, user } = await renderApp({ plots: [plot], activities: [buildActivity(plot)] });

  async function pressButton(name: string) {
    await user.press((await screen.findAllByRole('button', { name })).at(-1)!);
  }

  api.setHandler('POST /activities', () => buildErrorResponse(422, 'future_date'));
  await pressButton('Harvest tomato');
  await user.paste(screen.getByLabelText('Quantity'), '7.5');
  await pressButton('Save');
  await pressButton('Review');
  api.clearHandler('POST /activities');
  return { api, pressButton };
}

it('shows the entered values with the rejection reason', async () => {
  await openRejectedHarvest();

  expect(screen.getByText('7.5 kg')).toBeOnTheScreen();
  expect(screen.getByText('Its date is in the future.')).toBeOnTheScreen();
});

it('labels the entered quantity', async () => {
  await openRejectedHarvest();

  expect(screen.getByText('Quantity')).toBeOnTheScreen();
});

it('replaces the rejected mutation with the fixed one', async () => {
  const { api, pressButton } = await openRejectedHarvest();

  await pressButton('Fix');
  await pressButton('Save');

  await waitFor(() => expect(api.getRecords('activity')[1]).toMatchObject({ quantity: 7.5 }));
  expect(screen.getByText('Nothing to fix')).toBeOnTheScreen();
});

it('removes the mutation after a confirmed discard', async () => {
  const { pressButton } = await openRejectedHarvest();
  await pressButton('Discard');

  await pressButton('Discard');

  expect(await screen.findByText('Nothing to fix')).toBeOnTheScreen();
});

it('keeps the mutation after a canceled discard', async () => {
  const { pressButton } = await openRejectedHarvest();
  await pressButton('Discard');

  await pressButton('Cancel');

  expect(screen.getByText('7.5 kg')).toBeOnTheScreen();
});
