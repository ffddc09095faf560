import { chromium } from '@playwright/test';
import path from 'node:path';
import { LOGO_DOTS, LOGO_GROUND_COLOR } from '@/constants/logo';
import { baseConfig } from '@/e2e/support/baseConfig';

const ICON_SIZE = 1024;
/** Android masks an adaptive icon to a circle of 61% of its side. */
const ADAPTIVE_VIEW_BOX = '-28 -28 156 156';

const drawDots = (dots: typeof LOGO_DOTS): string =>
  dots.map(({ cx, cy, r, fill }) => `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${fill}"/>`).join('');

const ICONS = [
  {
    name: 'icon',
    viewBox: '0 0 100 100',
    shapes: `<rect width="100" height="100" fill="${LOGO_GROUND_COLOR}"/>${drawDots(LOGO_DOTS)}`,
  },
  { name: 'adaptive-icon', viewBox: ADAPTIVE_VIEW_BOX, shapes: drawDots(LOGO_DOTS) },
  {
    name: 'monochrome-icon',
    viewBox: ADAPTIVE_VIEW_BOX,
    shapes: drawDots(LOGO_DOTS.filter(({ isLit }) => isLit).map((dot) => ({ ...dot, fill: 'white' }))),
  },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(baseConfig.use.launchOptions);
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const { name, viewBox, shapes } of ICONS) {
    await page.setContent(`<svg viewBox="${viewBox}" style="position:fixed;inset:0">${shapes}</svg>`);
    await page.screenshot({ path: path.resolve(__dirname, `../assets/images/${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
