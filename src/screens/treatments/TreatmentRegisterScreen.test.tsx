import { screen } from '@testing-library/react-native';

import { renderFormApp } from '../../../tests/activityForm';
import { buildPlot } from '../../../tests/factories';
import type { AppOptions } from '../../../tests/renderApp';
import { buildTreatment } from '../../../tests/treatmentFactories';

const garden = buildPlot();
const tunnel = buildPlot({ name: 'Tunnel', isLocationDefaulted: true });
const activities = [
  buildTreatment(garden, { at: '2026-07-11T17:20:00Z' }),
  buildTreatment(tunnel, { at: '2026-06-30T16:00:00Z', product: 'Sulfur' }),
];

async function openRegister(options?: AppOptions) {
  const downloads = {
    downloadFile: jest.fn().mockResolvedValue({ uri: 'file:///register.csv' }),
    shareFile: jest.fn(),
    deleteDownloads: jest.fn(),
  };
  const app = await renderFormApp({
    plots: [garden, tunnel],
    activities,
    services: { downloads },
    ...options,
  });
  await app.pressControl(/Treatment · Kitchen garden/);
  await app.pressControl('Treatment register');
  return { ...app, downloads };
}

it('shows the dose per acre in imperial units', async () => {
  await openRegister({ profile: { unitSystem: 'imperial' } });

  expect(await screen.findByRole('button', { name: /Bordeaux mixture/ })).toHaveTextContent(
    /11\.15\slb\/ac/,
  );
});

it('shows a pre-harvest interval that has not ended', async () => {
  await openRegister();

  expect(await screen.findByRole('button', { name: /Bordeaux mixture/ })).toHaveTextContent(
    /No potato harvest before/,
  );
});

it('can list only the treatments to complete', async () => {
  const { pressControl } = await openRegister();

  await pressControl('Only those to complete', 'switch');

  expect(screen.getByRole('button', { name: /Sulfur/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Bordeaux mixture/ })).toBeNull();
});

it('opens the plot editor for a location that was only defaulted', async () => {
  const { pressControl } = await openRegister();

  await pressControl(/Missing: plot location/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Tunnel');
});

it("flags a French professional's missing SIRET", async () => {
  await openRegister({ profile: { skillLevel: 'pro' } });

  expect(await screen.findByText('Your SIRET is missing from your profile.')).toBeOnTheScreen();
});

it('exports the selected dates and plot', async () => {
  const { downloads, pressControl } = await openRegister();
  await pressControl('Dates');
  await pressControl('Last month', 'radio');
  await pressControl('Apply');
  await pressControl('Plot');
  await pressControl(/^Tunnel/, 'checkbox');
  await pressControl('Apply');

  await pressControl('Export the register');
  await pressControl('Share the CSV file');

  expect(downloads.downloadFile.mock.lastCall[0].url).toBe(
    `https://api.test/exports/treatments.csv?plotId=${tunnel.id}&from=2026-06-01&to=2026-06-30&language=en`,
  );
});

it('says that a pending treatment is not in the file', async () => {
  const { api, pressControl } = await openRegister();
  api.isOffline = true;
  await pressControl('Log a treatment');
  await pressControl('Save');

  await pressControl('Export the register');

  expect(await screen.findByText(/^1 entry is still pending/)).toBeOnTheScreen();
});
