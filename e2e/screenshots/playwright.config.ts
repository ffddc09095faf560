import { defineConfig } from '@playwright/test';
import { baseConfig } from '../support/baseConfig';

export default defineConfig(baseConfig, {
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'phone' },
    { name: 'small', use: { viewport: { width: 320, height: 568 } } },
    { name: 'tablet', use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 } },
    { name: 'spanish', use: { locale: 'es-ES' } },
    { name: 'chinese', use: { locale: 'zh-CN' } },
  ],
});
