import type { WeatherCondition, WeatherResponse } from '../../src/api/generated';
import { weather as weatherTexts } from '../../src/i18n/en/weather';
import { buildEmptyWeather, buildFrostAdvice } from '../../tests/weatherFactories';
import { Account } from '../support/Account';
import { test } from '../support/fixtures';

const CONDITIONS = Object.keys(weatherTexts.conditions) as WeatherCondition[];
const CARD_NAME = /^Kitchen garden.*°/;

test('weather states', async ({ phone, capture }) => {
  const { t, page } = phone;
  const account = await Account.signUp();
  const plot = await account.createPlot();
  await account.createPlot({ name: 'Tunnel', covered: true, isLocationDefaulted: true });

  async function restartWithWeather(json: WeatherResponse) {
    await page.route('**/weather', async (route) =>
      route.fulfill({ response: await route.fetch(), json }),
    );
    await phone.restart();
  }

  await phone.launch(account);
  await phone.getControl('button', CARD_NAME).waitFor();
  await capture('weather-home');
  await phone.press(CARD_NAME);
  await capture('weather-detail');

  const weather = await account.getJson<WeatherResponse>(`/plots/${plot.id}/weather`);
  await restartWithWeather({
    ...weather,
    days: weather.days.map((day, index) => ({ ...day, condition: CONDITIONS[index + 2]! })),
    advice: weather.days.slice(4, 6).map(({ date }) => buildFrostAdvice(date)),
  });
  await phone.press(CARD_NAME);
  await phone.press('Tunnel', 'radio');
  await phone.getText(t('weather.license')).scrollIntoViewIfNeeded();
  await capture('weather-days');

  await restartWithWeather({
    ...weather,
    fetchedAt: new Date(Date.now() - 7 * 3_600_000).toISOString(),
  });
  await phone.getText(t('weather.outdated')).waitFor();
  await capture('weather-home-stale');
  await phone.setAirplaneMode(true);
  await phone.press(CARD_NAME);
  await capture('weather-detail-offline');

  await phone.setAirplaneMode(false);
  await restartWithWeather(buildEmptyWeather('unavailable'));
  await phone.getText(t('weather.missing.failed.title')).waitFor();
  await capture('weather-home-unavailable');
});
