import type { Locator, Page } from '@playwright/test';
import { SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { pickSlotTimes } from './support/scheduleTab';

const SHEET_HANDLE_HEIGHT = 20;

const getRect = (locator: Locator) => locator.evaluate((element): DOMRect => element.getBoundingClientRect().toJSON());

async function tapTime(page: Page, day: number, hour: number) {
  const column = page.getByTestId(`schedule-column-${day}`);
  await column.tap({ position: { x: 20, y: ((await getRect(column)).height * hour) / 24 } });
}

async function addMondaySlot(page: Page) {
  await page.getByRole('button', { name: /^Monday, / }).click();
  await getButton(page, 'Add slot').click();
  await expect(page.getByRole('checkbox', { name: 'Monday' })).toBeChecked();
}

test.beforeEach(async ({ connectToDevice, openTab }) => {
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('schedule');
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test.describe(`at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    test('acceptance 7: an overlap blocks Save and is highlighted above the sheet', async ({ page, t }) => {
      await addMondaySlot(page);

      await pickSlotTimes(page, t, '11:00', '13:00');

      await expect(getButton(page, 'Save')).toBeDisabled();
      await expect(page.getByRole('alert')).toContainText('Overlaps “Summer sale”, Mon 09:00–12:00');
      await expect(page.getByTestId('schedule-conflict').first()).toHaveAccessibleName(
        'Conflict: Summer sale, Monday 09:00 to 12:00',
      );
      await expect(page.getByTestId('schedule-draft')).toBeInViewport({ ratio: 1 });
      await expect(async () => {
        const draftRect = await getRect(page.getByTestId('schedule-draft'));
        const sheetRect = await getRect(page.getByRole('dialog', { name: 'Add slot' }));
        expect(draftRect.bottom).toBeLessThan(sheetRect.top - SHEET_HANDLE_HEIGHT);
      }).toPass({ timeout: 20_000 });
    });
  });
}

test('acceptance 8: after a send, the box plays the program of the slot that its clock is in', async ({
  page,
  t,
  network,
  openDevicePage,
}) => {
  await addMondaySlot(page);
  await pickSlotTimes(page, t, '05:00', '06:00');
  await page.getByRole('button', { name: 'Program,' }).click();
  await page.getByRole('radio', { name: 'Lunch menu' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Changes not sent')).toBeVisible();
  await getButton(page, 'Send to device').click();
  await expect(page.getByText('The box is up to date')).toBeVisible();

  network.getDevice(SHOP_WINDOW_ID).setClock(Date.parse('2027-01-11T05:10:00Z'), 'UTC');

  const devicePage = await openDevicePage(SHOP_WINDOW_ID);
  await expect(devicePage.getByTestId('device-status')).toContainText('Lunch menu');
  await expect(devicePage.getByTestId('device-screen').getByTestId('media-image-lunch')).toBeVisible();
});

test('a tap on an empty time starts a slot on that day and time', async ({ page }) => {
  await tapTime(page, 2, 17.75);

  await expect(page.getByRole('checkbox', { name: 'Tuesday' })).toBeChecked();
  await expect(getButton(page, 'Start, 17:30')).toBeVisible();
});

test('Sunday 16:00–01:00 is split at midnight with one tap', async ({ page, t }) => {
  await page.getByRole('button', { name: /^Sunday, / }).click();
  await getButton(page, 'Add a slot at 16:00').click();
  await pickSlotTimes(page, t, '16:00', '01:00');

  await getButton(page, 'Split and save').click();

  await getButton(page, 'Show the whole week').click();
  await expect(getButton(page, 'Night clock, Sunday 16:00 to 24:00')).toBeVisible();
  await expect(getButton(page, 'Night clock, Monday 00:00 to 01:00')).toBeInViewport();
});

test('a tap on a short slot opens its day, where it can be edited', async ({ page, network }) => {
  const device = network.getDevice(SHOP_WINDOW_ID);
  const slot = { id: 'short', days: [4], start: '15:00', end: '15:20', programId: 'happy-hour' };
  await device.createClient().saveSchedule([slot], device.getStatus().revisions.schedule);
  await expect(page.getByTestId('schedule-short-slots')).toBeVisible();

  await tapTime(page, 4, 15.17);
  await getButton(page, 'Happy hour, Thursday 15:00 to 15:20').click();

  await expect(getButton(page, 'End, 15:20')).toBeVisible();
});

test('after a factory reset, Restore returns the week and names the media to upload', async ({ page, network }) => {
  const device = network.getDevice(SHOP_WINDOW_ID);
  const expectedSlots = device.listSlots();
  await expect(getButton(page, 'Summer sale, Monday 09:00 to 12:00')).toBeVisible();
  await expect(getButton(page, 'Lunch menu, Monday 12:00 to 15:00')).toBeVisible();
  await expect(getButton(page, 'Night clock, Monday 20:00 to 23:00')).toBeVisible();
  await expect(getButton(page, 'Happy hour, Friday 17:00 to 19:00')).toBeVisible();
  device.factoryReset();

  await getButton(page, 'Restore').click();

  await expect(page.getByRole('alertdialog')).toContainText('• Sunset loop.mp4');
  await expect(page.getByRole('alertdialog')).toContainText('• Lunch.png');
  expect(device.listSlots()).toEqual(expectedSlots);
});

test.describe('with the phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a send to a box at 1970 UTC first offers to set its clock and zone', async ({ page, t, network }) => {
    const device = network.getDevice(SHOP_WINDOW_ID);
    device.setClock(0, 'UTC');
    await expect(page.getByText(/Shop window · Thu 00:0/)).toBeVisible();

    await getButton(page, 'Send to device').click();
    await getButton(page, t('settings.clock.dialog.set')).click();

    await expect(page.getByText('Schedule sent to Shop window')).toBeVisible();
    expect(device.getStatus().clock.timeZone).toBe('America/New_York');
    const writtenPaths = device.requests.filter(({ method }) => method === 'PUT').map(({ path }) => path);
    expect(writtenPaths).toEqual(['/clock', '/schedule']);
  });
});
