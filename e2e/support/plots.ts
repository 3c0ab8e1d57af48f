import { expect } from '@playwright/test';

import type { Account } from './Account';
import type { Phone } from './Phone';

export async function openPlotList(phone: Phone, account: Account) {
  await phone.launch(account);
  await phone.press(new RegExp(`^${phone.t('plots.list.title')}`));
  await expect(phone.getControl('radio', phone.t('plots.list.active'))).toBeVisible();
}

/** Returns the page position at an offset in pixels from the center of the plot map. */
export async function getMapPosition(
  phone: Phone,
  [x, y]: [number, number],
): Promise<[number, number]> {
  const map = phone.getControl('application', phone.t('plots.location.map'));
  const box = (await map.boundingBox())!;
  return [box.x + box.width / 2 + x, box.y + box.height / 2 + y];
}

export async function pressMap(phone: Phone, ...offsets: [number, number][]) {
  for (const offset of offsets)
    await phone.page.mouse.click(...(await getMapPosition(phone, offset)));
}
