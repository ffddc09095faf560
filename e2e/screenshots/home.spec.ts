import { BAR_TICKER, BAR_TICKER_ID, SHOP_WINDOW, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { expect, test } from './support';

const WEDNESDAY_MORNING_MS = Date.UTC(2027, 0, 13, 10, 8);

test('Home on a wide screen', async ({ page, t, network, capture, connectToDevice }) => {
  const device = network.getDevice(SHOP_WINDOW_ID);
  device.setClock(WEDNESDAY_MORNING_MS, 'UTC');
  await page.clock.setSystemTime(WEDNESDAY_MORNING_MS);
  await connectToDevice(SHOP_WINDOW_ID);
  await expect(page.getByTestId('program-view')).toBeVisible();
  await capture('home-scheduled');

  await device.createClient().playMedia({
    mediaIds: ['sale', 'waves', 'coffee'],
    mode: 'list',
    scale: 'fit',
    imageDurationSec: 60,
    overridesSchedule: false,
  });
  await expect(page.getByRole('button', { name: t('home.nextItem') })).toBeVisible();
  await page.getByRole('button', { name: t('home.pause') }).click();
  await capture('home-list-paused');

  await device.createClient().setPower({ mode: 'manual', on: false, onTime: null, offTime: null });
  device.setClock(0, 'UTC');
  await expect(page.getByText(t('home.dark.off'))).toBeVisible();
  await capture('home-off-wrong-clock');

  await page.getByRole('button', { name: t('home.remote.title') }).click();
  await capture('home-remote');
  await page.route('**/api/status', () => undefined);
  device.unplug();
  await page.getByRole('button', { name: t('home.remote.keys.next'), exact: true }).click();
  await capture('home-remote-timeout');
  await page.getByRole('button', { name: t('common.close') }).click();
  await capture('home-reconnecting');
});

test('Home on an empty ticker', async ({ capture, connectToDevice }) => {
  await connectToDevice(BAR_TICKER_ID);
  await capture('home-idle-ticker');
});

test.describe(() => {
  const poster = {
    ...SHOP_WINDOW,
    name: 'Poster by the north entrance, first floor',
    resolution: { width: 320, height: 1080 },
    hasSampleContent: false,
  };
  test.use({ networkOptions: { profiles: [poster, BAR_TICKER] } });

  test('Home on a poster with a long name', async ({ network, capture, connectToDevice }) => {
    await network.getDevice(SHOP_WINDOW_ID).createClient().showTestPattern('grid');
    await connectToDevice(SHOP_WINDOW_ID);
    await capture('home-poster-pattern');
  });
});
