import { BAR_TICKER_ID, LOBBY_WALL_ID, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { createReply } from '@/dev/services/node/simulatedNetwork';
import { answerProbes, getDeviceRow, openConnect, scanCode } from '../support/connect';
import { createEditorPage } from '../support/editorPage';
import { expect, test } from './support';

test('device list and sign-in', async ({ page, network, t, capture }) => {
  await openConnect(page);
  await expect(getDeviceRow(page, LOBBY_WALL_ID)).toBeVisible();
  await capture('connect-list');

  const releaseReplies = network.getDevice(BAR_TICKER_ID).holdReplies();
  await getDeviceRow(page, BAR_TICKER_ID).click();
  await capture('connect-connecting');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  const { ip, port } = network.getDevice(BAR_TICKER_ID).address;
  await page.getByTestId('manual-address').fill('300.1.1.1');
  await page.keyboard.press('Enter');
  await capture('connect-manual-invalid');
  await page.getByTestId('manual-address').fill(`${ip}:${port}`);
  await page.keyboard.press('Enter');
  await capture('connect-manual-connecting');
  await expect(page.getByText(t('connect.failure.unreachable'))).toBeVisible();
  await capture('connect-manual-failed');
  releaseReplies();

  await getDeviceRow(page, LOBBY_WALL_ID).click();
  await page.getByLabel(t('connect.password.label'), { exact: true }).fill('not the password');
  await page.keyboard.press('Enter');
  await expect(page.getByText(t('errors.wrongPassword.title'))).toBeVisible();
  await capture('connect-password');
});

test('lost and recent devices', async ({ page, network, t, capture, connectToDevice }) => {
  await connectToDevice(SHOP_WINDOW_ID);
  network.getDevice(SHOP_WINDOW_ID).unplug();
  await expect(page.getByRole('button', { name: t('connect.loss.reconnect') })).toBeVisible();
  await capture('connect-lost');

  network.devices.forEach((device) => device.unplug());
  await page.clock.setSystemTime(Date.now() + 2 * 24 * 60 * 60 * 1000);
  await page.goto('/');
  await expect(page.getByText(t('connect.noDevices.title'))).toBeVisible();
  await capture('connect-recent');
  await page.evaluate(() => globalThis.dotcastPhone.setWifiNetwork(null));
  await capture('connect-recent-no-wifi');
  await page.getByRole('button', { name: t('connect.row.options', { device: 'Shop window' }) }).click();
  await capture('connect-recent-menu');
});

test('a box lost during an edit', async ({ page, network, t, capture, connectToDevice, openTab }) => {
  const editor = createEditorPage(page, t);
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('programs');
  await editor.openProgram('Happy hour');
  await editor.getField(t('editor.text.label')).fill('Quiz night');
  network.getDevice(SHOP_WINDOW_ID).unplug();
  await expect(editor.getButton(t('connect.loss.keepEditing'))).toBeVisible();
  await capture('connect-lost-draft');
});

test('empty states', async ({ page, network, t, capture }) => {
  network.devices.forEach((device) => device.unplug());
  await openConnect(page);
  await expect(page.getByText(t('connect.noDevices.title'))).toBeVisible();
  await capture('connect-empty');
  await page.getByRole('button', { name: t('common.retry') }).click();
  await capture('connect-searching');
  await page.evaluate(() => globalThis.dotcastPhone.setWifiNetwork(null));
  await capture('connect-no-wifi');
});

test('many devices', async ({ page, t, capture }) => {
  const longName = createReply(10, { name: 'Main entrance, left of the revolving door', needsPassword: true });
  await answerProbes(page, [longName, ...Array.from({ length: 11 }, (_, index) => createReply(index + 11))]);
  await openConnect(page);
  await expect(page.getByLabel(t('connect.searchLabel'))).toBeVisible();
  await capture('connect-many');
  await page.getByLabel(t('connect.searchLabel')).fill('kitchen');
  await capture('connect-no-matches');
  await page.getByRole('button', { name: t('connect.help.title') }).click();
  await capture('connect-help');
});

test('scanner', async ({ page, t, capture }) => {
  await openConnect(page);
  await scanCode(page, t, 'https://shop.example');
  await capture('connect-scan-foreign');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.evaluate(() => (globalThis.dotcastPhone.state.cameraPermission = 'blocked'));
  await page.getByRole('button', { name: t('connect.scan.action'), exact: true }).click();
  await capture('connect-scan-refused');
});

test('hotspot', async ({ page, network, t, capture }) => {
  const device = network.getDevice(BAR_TICKER_ID);
  device.unplug();
  await openConnect(page, { joinPermission: 'refused' });
  await scanCode(page, t, device.hotspotCode);
  await capture('connect-hotspot-permission');
  await page.getByRole('button', { name: t('connect.hotspot.continue') }).click();
  await capture('connect-hotspot-manual');

  await openConnect(page, { joinPermission: 'granted' });
  await scanCode(page, t, device.hotspotCode);
  await capture('connect-hotspot-joining');
});
