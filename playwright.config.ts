import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const BASE_URL = 'http://localhost:8081';

/** Wide enough for the phone with the preview panel beside it. */
const VIEWPORT_WIDTH = 800;

const SCREENSHOT_VARIANTS = [
  { name: 'light', phoneWidth: 390, height: 844, colorScheme: 'light', locale: 'en-GB' },
  { name: 'dark', phoneWidth: 390, height: 844, colorScheme: 'dark', locale: 'en-GB' },
  { name: 'small-german', phoneWidth: 320, height: 568, colorScheme: 'light', locale: 'de-DE' },
] as const;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  // The preview runs in real time, so a stalled CI machine can miss a state. The report marks such a test as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    locale: 'en-GB',
    viewport: { width: VIEWPORT_WIDTH, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: 'npm run dev', url: BASE_URL, reuseExistingServer: true, timeout: 180_000 },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    ...SCREENSHOT_VARIANTS.map(({ name, phoneWidth, height, colorScheme, locale }) => ({
      name: `screenshots/${name}`,
      testDir: 'e2e/screenshots',
      metadata: { phoneWidth },
      use: { colorScheme, locale, deviceScaleFactor: 2, viewport: { width: VIEWPORT_WIDTH, height } },
    })),
  ],
});
