import { BAR_TICKER_ID, LOBBY_WALL_ID, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { expect, test } from './support/fixtures';

test('the screen has the output resolution, and shrinks only when the window is smaller', async ({
  openDevicePage,
}) => {
  const tickerPage = await openDevicePage(BAR_TICKER_ID);
  expect(await tickerPage.getByTestId('device-screen').boundingBox()).toMatchObject({ width: 1024, height: 64 });

  const wallPage = await openDevicePage(LOBBY_WALL_ID);
  await expect(wallPage.getByTestId('device-screen')).toBeInViewport({ ratio: 1 });
});

test('a video that was sent plays, and a pause freezes it', async ({ network, openDevicePage }) => {
  const client = network.getDevice(SHOP_WINDOW_ID).createClient();
  await client.playMedia({
    mediaIds: ['waves'],
    mode: 'single',
    scale: 'fill',
    imageDurationSec: 10,
    overridesSchedule: true,
  });
  const devicePage = await openDevicePage(SHOP_WINDOW_ID);
  const video = devicePage.getByTestId('media-video-waves').locator('video');
  await expect.poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime)).toBeGreaterThan(0);

  await client.pausePlayback();

  await expect(video).toHaveJSProperty('paused', true);
});

test('brightness dims the screen and power off blanks it', async ({ network, openDevicePage }) => {
  const client = network.getDevice(SHOP_WINDOW_ID).createClient();
  const devicePage = await openDevicePage(SHOP_WINDOW_ID);

  await client.setBrightness(40);
  await expect(devicePage.getByTestId('device-screen-light')).toHaveCSS('opacity', '0.4');

  await client.setPower({ mode: 'manual', on: false, onTime: null, offTime: null });
  await expect(devicePage.getByTestId('output-view')).toHaveCount(0);
});

test('setting the clock inside a slot shows its program', async ({ network, openDevicePage }) => {
  network.getDevice(SHOP_WINDOW_ID).setClock(Date.parse('2027-01-13T10:00Z'), 'UTC');
  const devicePage = await openDevicePage(SHOP_WINDOW_ID);

  await devicePage.getByLabel('Day and time').fill('Mon 12:30');
  await devicePage.getByRole('button', { name: 'Set clock' }).click();

  await expect(devicePage.getByTestId('device-screen').getByTestId('media-image-lunch')).toBeVisible();
});

test('the Unplug switch takes the box off the network and back', async ({ network, openDevicePage }) => {
  const client = network.getDevice(BAR_TICKER_ID).createClient();
  const unplugSwitch = (await openDevicePage(BAR_TICKER_ID)).getByRole('switch', { name: 'Unplug' });

  await unplugSwitch.click();
  await expect(unplugSwitch).toBeChecked();
  await expect(client.getStatus()).rejects.toThrow('received no reply');

  await unplugSwitch.click();
  await expect(unplugSwitch).not.toBeChecked();
  await expect(client.getStatus()).resolves.toHaveProperty('playback');
});

test('an unknown device id gets a message that lists the known ids', async ({ page }) => {
  await page.goto('/device/SN0000');
  await expect(page.getByRole('alert')).toContainText(SHOP_WINDOW_ID);
});
