import type { Page } from '@playwright/test';
import { BAR_TICKER_ID, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { pickSlotTimes } from '../support/scheduleTab';
import { expect, test } from './support';

const WEDNESDAY_MORNING_MS = Date.UTC(2027, 0, 13, 10, 8);

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last();
const getWeekdayButton = (page: Page, day: number) => page.getByTestId(`schedule-weekday-${day}`);

test.beforeEach(({ network }) => network.getDevice(SHOP_WINDOW_ID).setClock(WEDNESDAY_MORNING_MS, 'UTC'));

test('week and slot form', async ({ page, t, connectToDevice, openTab, capture }) => {
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('schedule');
  await expect(getButton(page, /^Night clock/)).toBeVisible();
  await capture('schedule-week');

  await getButton(page, t('schedule.addSlot')).click();
  await capture('schedule-add');
  await pickSlotTimes(page, t, '11:00', '12:00');
  await capture('schedule-conflict');
  await getButton(page, `${t('schedule.form.program')},`).click();
  await capture('schedule-picker');
  await page.getByRole('radio', { name: 'Happy hour' }).click();
  await pickSlotTimes(page, t, '23:00', '01:00');
  await capture('schedule-split');
  await getButton(page, t('schedule.form.splitAndSave')).click();
  await capture('schedule-unsent');

  await getButton(page, /^Lunch menu/).click();
  await capture('schedule-edit');
  await getButton(page, t('common.delete')).click();
  await capture('schedule-deleted');
  await getWeekdayButton(page, 3).click();
  await capture('schedule-day');
});

test('short slots and 500 programs', async ({ page, t, network, connectToDevice, openTab, capture }) => {
  network.getDevice(SHOP_WINDOW_ID).seedContent({ programCount: 496, slotCount: 700 });
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('schedule');
  await expect(page.getByTestId('schedule-week')).toBeVisible({ timeout: 60_000 });
  await capture('schedule-700');
  await getWeekdayButton(page, 1).click();
  await expect(getButton(page, /^Summer sale/)).toBeVisible({ timeout: 60_000 });
  await capture('schedule-700-day');
  await getButton(page, /^Summer sale/).click();
  await capture('schedule-700-choose');
  await getButton(page, /· Summer sale/).click();
  await getButton(page, `${t('schedule.form.program')},`).click();
  await capture('schedule-picker-500');
});

test('warnings, another phone and a reset', async ({ page, t, network, connectToDevice, openTab, capture }) => {
  const device = network.getDevice(SHOP_WINDOW_ID);
  const client = device.createClient();
  await client.setPower({ mode: 'timed', on: true, onTime: '08:00', offTime: '22:00' });
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('schedule');
  await getButton(page, /^Lunch menu/).click();
  await getButton(page, t('common.delete')).click();
  await client.saveSchedule(device.listSlots().slice(1), device.getStatus().revisions.schedule);
  await expect(page.getByText(t('schedule.conflict.notice'))).toBeVisible();
  await capture('schedule-notices');
  await getButton(page, t('schedule.send')).click();
  await getButton(page, t('settings.clock.dialog.set')).click();
  await capture('schedule-other-phone');
  await getButton(page, t('schedule.conflict.replace')).click();
  await expect(page.getByText(t('schedule.upToDate'))).toBeVisible();

  device.factoryReset();
  await expect(page.getByText(t('schedule.restore.notice'))).toBeVisible();
  await expect(page.getByText(t('schedule.between.black'))).toBeVisible();
  await capture('schedule-reset');
  await getButton(page, t('schedule.send')).click();
  await capture('schedule-black-screen');
  await getButton(page, t('schedule.blackScreen.send')).click();
  await capture('schedule-programs-first');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('schedule.restore.action')).click();
  await expect(page.getByText(t('schedule.restore.uploadTitle'))).toBeVisible();
  await capture('schedule-restored');
});

test('loading, failed and empty', async ({ page, t, network, connectToDevice, openTab, capture }) => {
  const device = network.getDevice(BAR_TICKER_ID);
  const releaseReplies = device.holdReplies({ path: '/schedule' });
  await connectToDevice(BAR_TICKER_ID);
  await openTab('schedule');
  await capture('schedule-loading');
  device.replyWithCode(99, 'Database busy', { path: '/programs', count: Infinity });
  releaseReplies();
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture('schedule-error');
  device.clearFaults();
  await expect(page.getByText(t('schedule.noPrograms.title'))).toBeVisible();
  await capture('schedule-no-programs');
  device.seedContent({ programCount: 1 });
  await expect(page.getByText(t('schedule.noSlots'))).toBeVisible();
  await capture('schedule-no-slots');
});
