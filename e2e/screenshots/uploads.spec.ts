import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { getFixturePath, MIB, writeSparseVideoFile } from '@/tests/support/mediaFiles';
import { pickFiles } from '../support/uploads';
import { expect, test } from './support';

const SAMPLE_DIRECTORY = path.resolve(__dirname, '../../dev/sample-content/media');
const PHOTOS = ['coffee.jpg', 'sale.png', 'open.jpg', 'lunch.png'].map((name) => path.join(SAMPLE_DIRECTORY, name));

test.beforeEach(async ({ connectToDevice, openTab }) => {
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('media');
});

test('one upload', async ({ page, t, network, capture }) => {
  const device = network.getDevice(SHOP_WINDOW_ID);
  const video = writeSparseVideoFile(test.info().outputPath('New arrivals.mp4'), 24 * MIB);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('media.upload'), exact: true }).click();
  await capture('uploads-picking');

  device.loseReply({ path: /\/chunks$/ });
  const releaseStatus = device.holdReplies({ path: '/status' });
  const releaseCompletion = device.holdReplies({ path: /\/complete$/ });
  await (await fileChooser).setFiles(video);
  await expect(page.getByText(t('uploads.phase.interrupted'))).toBeVisible();
  await capture('uploads-interrupted');

  releaseStatus();
  await expect(page.getByText(t('uploads.phase.finishing'))).toBeVisible();
  await capture('uploads-finishing');

  releaseCompletion();
  await expect(page.getByLabel(t('uploads.playLabel', { name: 'New arrivals.mp4' }))).toBeVisible();
  await capture('uploads-done');

  device.fillStorage(5 * MIB);
  await pickFiles(page, t, [video]);
  await expect(page.getByText(t('uploads.refusal.storageFull.title'))).toBeVisible();
  await capture('uploads-storage-full');
});

test('a batch of 30', async ({ page, t, network, capture, openTab }) => {
  const device = network.getDevice(SHOP_WINDOW_ID);
  const longNamePhoto = test.info().outputPath('Weekend brunch menu, second floor v2.jpg');
  copyFileSync(path.join(SAMPLE_DIRECTORY, 'coffee.jpg'), longNamePhoto);
  const video = writeSparseVideoFile(test.info().outputPath('New arrivals.mp4'), 190 * MIB);
  const refusedFiles = ['hevc.mp4', 'heic_named_jpeg.jpeg'].map(getFixturePath);
  const panel = page.getByTestId('upload-panel');

  await pickFiles(page, t, [longNamePhoto, video, ...refusedFiles, ...Array(7).fill(PHOTOS).flat().slice(2)]);
  await expect(panel).toContainText('New arrivals.mp4');
  await expect(panel.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[3-9]\d$/);
  const releaseChunks = device.holdReplies({ path: /\/chunks$/ });
  await capture('uploads-batch');

  await panel.getByLabel(t('uploads.showAll', { summary: '' })).click();
  await capture('uploads-list');
  await page.getByRole('button', { name: t('uploads.cancelAll'), exact: true }).click();
  await capture('uploads-cancel-all');
  await page.getByRole('button', { name: t('uploads.cancelAllDialog.keep') }).click();
  await page
    .getByRole('button', { name: t('common.close'), exact: true })
    .last()
    .click();

  await openTab('home');
  releaseChunks();
  await expect(page.getByText(t('uploads.notice.failed', { count: 2 }))).toBeVisible({ timeout: 60_000 });
  await capture('uploads-notice');
  await openTab('media');
  await capture('uploads-batch-ended');
});
