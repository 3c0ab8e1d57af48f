import { screen } from '@testing-library/react-native';

import { buildPlot } from '../../../tests/factories';
import { renderApp, type AppOptions } from '../../../tests/renderApp';
import {
  buildAdviceResponse,
  buildEmptyWeather,
  buildFrostAdvice,
  buildRainAdvice,
  buildWeather,
} from '../../../tests/weatherFactories';
import { themes } from '../../theme/themes';

const plot = buildPlot({ createdAt: '2026-01-01T00:00:00Z' });
const route = `GET /plots/${plot.id}/weather`;

function renderWeather(weather = buildWeather(), options: AppOptions = {}) {
  return renderApp({
    plots: [plot],
    configureApi: (api) => api.setResponse(route, weather),
    ...options,
  });
}

it('shows the current conditions and their age', async () => {
  await renderWeather();

  expect(await screen.findByRole('button', { name: /Partly cloudy/ })).toHaveTextContent(
    /21°Partly cloudy14° to 24° · 12 minutes ago/,
  );
});

it('shows rain advice in inches for an imperial user', async () => {
  await renderWeather(buildWeather({ advice: [buildRainAdvice('2026-07-14')] }), {
    profile: { unitSystem: 'imperial' },
  });

  expect(
    await screen.findByText('0.31 in of rain today. You can skip watering.'),
  ).toBeOnTheScreen();
});

it.each([
  ['metric', '0 °C'],
  ['imperial', '32 °F'],
] as const)('shows frost advice in %s units', async (unitSystem, expected) => {
  await renderWeather(buildWeather({ advice: [buildFrostAdvice('2026-07-14')] }), {
    profile: { unitSystem },
  });

  expect(
    await screen.findByText(`Risk of frost tonight, down to ${expected}. Protect your tomatoes.`),
  ).toBeOnTheScreen();
});

it.each([
  [['tomato', 'potato', 'basil'], /your tomatoes, potatoes and basil\./],
  [['a', 'b', 'c', 'd', 'e', 'f', 'g'], /your a, b, c, d, e and 2 more\./],
])('lists the crops %j of frost advice', async (crops, expected) => {
  await renderWeather(buildWeather({ advice: [{ ...buildFrostAdvice('2026-07-14'), crops }] }));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('names another plot that has frost advice', async () => {
  const tunnel = buildPlot({ name: 'Tunnel', createdAt: '2026-02-01T00:00:00Z' });
  const response = buildAdviceResponse([buildFrostAdvice('2026-07-14', tunnel.id)]);

  await renderApp({
    plots: [plot, tunnel],
    configureApi(api) {
      api.setResponse(route, buildWeather());
      api.setResponse('GET /weather/advice', response);
    },
  });

  expect(await screen.findByRole('button', { name: /Risk of frost/ })).toHaveTextContent(
    /Protect your tomatoes.Plot: Tunnel$/,
  );
});

it('marks a forecast older than 6 hours', async () => {
  await renderWeather(buildWeather({ fetchedAt: '2026-07-14T02:00:00+02:00' }));

  expect(await screen.findByText('Not up to date')).toBeOnTheScreen();
});

it('grays out a forecast older than 6 hours', async () => {
  await renderWeather(buildWeather({ fetchedAt: '2026-07-14T02:00:00+02:00' }));

  expect(await screen.findByText('Partly cloudy')).toHaveStyle({
    color: themes.light.colors.secondary,
  });
});

it('shows the stored forecast after an offline restart', async () => {
  const { api, restartApp } = await renderWeather();
  await screen.findByText('Partly cloudy');
  api.isOffline = true;

  await restartApp();

  expect(await screen.findByText('Partly cloudy')).toBeOnTheScreen();
});

it('says that a plot created offline has no forecast yet', async () => {
  const { api, user } = await renderApp();
  await user.press(await screen.findByRole('button', { name: 'Add your first plot' }));
  api.isOffline = true;

  await user.paste(screen.getByLabelText('Name'), 'Tunnel');
  await user.paste(screen.getByLabelText('Area'), '40');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('It arrives as soon as this plot has synced.')).toBeOnTheScreen();
});

it('polls while the first fetch is pending', async () => {
  const responses = [buildEmptyWeather('pending'), buildEmptyWeather('pending')];

  await renderApp({
    plots: [plot],
    configureApi: (api) =>
      api.setHandler(route, () => ({ data: responses.shift() ?? buildWeather() })),
  });

  expect(await screen.findByText('Partly cloudy')).toBeOnTheScreen();
});

it('reloads an unavailable forecast on request', async () => {
  const { api, user } = await renderWeather(buildEmptyWeather('unavailable'));
  const reloadButton = await screen.findByRole('button', { name: 'Reload the forecast' });
  api.setResponse(route, buildWeather());

  await user.press(reloadButton);

  expect(await screen.findByText('Partly cloudy')).toBeOnTheScreen();
});

it('says when the server has no weather source', async () => {
  await renderWeather(buildEmptyWeather('no_source'));

  expect(await screen.findByText('This Cropkin server has no weather service.')).toBeOnTheScreen();
});
