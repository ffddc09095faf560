import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Sets a `TimeField` in a browser with a 24-hour clock. The minutes of `time` are a multiple of 5. */
export async function pickTime(page: Page, t: TFunction, fieldLabel: string, time: string): Promise<void> {
  const [hour, minute] = time.split(':');
  await page.getByRole('button', { name: `${fieldLabel},` }).click();
  const hourGroup = page.getByRole('radiogroup', { name: t('common.time.hour'), exact: true });
  await hourGroup.getByRole('radio', { name: hour }).click();
  await page
    .getByRole('radiogroup', { name: t('common.time.minute'), exact: true })
    .getByRole('radio', { name: minute })
    .click();
  await page
    .getByRole('button', { name: t('common.done') })
    .last()
    .click();
  await expect(hourGroup).toBeHidden();
}
