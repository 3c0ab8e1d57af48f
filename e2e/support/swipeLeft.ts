import type { Locator } from '@playwright/test';

export async function swipeLeft(row: Locator) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, height } = (await row.boundingBox())!;
  await mouse.down();
  await mouse.move(x + 10, y + height / 2, { steps: 8 });
  await mouse.up();
}
