import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, findChromium, PREVIEW_PORT } from './e2e/support/environment';
import type { PhoneOptions } from './e2e/support/fixtures';

const LARGE_PHONE = { width: 430, height: 932 };
const MEDIUM_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

export default defineConfig<PhoneOptions>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 3,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: MEDIUM_PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    { name: 'benchmark', testDir: 'e2e/benchmarks', timeout: 3_600_000 },
    // Each variant sets the seeded accounts' language and units, so it needs a run of its own.
    { name: 'screenshots-light', testDir: 'e2e/screenshots', use: { viewport: LARGE_PHONE } },
    {
      name: 'screenshots-dark-french',
      testDir: 'e2e/screenshots',
      use: { viewport: SMALL_PHONE, colorScheme: 'dark', locale: 'fr-FR' },
    },
    {
      name: 'screenshots-large-text',
      testDir: 'e2e/screenshots',
      use: { viewport: SMALL_PHONE, fontScale: 1.35 },
    },
    {
      name: 'screenshots-imperial',
      testDir: 'e2e/screenshots',
      use: { viewport: LARGE_PHONE, colorScheme: 'dark', locale: 'en-US', unitSystem: 'imperial' },
    },
  ],
  webServer: [
    {
      command: `poetry -C server run python -m dev.serve --port ${API_PORT} --test-database e2e --seed`,
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    {
      command: `npx expo serve dev/preview/dist --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
});
