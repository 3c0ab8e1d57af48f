import { screen } from '@testing-library/react-native';

import { buildCropAnalytics } from '../../../../tests/analyticsFactories';
import { renderAnalytics, type AnalyticsOptions } from '../../../../tests/renderAnalytics';

const OWN_BASELINE = {
  ...buildCropAnalytics().baseline,
  conventionalCostPerKgEur: 2.59,
  isCostDefault: false,
};

async function openEditor(options?: AnalyticsOptions) {
  const app = await renderAnalytics({ cropReport: { baseline: OWN_BASELINE }, ...options });
  app.api.setResponse('PUT /baselines/tomato', OWN_BASELINE);
  app.api.setHandler('DELETE /baselines/tomato', () => ({ status: 204 }));
  await app.pressControl('All figures');
  await app.pressControl(/^Baseline/);
  return { ...app, waterField: await screen.findByLabelText('Conventional water use per season') };
}

it('converts an edited imperial field and keeps the other exactly', async () => {
  const { api, user, pressControl, waterField } = await openEditor({
    profile: { unitSystem: 'imperial' },
  });
  await user.paste(waterField, '1');

  await pressControl('Save');

  await screen.findByText('Baseline saved');
  expect(api.getRequests('PUT /baselines/tomato')).toMatchObject([
    { body: { conventionalCostPerKgEur: 2.59, conventionalWaterLPerM2: 40.745833 } },
  ]);
});

it('keeps the input when the save fails', async () => {
  const { api, user, pressControl, waterField } = await openEditor();
  await user.paste(waterField, '200');
  api.isOffline = true;

  await pressControl('Save');

  await screen.findByText(/^Not saved/);
  expect(waterField).toHaveDisplayValue('200');
});

it('restores the defaults', async () => {
  const { api, pressControl } = await openEditor();

  await pressControl('Go back to the estimates');

  await screen.findByText('Baseline saved');
  expect(api.getRequests('DELETE /baselines/tomato')).toHaveLength(1);
});

it('shows the estimated cost as the placeholder, in the units of the grower', async () => {
  await openEditor({ profile: { unitSystem: 'imperial' } });

  expect(screen.getByLabelText('Conventional cost')).toHaveProp('placeholder', '1.36');
});
