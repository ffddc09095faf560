import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Presses Upload on the Media tab and answers the file chooser. */
export async function pickFiles(page: Page, t: TFunction, filePaths: string[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('media.upload'), exact: true }).click();
  await (await fileChooser).setFiles(filePaths);
}
