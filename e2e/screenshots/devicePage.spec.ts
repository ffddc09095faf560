import { BAR_TICKER_ID, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { SAMPLE_PROGRAMS } from '@/dev/sample-content/programs';
import { expect, test } from './support';

test('device page', async ({ network, openDevicePage, capture }) => {
  const client = network.getDevice(SHOP_WINDOW_ID).createClient();
  const shopPage = await openDevicePage(SHOP_WINDOW_ID);
  await shopPage.setViewportSize({ width: 1280, height: 1200 });
  for (const { id, name } of SAMPLE_PROGRAMS) {
    await client.playProgram(id, true);
    await expect(shopPage.getByTestId('device-status')).toContainText(name);
    await capture(`device-page-${id}`, shopPage);
  }

  network.getDevice(BAR_TICKER_ID).unplug();
  await capture('device-page-unplugged', await openDevicePage(BAR_TICKER_ID));
});
