import type { Page } from '@playwright/test';
import path from 'node:path';
import { OUTPUT_DIRECTORY } from '../support/baseConfig';
import { test as baseTest } from '../support/fixtures';

/** Longer than every transition in the app. */
const SETTLE_DELAY_MS = 500;

export { expect } from '@playwright/test';

export const test = baseTest.extend<{ capture: (name: string, target?: Page) => Promise<void> }>({
  capture: async ({ page }, provide, { project }) => {
    await provide(async (name, target = page) => {
      await target.waitForTimeout(SETTLE_DELAY_MS);
      await target.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'screenshots', project.name, `${name}.png`) });
    });
  },
});
