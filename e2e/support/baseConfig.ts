import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';
import which from 'which';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../.output');

const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
  .map((command) => which.sync(command, { nothrow: true }))
  .find((commandPath) => commandPath !== null);

if (!executablePath) throw new Error('chromium, chromium-browser or google-chrome must be on PATH');

/** A phone-sized touch browser on the preview's production export. */
export const baseConfig = {
  globalSetup: path.join(__dirname, 'servePreview.ts'),
  outputDir: path.join(OUTPUT_DIRECTORY, 'playwright'),
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    // Each worker reads this file after the global setup has set the variable.
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-quic', '--autoplay-policy=no-user-gesture-required'] },
  },
} satisfies PlaywrightTestConfig;
