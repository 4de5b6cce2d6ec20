import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

const PORT = process.env.PREVIEW_PORT ?? '8082';
const BASE_URL = `http://localhost:${PORT}`;

/** Chromium against the preview, which is started unless it already runs on `PREVIEW_PORT`. */
export const PREVIEW_CONFIG: PlaywrightTestConfig = {
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: `npm run dev -- --offline --port ${PORT}`,
    // Waiting for the bundle keeps the first build out of the first test's timeout.
    url: `${BASE_URL}/dev/preview.bundle?platform=web&dev=true&transform.reactCompiler=true`,
    timeout: 300_000,
    reuseExistingServer: true,
    env: { EXPO_NO_TELEMETRY: '1' },
  },
};
