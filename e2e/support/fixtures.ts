import { test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { startFakeNetwork, type FakeNetwork } from '@/dev/fake-device/fakeNetwork';
import { resolveLanguage } from '@/domain/language';
import { createI18n } from '@/locales/i18n';

interface Fixtures {
  /** Set with `test.use`, to run on other fake devices than the default three. */
  networkOptions: Parameters<typeof startFakeNetwork>[0];
  network: FakeNetwork;
  /** Translates into the language of the browser's locale. */
  t: TFunction;
  /** Opens the app and signs in, by address, to a device without a password. */
  connectToDevice: (deviceId: string) => Promise<void>;
  openTab: (name: 'home' | 'media' | 'programs' | 'schedule' | 'settings') => Promise<void>;
  /** Opens the page that shows a fake device's screen. */
  openDevicePage: (deviceId: string) => Promise<Page>;
}

export { expect };

export const test = baseTest.extend<Fixtures>({
  networkOptions: [undefined, { option: true }],

  network: async ({ networkOptions }, provide) => {
    const network = await startFakeNetwork(networkOptions);
    await provide(network);
    await network.close();
  },

  context: async ({ context, network }, provide) => {
    const pageErrors: Error[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await context.addInitScript((port) => (globalThis.dotcastControlPort = port), network.controlPort);
    // When PREVIEW_URL is a development server, an edit must not reload the page in the middle of a test.
    await context.routeWebSocket(/\/(hot|message)\b/, () => undefined);
    await provide(context);
    expect(pageErrors).toEqual([]);
  },

  t: async ({ locale }, provide) => provide(createI18n(resolveLanguage('system', [locale?.slice(0, 2) ?? null])).t),

  connectToDevice: async ({ page, network }, provide) => {
    await provide(async (deviceId) => {
      const { ip, port } = network.getDevice(deviceId).address;
      await page.goto('/');
      await page.getByTestId('manual-address').fill(`${ip}:${port}`);
      await page.keyboard.press('Enter');
      await expect(page.getByRole('tablist')).toBeVisible();
    });
  },

  openTab: async ({ page, t }, provide) => {
    await provide((name) => page.getByRole('tab', { name: t(`common.tabs.${name}`) }).click());
  },

  openDevicePage: async ({ context }, provide) => {
    await provide(async (deviceId) => {
      const devicePage = await context.newPage();
      await devicePage.setViewportSize({ width: 1280, height: 900 });
      await devicePage.goto(`/device/${deviceId}`);
      await expect(devicePage.getByTestId('device-screen')).toBeVisible();
      return devicePage;
    });
  },
});
