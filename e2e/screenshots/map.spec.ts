import { Account } from '../support/Account';
import { test } from '../support/fixtures';
import { openMap } from '../support/map';

const LIST_BUTTON_NAME = /^Liste? \(\d\d+\)/;

test('map around the device', async ({ phone, capture }) => {
  const { t } = phone;
  await openMap(phone, await Account.signInSeeded('amateur'), { lat: 48.183, lng: -1.695 });
  await phone.getText(new RegExp(`^${t('map.summary.places', { count: 9 })}`)).waitFor();
  await capture('map-nearby');
  await phone.press(LIST_BUTTON_NAME);
  await capture('map-list');
  await phone.press(/^Village square market.+/);
  await phone.press('Zoom out');
  await phone.press('Zoom out');
  await capture('map-place');
  await phone.press(t('map.satellite'), 'switch');
  await phone.press(t('map.place.menu'));
  await capture('map-place-menu');
  await phone.press(t('map.place.edit'));
  await capture('map-place-form');
});

test('map around the region', async ({ phone, capture }) => {
  const { t } = phone;
  await openMap(phone, await Account.signInSeeded('pro'));
  await phone.getControl('button', LIST_BUTTON_NAME).waitFor();
  await capture('map-location-denied');
  await phone.setAirplaneMode(true);
  await phone.restart();
  await phone.press(t('home.links.map'));
  await phone.getText(t('map.summary.failed')).waitFor();
  await capture('map-offline');
  await phone.press(/^\d+ (markers|repères)$/);
  await capture('map-plots');
  await phone.press(t('map.addPlace'));
  await phone.fill(t('map.form.name'), 'Farm shop');
  await phone.press(t('common.save'));
  await phone.page.getByRole('alert').waitFor();
  await capture('map-place-form-offline');
});
