import { BAR_TICKER_ID, LOBBY_WALL_ID, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { createReply } from '@/dev/services/node/simulatedNetwork';
import { HOTSPOT_PASSWORD, LOBBY_WALL_PASSWORD } from '@/dev/testPasswords';
import { answerProbes, getDeviceRow, getJoinedSsid, openConnect, scanCode } from './support/connect';
import { expect, test } from './support/fixtures';

test('acceptance 1: a box on the same Wi-Fi appears, and tapping it reaches Home', async ({ page }) => {
  await openConnect(page);

  await page.getByRole('button', { name: 'Shop window, Online, LP-60 · 127.0.0.1' }).tap();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Shop window' })).toBeVisible();
});

test('acceptance 2: scanning a hotspot code joins its SSID and shows Connected', async ({ page, network, t }) => {
  await openConnect(page, { wifiNetwork: null, joinPermission: 'grantedOnRequest' });

  await scanCode(page, t, network.getDevice(BAR_TICKER_ID).hotspotCode);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText(/^Connected/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Bar ticker' })).toBeVisible();
  expect(await getJoinedSsid(page)).toBe('LED-2B88');
});

test('acceptance 3: a web address shows "Not a player code" and the app stays on Connect', async ({
  page,
  network,
  t,
}) => {
  await openConnect(page);

  await scanCode(page, t, 'https://shop.example/menu');

  await expect(page.getByText('Not a player code')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Choose a screen to control')).toBeVisible();
  expect(network.devices.flatMap(({ requests }) => requests)).toEqual([]);
});

test('a LAN code of a locked box asks for the password, and the right one reaches Home', async ({
  page,
  network,
  t,
}) => {
  await openConnect(page);

  await scanCode(page, t, network.getDevice(LOBBY_WALL_ID).lanCode);
  await page.getByLabel('Password', { exact: true }).fill(LOBBY_WALL_PASSWORD);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('with permission refused, the hotspot password can be copied and a manual join connects by itself', async ({
  page,
  context,
  network,
  t,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openConnect(page, { wifiNetwork: null, joinPermission: 'refused' });
  await scanCode(page, t, network.getDevice(BAR_TICKER_ID).hotspotCode);
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('button', { name: 'Copy password' }).click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(HOTSPOT_PASSWORD);
  await page.evaluate(() => globalThis.dotcastPhone.setWifiNetwork({ ip: '127.0.0.6', prefixLength: 29 }));

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a hotspot that drops returns to Connect with an offer to join again', async ({ page, network, t }) => {
  const device = network.getDevice(BAR_TICKER_ID);
  await openConnect(page, { wifiNetwork: null });
  await scanCode(page, t, device.hotspotCode);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  device.unplug();
  await expect(page.getByText('Lost connection to Bar ticker on its hotspot, LED-2B88.')).toBeVisible();
  expect(await getJoinedSsid(page)).toBeNull();
  device.plugIn();
  await page.getByRole('button', { name: 'Join again' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(await getJoinedSsid(page)).toBe('LED-2B88');
});

test('a box used before a restart of the app is listed as recent until it is forgotten', async ({
  page,
  network,
  connectToDevice,
}) => {
  await connectToDevice(SHOP_WINDOW_ID);
  network.getDevice(SHOP_WINDOW_ID).unplug();
  await page.goto('/');
  await expect(getDeviceRow(page, SHOP_WINDOW_ID)).toContainText('Offline · seen');

  await page.getByRole('button', { name: 'Options for Shop window' }).click();
  await page.getByRole('button', { name: 'Forget this box' }).click();
  await page.getByRole('button', { name: 'Forget', exact: true }).click();

  await expect(getDeviceRow(page, SHOP_WINDOW_ID)).toBeHidden();
});

test('with more than eight boxes, the search field narrows the list', async ({ page }) => {
  const replies = Array.from({ length: 9 }, (_, index) => createReply(index + 11));
  await answerProbes(page, replies);
  await openConnect(page);

  await page.getByLabel('Search by name or IP').fill('screen 17');

  await expect(page.getByTestId(/^device-row-/)).toHaveText([/Screen 17/]);
});

test('after a restart of the app, a recent hotspot box that does not answer leads to the scanner', async ({
  page,
  network,
  t,
}) => {
  const device = network.getDevice(BAR_TICKER_ID);
  await openConnect(page, { wifiNetwork: null, joinPermission: 'granted' });
  await scanCode(page, t, device.hotspotCode);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  device.unplug();
  await page.goto('/');

  await getDeviceRow(page, BAR_TICKER_ID).click();
  await page.getByRole('status').getByRole('button', { name: 'Scan' }).click();

  await expect(page.getByLabel('Code text')).toBeVisible();
});

test('the row of an offline box opens its programs', async ({ page, network, connectToDevice, openTab }) => {
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('programs');
  await expect(page.getByTestId('program-row-night-clock')).toBeVisible();
  network.getDevice(SHOP_WINDOW_ID).unplug();
  await page.goto('/');

  await page.getByRole('button', { name: 'Edit programs', exact: true }).click();

  await expect(page.getByTestId('program-row-night-clock')).toBeVisible();
});
