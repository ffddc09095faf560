import { BAR_TICKER, LOBBY_WALL, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { pressButton, waitForSheet } from '../support/controls';
import { getMediaTile, longPress } from '../support/mediaTab';
import { expect, test } from './support';

const WEDNESDAY_MORNING_MS = Date.parse('2027-01-13T10:08Z');

test('media grid, selection and deletion', async ({ page, network, connectToDevice, openTab, capture, t }) => {
  network.getDevice(SHOP_WINDOW_ID).setClock(WEDNESDAY_MORNING_MS, 'UTC');
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('media');
  await expect(page.getByTestId('media-grid').getByText(t('media.onScreen'))).toBeVisible();
  await capture('media-grid');

  await pressButton(page, t('media.sort.button', { order: t('media.sort.newest') }));
  await capture('media-sort');
  await pressButton(page, t('common.close'));

  await page.getByLabel(t('media.search')).fill('winter');
  await capture('media-no-match');
  await pressButton(page, t('media.noMatch.action'));

  await longPress(getMediaTile(page, 'Sunset loop.mp4'));
  await capture('media-menu');
  await pressButton(page, t('common.delete'));
  await capture('media-in-use');
  await pressButton(page, t('common.ok'));

  await pressButton(page, t('media.select'));
  await capture('media-selection-empty');
  for (const name of ['Sale.png', 'Sunset loop.mp4', 'Coffee.jpg']) await getMediaTile(page, name).click();
  await capture('media-selection');
  await pressButton(page, t('media.selection.delete'));
  await capture('media-delete');
});

test('play sheet', async ({ page, network, connectToDevice, openTab, capture, t }) => {
  const device = network.getDevice(SHOP_WINDOW_ID);
  device.setClock(WEDNESDAY_MORNING_MS, 'UTC');
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('media');

  await getMediaTile(page, 'Waves.mp4').click();
  await capture('play-single');
  await page.getByRole('radio', { name: t('media.play.list') }).click();
  await capture('play-list-too-short');

  await page.getByRole('button', { name: t('media.play.add') }).click();
  const picker = await waitForSheet(page, t('media.picker.title.all'));
  for (const name of ['Sale.png', 'Coffee.jpg']) await getMediaTile(picker, name).click();
  await capture('media-picker');
  await picker.getByRole('button', { name: t('media.picker.confirm', { count: 3 }) }).click();
  await capture('play-list');

  await page.getByRole('button', { name: t('media.play.now') }).click();
  await expect(page.getByText(t('media.play.editList'))).toBeVisible();
  await capture('media-list-playing');

  await device.createClient().setPower({ mode: 'manual', on: false, onTime: null, offTime: null });
  await page.getByText(t('media.play.editList')).click();
  await expect(page.getByRole('dialog').getByText(t('home.dark.off'))).toBeVisible();
  await capture('play-screen-off');
});

test('loading, error and empty', async ({ page, network, connectToDevice, openTab, capture, t }) => {
  const device = network.getDevice(BAR_TICKER.id);
  const releaseReplies = device.holdReplies({ method: 'GET', path: '/media' });
  await connectToDevice(BAR_TICKER.id);
  await openTab('media');
  await capture('media-loading');
  releaseReplies();
  await expect(page.getByText(t('media.empty.all'))).toBeVisible();
  await capture('media-empty');

  device.replyWithCode(99, 'Storage is busy', { method: 'GET', path: '/media', count: Infinity });
  await connectToDevice(BAR_TICKER.id);
  await openTab('media');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture('media-error');
});

const POSTER = { ...LOBBY_WALL, password: null, resolution: { width: 320, height: 1080 } };

for (const [shape, profile] of Object.entries({ strip: BAR_TICKER, poster: POSTER })) {
  test.describe(() => {
    test.use({ networkOptions: { profiles: [profile] } });

    test(`play sheet on a ${shape}`, async ({ page, network, connectToDevice, openTab, capture }) => {
      network.getDevice(profile.id).seedContent({ mediaCount: 2 });
      await connectToDevice(profile.id);
      await openTab('media');
      await getMediaTile(page, '2 Sale.png').click();
      await capture(`play-${shape}`);
    });
  });
}
