import escapeRegExp from 'lodash/escapeRegExp';

import type { AnalyticsResponse } from '../../src/api/generated';
import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';
import { getToday } from '../support/getToday';
import type { Phone } from '../support/Phone';
import { scrollToTop } from '../support/scrollToTop';

function buildPattern(text: string) {
  return new RegExp(escapeRegExp(text).replace(/\s/g, '\\s'));
}

/** Waits for the report, and for the plot filter that appears after the first sync. */
async function openSeededAnalytics(phone: Phone, accountName: 'amateur' | 'pro') {
  await phone.launch(await Account.signInSeeded(accountName));
  await phone.openTab('Analytics');
  await phone.getControl('heading', phone.t('analytics.comparison.title')).waitFor();
  await phone.getControl('button', phone.t('analytics.filter.byPlot')).waitFor();
}

test('overview and crop of an amateur', async ({ phone, capture }) => {
  const { t } = phone;
  async function captureFrom(heading: string, name: string) {
    await scrollToTop(phone.getControl('heading', heading));
    await capture(name);
  }
  await openSeededAnalytics(phone, 'amateur');
  await capture('analytics-overview');
  await phone.press(buildPattern(t('analytics.figures.savingsEur')));
  await capture('analytics-calculation');
  await phone.press(t('common.close'));
  await phone.press(t('analytics.chart.waterL.label'), 'radio');
  await captureFrom(t('analytics.chart.waterL.title'), 'analytics-chart');
  await captureFrom(t('analytics.gains.title'), 'analytics-gains');
  await captureFrom(t('analytics.ranking.title'), 'analytics-ranking');
  await captureFrom(t('analytics.crop.sectionTitle'), 'analytics-selected-crop');
  await captureFrom(t('analytics.practices.title'), 'analytics-practices');
  await phone.press(
    new RegExp(
      t('analytics.practices.summary', { name: '.+', restResult: '.+' }).replace(/\s/g, '\\s'),
    ),
  );
  await capture('analytics-practice-sheet');
  await phone.press(t('common.close'));
  await captureFrom(t('analytics.breakdowns.costs'), 'analytics-breakdowns');

  await phone.press(t('analytics.crop.allFigures'));
  await capture('analytics-crop');
  await scrollToTop(phone.getText(t('analytics.comparison.median')));
  await capture('analytics-crop-prediction');
  await captureFrom(t('analytics.crop.allFigures'), 'analytics-crop-figures');
  await captureFrom(t('analytics.practices.title'), 'analytics-crop-practices');
  await phone.press(new RegExp(`^${t('analytics.baseline.title')}`));
  await expect(phone.getControl('textbox', t('analytics.baseline.cost'))).toBeVisible();
  await capture('analytics-baseline');
  await phone.press(t('common.close'));
  await phone.press(new RegExp(`^${t('analytics.lines.area')}`));
  await capture('analytics-area');
});

test('water, rain and frost recommendations', async ({ phone, capture }) => {
  const { t } = phone;
  // The fake forecast has frost only in winter.
  await phone.page.route(/\/analytics\??$/, async (route) => {
    const response = await route.fetch();
    const json: AnalyticsResponse = await response.json();
    const forecast = {
      date: getToday(),
      plotId: json.areaByPlot[0]!.plotId,
      plotNames: ['Kitchen garden', 'Raised beds'],
    };
    json.recommendations = [
      { ...forecast, code: 'frost_forecast', minTempC: -1, crops: ['courgette', 'green_bean'] },
      { ...forecast, code: 'rain_forecast', precipMm: 8 },
      ...json.recommendations.filter(({ code }) => code === 'crop_water_above_baseline'),
    ];
    await route.fulfill({ response, json });
  });
  await openSeededAnalytics(phone, 'amateur');
  await scrollToTop(phone.getControl('heading', t('analytics.recommendations.title')));
  await capture('analytics-recommendations');
});

test('overview of a professional, online and offline', async ({ phone, capture }) => {
  const { t } = phone;
  await openSeededAnalytics(phone, 'pro');
  await capture('analytics-pro');
  await scrollToTop(phone.getControl('heading', t('analytics.gains.title')));
  await capture('analytics-pro-gains');
  await scrollToTop(phone.getControl('heading', t('analytics.practices.title')));
  await capture('analytics-pro-practices');
  await phone.press(t('analytics.calculationOf', { name: t('analytics.comparison.title') }));
  await capture('analytics-comparison-calculation');
  await phone.press(t('common.close'));
  await phone.setAirplaneMode(true);
  await phone.press(t('analytics.chart.showTable'));
  await scrollToTop(phone.getControl('button', t('common.retry')));
  await capture('analytics-offline');
  await phone.press(/^\d{4}$/, 'radio');
  await expect(phone.getText(t('common.loadFailed'))).toBeVisible();
  await capture('analytics-error');
});

test('a new grower', async ({ phone, capture }) => {
  const { t } = phone;
  const account = await Account.signUp();
  await phone.launch(account);
  await phone.openTab('Analytics');
  await expect(phone.getText(t('analytics.empty.title'))).toBeVisible();
  await capture('analytics-empty');
  await phone.press(buildPattern(t('analytics.resources.title')));
  await capture('analytics-resources');

  const plot = await account.createPlot();
  await account.createActivity(plot, { crop: 'Oca', quantity: 12 });
  await account.createActivity(plot, { costs: [{ label: 'Seedlings', amountEur: 46 }] });
  await phone.restart();
  await phone.openTab('Analytics');
  await expect(phone.getText(t('analytics.comparison.tooFewPeers'))).toBeVisible();
  await capture('analytics-sparse');
  await scrollToTop(phone.getControl('heading', t('analytics.crop.sectionTitle')));
  await capture('analytics-sparse-crop');
});

test('plot of the ranking', async ({ phone, capture }) => {
  await openSeededAnalytics(phone, 'amateur');
  await phone.press(phone.t('analytics.ranking.plots'), 'radio');
  await phone.press(/^Kitchen garden/);
  await phone.getControl('heading', /^Kitchen garden/).waitFor();
  await phone.getControl('heading', phone.t('analytics.ranking.title')).waitFor();
  await capture('analytics-plot');
});
