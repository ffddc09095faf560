import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { waitForSheet } from './controls';
import { pickTime } from './pickTime';

/** Sets both times in the Add slot sheet, which slides when it opens and when a notice changes its height. */
export async function pickSlotTimes(page: Page, t: TFunction, start: string, end: string): Promise<void> {
  await waitForSheet(page, t('schedule.addSlot'));
  await pickTime(page, t, t('schedule.form.start'), start);
  await waitForSheet(page, t('schedule.addSlot'));
  await pickTime(page, t, t('schedule.form.end'), end);
  await waitForSheet(page, t('schedule.addSlot'));
}
