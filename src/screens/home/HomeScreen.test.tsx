import { screen } from '@testing-library/react-native';

import { buildActivity, buildPlot, buildTask } from '../../../tests/factories';
import { renderApp } from '../../../tests/renderApp';

const plot = buildPlot({ name: 'Tunnel' });

it('offers a first plot to a new account', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Add your first plot' })).toBeOnTheScreen();
});

it('shows the due tasks of an account without a plot', async () => {
  await renderApp({ tasks: [buildTask({ title: 'Order seeds', dueDate: '2026-07-14' })] });

  expect(await screen.findByText('Order seeds')).toBeOnTheScreen();
});

it('links a new account to the import', async () => {
  const { user } = await renderApp();

  await user.press(await screen.findByRole('button', { name: /^Already keep a spreadsheet\?/ }));

  expect(await screen.findByRole('heading', { name: /^Import/ })).toBeOnTheScreen();
});

it('does not offer a first plot when the first sync has failed', async () => {
  await renderApp({ plots: [plot], configureApi: (api) => (api.isOffline = true) });

  expect(await screen.findByText('Your records are not on this phone yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add your first plot' })).toBeNull();
});

it('shows the date and the greeting for the time of day', async () => {
  await renderApp({ plots: [plot] });

  expect(await screen.findByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  expect(screen.getByText('Tuesday 14 July')).toBeOnTheScreen();
});

it('offers a first activity once a plot exists', async () => {
  await renderApp({ plots: [plot] });

  expect(await screen.findByRole('button', { name: 'Log your first activity' })).toBeOnTheScreen();
});

it('lists the latest five activities, newest first', async () => {
  const activities = [1, 2, 3, 4, 5, 6].map((day) =>
    buildActivity(plot, { at: `2026-07-0${day}T08:00:00Z` }),
  );

  await renderApp({ plots: [plot], activities });

  const subtitles = await screen.findAllByText(/^Harvest · Tunnel/);
  expect(subtitles.map(({ props }) => props.children)).toEqual(
    [6, 5, 4, 3, 2].map((day) => `Harvest · Tunnel · ${day} July`),
  );
});

it('labels a whole-plot shortcut with the plot name', async () => {
  const watering = buildActivity(plot, { type: 'watering', crop: null, unit: 'L' });

  await renderApp({ plots: [plot], activities: [watering] });

  expect(await screen.findByRole('button', { name: 'Water Tunnel' })).toBeOnTheScreen();
});

it('adds the plot name to shortcuts that share a type and crop', async () => {
  const plots = [plot, buildPlot({ name: 'Field' })];

  await renderApp({ plots, activities: plots.map((item) => buildActivity(item)) });

  expect(await screen.findByRole('button', { name: 'Harvest tomato · Field' })).toBeOnTheScreen();
});

it('adds the plot name to a shortcut whose crop another plot lists', async () => {
  const plots = [plot, buildPlot({ crops: ['tomato'] })];

  await renderApp({ plots, activities: [buildActivity(plot)] });

  expect(await screen.findByRole('button', { name: 'Harvest tomato · Tunnel' })).toBeOnTheScreen();
});

it('repeats a whole-plot activity without a crop', async () => {
  const activities = [
    buildActivity(plot, { type: 'watering', unit: 'L' }),
    buildActivity(plot, { type: 'watering', unit: 'L', crop: null, at: '2026-07-01T08:00:00Z' }),
  ];
  const { user } = await renderApp({ plots: [plot], activities });

  await user.press(await screen.findByRole('button', { name: 'Water Tunnel' }));

  expect(screen.getByRole('radio', { name: 'Whole plot' })).toBeChecked();
});
