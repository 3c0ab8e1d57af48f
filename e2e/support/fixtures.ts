import { test as baseTest, expect } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { Phone } from './Phone';
import type { UnitSystem } from '../../src/api/generated';

export type PhoneOptions = { fontScale: number; unitSystem: UnitSystem };

type Fixtures = {
  phone: Phone;
  /** A phone with storage of its own. */
  secondPhone: Phone;
  /** Saves screenshots/<variant>/<name>.png once no loading skeleton is visible. */
  capture: (name: string) => Promise<void>;
};

/** Chromium itself logs failed requests, which the offline and error tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Fails the test when the app throws, or logs a warning or an error. */
async function providePhone(phone: Phone, provide: (phone: Phone) => Promise<void>) {
  const errorMessages: string[] = [];
  phone.page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
  phone.page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text()))
      errorMessages.push(message.text());
  });
  await provide(phone);
  // A route handler that is still running at teardown would fail the test.
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  expect(errorMessages).toEqual([]);
}

function getLanguage(locale = '') {
  return locale.startsWith('fr') ? 'fr' : 'en';
}

export const test = baseTest.extend<PhoneOptions & Fixtures>({
  fontScale: [1, { option: true }],
  unitSystem: ['metric', { option: true }],

  phone: ({ page, locale, unitSystem }, provide) =>
    providePhone(new Phone(page, getLanguage(locale), unitSystem), provide),

  async secondPhone({ browser, locale, unitSystem }, provide) {
    const context = await browser.newContext();
    await providePhone(
      new Phone(await context.newPage(), getLanguage(locale), unitSystem),
      provide,
    );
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
