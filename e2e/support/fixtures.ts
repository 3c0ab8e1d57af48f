import { test as baseTest, expect, type Page } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { Phone } from './Phone';

type Fixtures = {
  fontScale: number;
  phone: Phone;
  /** A phone with storage of its own. */
  secondPhone: Phone;
  /** Saves screenshots/<variant>/<name>.png once no loading skeleton is visible. */
  capture: (name: string) => Promise<void>;
};

/** Fails the test when the app throws. */
async function providePhone(page: Page, locale = '', provide: (phone: Phone) => Promise<void>) {
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  await provide(new Phone(page, locale.startsWith('fr') ? 'fr' : 'en'));
  // A route handler that is still running at teardown would fail the test.
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  expect(pageErrors).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  fontScale: [1, { option: true }],

  phone: ({ page, locale }, provide) => providePhone(page, locale, provide),

  async secondPhone({ browser, locale }, provide) {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), locale, provide);
    await context.close();
  },

  async capture({ phone, fontScale }, provide, { project }) {
    const variant = project.name.replace('screenshots-', '');
    const skeletons = phone.getControl('progressbar', new RegExp(`^${phone.t('common.loading')}`));
    await provide(async (name) => {
      // A paged list always has a skeleton after its last loaded row.
      await expect(skeletons.first()).not.toBeInViewport();
      await captureScreen(phone.page, `screenshots/${variant}/${name}.png`, fontScale);
    });
  },
});

export { expect };
