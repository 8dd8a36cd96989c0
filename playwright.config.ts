import { defineConfig } from '@playwright/test';
import { launchOptions, SIZES } from './test/browser/support/chromium';

const port = Number(process.env.FURROW_PORT ?? 4317);

const disabledFeatures = [
  // Chromium preloads its address bar's pages for each new context, at about 2 s of CPU a test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  // Only the last `--disable-features` applies, so Playwright's network and navigation entries are repeated.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      ...launchOptions,
      args: [
        ...launchOptions.args,
        `--disable-features=${disabledFeatures.join()}`,
      ],
    },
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
