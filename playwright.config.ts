import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

const PREVIEW_PORT = 8090;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** The address of a running dev server. Without it, the preview is exported. */
const serverUrl = process.env.SUNSLOT_URL;

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: serverUrl ?? PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tasks', testDir: 'e2e', testMatch: /e2e[\\/][^\\/]+\.spec\.ts$/ },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2 },
    },
    { name: 'benchmark', testDir: 'e2e/benchmark' },
  ],
  webServer: serverUrl
    ? undefined
    : {
        command: `npm run export:preview && npx expo serve dev/dist --port ${PREVIEW_PORT}`,
        url: PREVIEW_URL,
        timeout: 600_000,
        env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      },
});
