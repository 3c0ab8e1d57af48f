import type { Locator } from '@playwright/test';

import type { Coordinate } from '../../src/api/generated';
import { Account } from '../support/Account';
import { expect, test } from '../support/fixtures';
import { createPlace, openMap } from '../support/map';
import type { Phone } from '../support/Phone';

// Places are public, so each test uses coordinates far from those of the others.

function getMap(phone: Phone) {
  return phone.getControl('application', 'Nearby map');
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function signUpWithPlot(centroid: Coordinate = { lat: 48.1, lng: -1.7 }) {
  const account = await Account.signUp({ regionCode: 'FR-OCC' });
  return { account, plot: await account.createPlot({ centroid }) };
}

test('acceptance check 6: with location denied, the map centers on the profile region', async ({
  phone,
}) => {
  const { account } = await signUpWithPlot({ lat: 43.3, lng: 2.6 });
  const { lat, lng, nameEn } = account.session.user.region!;
  await createPlace(account, { lat, lng, name: 'Centroid market' });

  await openMap(phone, account);

  await expect(
    phone.getText(`Location is off, so the map is centered on ${nameEn}.`),
  ).toBeVisible();
  const markerCenter = await getCenter(phone.getControl('button', 'Centroid market'));
  const { x, y } = await getCenter(getMap(phone));
  expect(markerCenter).toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
  await expect(phone.getControl('button', 'Kitchen garden')).toBeInViewport();
});

test('a place is added by long press', async ({ phone }) => {
  const position = { lat: 50, lng: 10 };
  const { account } = await signUpWithPlot();
  await openMap(phone, account, position);

  const { x, y } = await getCenter(getMap(phone));
  await phone.page.mouse.move(x + 100, y);
  await phone.page.mouse.down();
  await phone.getText('New place').waitFor();
  await phone.page.mouse.up();
  await phone.press('Garden', 'radio');
  await phone.fill('Name', 'Mill garden');
  await phone.fill('Opening hours (optional)', 'Sundays');
  await phone.press('Save');

  await expect(phone.getText(/^6\.4\skm · Garden · Sundays$/)).toBeVisible();
});

async function openOwnPlaceMenu(phone: Phone, position: Coordinate) {
  const { account } = await signUpWithPlot();
  await createPlace(account, { ...position, lng: position.lng + 0.05 });
  await openMap(phone, account, position);
  await phone.press('Quay market');
  await phone.press('Options for this place');
  return account;
}

test('a place is renamed', async ({ phone }) => {
  await openOwnPlaceMenu(phone, { lat: 52, lng: 10 });

  await phone.press('Edit place');
  await phone.fill('Name', 'Old mill garden');
  await phone.press('Save');

  await expect(phone.getControl('button', 'Old mill garden')).toBeVisible();
});

test('a place is removed', async ({ phone }) => {
  const position = { lat: 52, lng: 12 };
  const account = await openOwnPlaceMenu(phone, position);

  await phone.press('Remove place');
  await phone.getText('Remove this place?').waitFor();
  await phone.press('Remove place');

  await phone.getText('Place removed').waitFor();
  expect((await account.getJson('/places', position)).items).toEqual([]);
});

test('a place of another grower is reported', async ({ phone }) => {
  const position = { lat: 50, lng: 12 };
  await createPlace(await Account.signUp(), { lat: 50.02, lng: 12.05 });
  const { account } = await signUpWithPlot();
  await openMap(phone, account, position);

  await phone.press('Quay market');
  await phone.press('Options for this place');
  await phone.press('Report place');
  await phone.press(phone.t('community.report.reasons.spam'), 'radio');
  await phone.press(phone.t('community.report.send'));

  await expect(phone.getText('Reported')).toBeVisible();
});

test('activities on one grid point are listed, and each opens its post', async ({ phone }) => {
  const { account: neighbor, plot } = await signUpWithPlot({ lat: 50.03, lng: 14.05 });
  await neighbor.createActivity(plot, { shared: true });
  await neighbor.createActivity(plot, {
    shared: true,
    crop: 'leek',
    note: 'First leeks of the year',
  });
  await openMap(phone, (await signUpWithPlot()).account, { lat: 50, lng: 14 });

  await phone.press('2 markers');
  await phone.press(/^Harvest · Leek/);
  await expect(phone.getText('At this spot')).toHaveCount(0);
  await phone.press(/^Harvest · Leek/);

  await expect(phone.getText('First leeks of the year').first()).toBeVisible();
});

test('wheel zoom splits a cluster', async ({ phone }) => {
  const { account } = await signUpWithPlot();
  await createPlace(account, { lat: 50, lng: 16.003 });
  await createPlace(account, { lat: 50, lng: 15.997, name: 'Hill farm' });
  await openMap(phone, account, { lat: 50, lng: 16 });
  await phone.getControl('button', '2 markers').hover();

  await phone.page.mouse.wheel(0, -800);

  await expect(phone.getControl('button', /^(Quay market|Hill farm)$/)).toHaveCount(2);
});

test('panning loads the places around the new center', async ({ phone }) => {
  const { account } = await signUpWithPlot();
  await createPlace(account, { lat: 50, lng: 18.38 });
  await openMap(phone, account, { lat: 50, lng: 18 });
  await phone.getText(/^Nothing here yet/).waitFor();

  await phone.page.mouse.move(370, 250);
  await phone.page.mouse.down();
  await phone.page.mouse.move(20, 250, { steps: 4 });
  await phone.page.mouse.up();

  await expect(phone.getControl('button', 'Quay market')).toBeInViewport();
});

test('a press on an outline selects the plot, whose card opens it', async ({ phone }) => {
  const account = await Account.signUp();
  const polygon = [
    { lat: 50, lng: 20 },
    { lat: 50, lng: 20.003 },
    { lat: 50.002, lng: 20.003 },
    { lat: 50.002, lng: 20 },
  ];
  await account.createPlot({ polygon, centroid: { lat: 50.001, lng: 20.0015 } });
  await openMap(phone, account);
  for (const layer of ['Activities', 'Farms', 'Markets', 'Gardens'])
    await phone.press(layer, 'checkbox');
  await phone.press('List (1)');
  const card = phone.getControl('button', /^Kitchen garden.*Your plot/);
  await card.click();
  const { x, y } = await getCenter(getMap(phone));
  await phone.page.mouse.click(x + 170, y);
  await expect(card).toHaveCount(0);

  await phone.page.mouse.click(x + 70, y + 70);
  await card.click();

  await expect(phone.getControl('button', 'Edit plot')).toBeVisible();
});
