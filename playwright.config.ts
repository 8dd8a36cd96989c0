import { defineConfig } from '@playwright/test';
import { launchOptions, SIZES } from './test/browser/support/chromium';

const port = Number(process.env.FURROW_PORT ?? 4317);

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions,
    baseURL: `http://127.0.0.1:${port}`,
    viewport: SIZES.phone,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npm run -s build:web -- --logLevel error && npm run -s preview -- --port ${port} --strictPort`,
    url: `http://127.0.0.1:${port}`,
    timeout: 240_000,
  },
});
