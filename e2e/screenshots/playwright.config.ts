import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/baseConfig';
import type { ScreenshotOptions } from './support';

/** These picture the box's screen, which no phone size or language changes. */
const testIgnore = ['devicePage.spec.ts', 'renderer.spec.ts'];

export default defineConfig<ScreenshotOptions>(baseConfig, {
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'phone' },
    { name: 'small', testIgnore, use: { viewport: { width: 320, height: 568 } } },
    { name: 'tablet', testIgnore, use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 } },
    { name: 'spanish', testIgnore, use: { locale: 'es-ES' } },
    { name: 'chinese', testIgnore, use: { locale: 'zh-CN' } },
    { name: 'large-text', testIgnore, use: { fontScale: 2, isMobile: true } },
  ],
});
