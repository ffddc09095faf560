import { pressButton } from '../support/controls';
import { expect, test } from './support';

test('a render error', async ({ page, t, capture }) => {
  await page.goto('/offline');
  await expect(page.getByText(t('programs.empty.title'))).toBeVisible();
  // The templates in the sheet draw a clock dial, which calls Math.sin while it renders.
  await page.evaluate(() => {
    Math.sin = () => {
      throw new Error('injected render error');
    };
  });
  await pressButton(page, t('programs.create.title'));
  await expect(page.getByText(t('common.recovery.title'))).toBeVisible();
  await capture('recovery');
});

test('stored records that cannot be read', async ({ page, t, capture, connectToDevice, openTab }) => {
  await page.addInitScript(() => {
    localStorage.setItem('dotcast/programs/device/SN7F21/damaged', '{');
    localStorage.setItem('dotcast/programs/device/SN7F21/newer', JSON.stringify({ version: 99, data: {} }));
  });
  await connectToDevice('SN7F21');
  await openTab('programs');
  await expect(page.getByText(t('programs.skipped.unreadable', { count: 1 }))).toBeVisible();
  await capture('programs-unreadable');
});
