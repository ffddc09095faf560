import { BAR_TICKER_ID, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import type { PlayRequest } from '@/domain/playRequest';
import { expect, test } from './support/fixtures';

const VIDEO_REQUEST: PlayRequest = {
  mediaIds: ['waves'],
  mode: 'single',
  scale: 'fill',
  imageDurationSec: 60,
  overridesSchedule: true,
};

test('acceptance 10: Pause freezes the screen and the button becomes Play', async ({
  page,
  network,
  connectToDevice,
  openDevicePage,
}) => {
  await network.getDevice(SHOP_WINDOW_ID).createClient().playMedia(VIDEO_REQUEST);
  const video = (await openDevicePage(SHOP_WINDOW_ID)).getByTestId('device-screen').locator('video');
  const getVideoTime = (): Promise<number> => video.evaluate((element: HTMLVideoElement) => element.currentTime);
  await expect.poll(getVideoTime).toBeGreaterThan(0);
  await connectToDevice(SHOP_WINDOW_ID);

  await page.getByRole('button', { name: 'Pause' }).click();

  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await expect(video).toHaveJSProperty('paused', true);
  const pausedTime = await getVideoTime();
  await page.waitForTimeout(500);
  expect(await getVideoTime()).toBe(pausedTime);
});

test('acceptance 11: remote keys on an unplugged box show a toast, then Connect marks it offline', async ({
  page,
  network,
  connectToDevice,
}) => {
  await connectToDevice(SHOP_WINDOW_ID);
  await page.getByRole('button', { name: 'Remote' }).click();
  await page.getByRole('button', { name: 'Up', exact: true }).click({ trial: true });
  // A status poll that failed at once would end the session before the third tap.
  await page.route('**/api/status', () => undefined);
  network.getDevice(SHOP_WINDOW_ID).unplug();

  await page.getByRole('button', { name: 'Up', exact: true }).click();
  await expect(page.getByText('Shop window didn’t answer')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.getByRole('button', { name: 'Down', exact: true }).click();
  await page.getByRole('button', { name: 'Left', exact: true }).click();

  await expect(page.getByText('Lost connection to Shop window')).toBeVisible();
  await expect(page.getByTestId(`device-row-${SHOP_WINDOW_ID}`)).toHaveAccessibleName(/Offline/);
});

test('Retry after a 5 s timeout applies a remote key once', async ({ page, network, connectToDevice }) => {
  const device = network.getDevice(SHOP_WINDOW_ID);
  await connectToDevice(SHOP_WINDOW_ID);
  await page.getByRole('button', { name: 'Remote' }).click();
  const releaseReplies = device.holdReplies({ path: '/remote' });
  await page.getByRole('button', { name: 'OK' }).click();
  await expect(page.getByText('Shop window didn’t answer')).toBeVisible();
  releaseReplies();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect.poll(() => device.requests.filter(({ path }) => path === '/remote').length).toBe(2);
  expect(device.getStatus().playback.playing).toBe(false);
});

test('dragging the brightness slider leaves the box at the value shown', async ({ page, network, connectToDevice }) => {
  const device = network.getDevice(SHOP_WINDOW_ID);
  await connectToDevice(SHOP_WINDOW_ID);
  device.delayReplies(200, { path: '/brightness' });
  const slider = page.getByRole('slider', { name: 'Brightness' });

  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(389, 0, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByText('100%')).toBeVisible();
  await expect.poll(() => device.getStatus().playback.brightness).toBe(100);
});

test('Next steps through a list and Home counts its items', async ({ page, network, connectToDevice }) => {
  await network
    .getDevice(SHOP_WINDOW_ID)
    .createClient()
    .playMedia({ ...VIDEO_REQUEST, mode: 'list', mediaIds: ['sale', 'coffee', 'open'] });
  await connectToDevice(SHOP_WINDOW_ID);
  await expect(page.getByText('1 of 3')).toBeVisible();

  await page.getByRole('button', { name: 'Next item' }).click();

  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(page.getByTestId('current-name')).toContainText('Coffee');
});

test('with nothing playing, Home leads to Media', async ({ page, connectToDevice }) => {
  await connectToDevice(BAR_TICKER_ID);
  await page.getByRole('button', { name: 'Choose media' }).click();
  await expect(page.getByRole('tab', { name: 'Media' })).toHaveAttribute('aria-selected', 'true');
});
