import { randomUUID } from 'node:crypto';

import type { Account } from './Account';
import type { Phone } from './Phone';
import type { Coordinate, PlaceCreate } from '../../src/api/generated';

/** Location permission is denied when `position` is undefined. */
export async function openMap(phone: Phone, account: Account, position?: Coordinate) {
  const context = phone.page.context();
  await context.grantPermissions(position ? ['geolocation'] : []);
  if (position) await context.setGeolocation({ latitude: position.lat, longitude: position.lng });
  await phone.launch(account);
  await phone.press(phone.t('home.links.map'));
  if (position) await phone.getControl('button', phone.t('map.devicePosition')).waitFor();
}

export function createPlace(account: Account, fields: Coordinate & Partial<PlaceCreate>) {
  return account.postJson('/places', {
    id: randomUUID(),
    kind: 'market',
    name: 'Quay market',
    ...fields,
  });
}
