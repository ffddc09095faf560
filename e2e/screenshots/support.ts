import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { OUTPUT_DIRECTORY } from '../support/baseConfig';
import { test as baseTest } from '../support/fixtures';
import { auditPage } from './auditPage';

/** Longer than every transition in the app. */
const SETTLE_DELAY_MS = 500;

export interface ScreenshotOptions {
  /** The phone's text size. A value other than 1 needs `isMobile`. */
  fontScale: number;
}

interface ScreenshotFixtures {
  /** Saves a picture of the app and audits it, or saves a picture of `devicePage`. */
  capture: (name: string, devicePage?: Page) => Promise<void>;
}

export { expect };

export const test = baseTest.extend<ScreenshotOptions & ScreenshotFixtures>({
  fontScale: [1, { option: true }],

  page: async ({ page, fontScale }, provide) => {
    await page.addInitScript((scale) => (globalThis.dotcastFontScale = scale), fontScale);
    await provide(page);
  },

  capture: async ({ page }, provide, { project }) => {
    await provide(async (name, devicePage) => {
      const target = devicePage ?? page;
      await target.waitForTimeout(SETTLE_DELAY_MS);
      await target.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'screenshots', project.name, `${name}.png`) });
      if (!devicePage) expect.soft(await auditPage(page), `audit of ${name}`).toEqual([]);
    });
  },
});
