import { openNewActivity } from '../../../tests/activityForm';
import { buildActivity, buildPlot } from '../../../tests/factories';

it('saves a custom crop under its trimmed name', async () => {
  const app = await openNewActivity();
  await app.fillField('Quantity', '1');

  await app.pressControl('Other');
  await app.fillField('Search crops', ' Oca ');
  await app.pressControl(/as your own crop/);

  expect(await app.saveActivity()).toMatchObject({ crop: 'Oca' });
});

it('suggests a cost label from the history', async () => {
  const plot = buildPlot();
  const activity = buildActivity(plot, { costs: [{ label: 'Crates', amountEur: 4 }] });
  const app = await openNewActivity({ plots: [plot], activities: [activity] });
  await app.fillField('Quantity', '1');

  await app.pressControl(/^Costs/);
  await app.pressControl('Crates');
  await app.fillField(/amount/i, '2');

  expect((await app.saveActivity()).costs).toEqual([{ label: 'Crates', amountEur: 2 }]);
});

it("dates a new activity by the server's clock when the phone is 2 hours ahead", async () => {
  const app = await openNewActivity({
    configureApi: (api) =>
      api.setHandler('GET /me', () => ({
        data: api.user,
        headers: { date: new Date(Date.now() - 2 * 3_600_000).toUTCString() },
      })),
  });

  await app.fillField('Quantity', '1');

  expect((await app.saveActivity()).at).toMatch(/^2026-07-14T05:40/);
});
