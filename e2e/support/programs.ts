import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { pressButton } from './controls';
import { expect } from './fixtures';

export async function chooseProgramAction(page: Page, t: TFunction, programName: string, actionName: string) {
  await pressButton(page, t('programs.menu.open', { name: programName }));
  const menu = page.getByRole('dialog', { name: programName });
  await menu.getByRole('button', { name: actionName }).click();
  await expect(menu).toBeHidden();
}

export async function renameProgram(page: Page, t: TFunction, name: string, newName: string) {
  await chooseProgramAction(page, t, name, t('programs.menu.rename'));
  await page.getByLabel(t('programs.name.label'), { exact: true }).fill(newName);
  await pressButton(page, t('common.save'));
  await expect(page.getByRole('dialog')).toBeHidden();
}
