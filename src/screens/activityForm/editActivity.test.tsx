import { screen, waitFor } from '@testing-library/react-native';

import { openNewActivity, renderFormApp } from '../../../tests/activityForm';
import { buildActivity, buildPlot } from '../../../tests/factories';
import { buildErrorResponse } from '../../../tests/FakeApi';

const plot = buildPlot();
const activity = buildActivity(plot, { quantity: 750, unit: 'g', at: '2026-07-13T08:00:00Z' });

async function openEditor(plots = [plot]) {
  const app = await renderFormApp({ plots, activities: [activity] });
  await app.pressControl(/^Tomato/);
  await app.pressControl('Edit');
  return app;
}

it('reopens 750 g as 750 g', async () => {
  await openEditor();

  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('750');
  expect(screen.getByRole('radio', { name: 'g' })).toBeChecked();
});

it('sends only the edited note', async () => {
  const app = await openEditor();
  await app.pressControl(/^Photos and note/);
  await app.fillField('Note', 'First truss');

  await app.pressControl('Save');

  const getBody = () => app.api.getRequests(`PATCH /activities/${activity.id}`)[0]?.body;
  await waitFor(() => expect(getBody()).toEqual({ note: 'First truss' }));
});

it('keeps an archived plot selected', async () => {
  await openEditor([{ ...plot, archived: true }, buildPlot({ name: 'Tunnel' })]);

  expect(screen.getByRole('radio', { name: plot.name })).toBeChecked();
});

it('replaces a "Not saved" entry with its fix', async () => {
  const app = await openNewActivity();
  app.api.setHandler('POST /activities', () => buildErrorResponse(422, 'invalid_input'));
  await app.fillField('Quantity', '5');
  await app.saveActivity();
  app.api.clearHandler('POST /activities');
  await app.pressControl('Review');
  await app.pressControl(/^Fix/);
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('5');
  await app.fillField('Quantity', '6');

  await app.pressControl('Save');

  await waitFor(() => expect(app.api.getRecords('activity')).toMatchObject([{ quantity: 6 }]));
  expect(screen.queryByRole('button', { name: /^Fix/ })).toBeNull();
});
