import { defineConfig } from '@playwright/test';

// Node.js 20 has its WebSocket client behind a flag, which the worker process inherits from here.
if (!('WebSocket' in globalThis)) {
  process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --experimental-websocket`;
}

export default defineConfig({
  outputDir: '../../test-results/reliability',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 600_000,
  // Longer than two of the sync's longest retry delays, and than two intervals of the scheduler.
  expect: { timeout: 180_000 },
  reporter: 'list',
});
