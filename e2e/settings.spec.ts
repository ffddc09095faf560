import { BAR_TICKER, BAR_TICKER_ID, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { expect, test } from './support/fixtures';
import { pickTime } from './support/pickTime';

test('acceptance 9: a width over the limit disables Apply with the reason', async ({
  page,
  connectToDevice,
  openTab,
}) => {
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('settings');

  await page.getByLabel('Width').fill('2000');

  await expect(page.getByText('Width can be at most 1920 on this device.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

test('the grid pattern reaches the screen', async ({ page, connectToDevice, openTab, openDevicePage }) => {
  await connectToDevice(BAR_TICKER_ID);
  await openTab('settings');

  await page.getByRole('radio', { name: 'Grid' }).click();

  await expect((await openDevicePage(BAR_TICKER_ID)).getByTestId('test-pattern-grid')).toBeVisible();
});

test('a chosen language applies at once and survives a restart', async ({ page, connectToDevice, openTab }) => {
  await connectToDevice(BAR_TICKER_ID);
  await openTab('settings');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(page.getByRole('tab', { name: 'Ajustes' })).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Idioma' })).toBeVisible();
});

test.describe('on a box that restarts for a new resolution', () => {
  test.use({ networkOptions: { profiles: [{ ...BAR_TICKER, restartDurationSec: 600 }] } });

  test('the header says Restarting until the box is back', async ({ page, network, connectToDevice, openTab }) => {
    await connectToDevice(BAR_TICKER_ID);
    await openTab('settings');

    await page.getByLabel('Width').fill('512');
    await page.getByRole('button', { name: 'Apply' }).click();

    await expect(page.getByText('Restarting… · Bar ticker')).toBeVisible();
    network.getDevice(BAR_TICKER_ID).advanceTime(600_000);
    await expect(page.getByText('Bar ticker · LP-13')).toBeVisible();
    await expect(page.getByText('Now 512 × 64')).toBeVisible();
  });
});

test.describe('with the phone in New York and the box in 1970', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('saving a timer first sets the clock and zone', async ({ page, t, network, connectToDevice, openTab }) => {
    const device = network.getDevice(BAR_TICKER_ID);
    device.setClock(0, 'UTC');
    await connectToDevice(BAR_TICKER_ID);
    await openTab('settings');
    await page.getByRole('radio', { name: 'Timed' }).click();
    await pickTime(page, t, 'Off at', '02:30');

    await page.getByRole('button', { name: 'Save timer' }).click();
    await page.getByRole('button', { name: 'Set clock and continue' }).click();

    await expect
      .poll(() => device.getStatus().power)
      .toMatchObject({ mode: 'timed', onTime: '07:00', offTime: '02:30' });
    expect(device.getStatus().clock).toMatchObject({
      timeZone: 'America/New_York',
      epochMs: expect.closeTo(Date.now(), -5),
    });
  });
});
