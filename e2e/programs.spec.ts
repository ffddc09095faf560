import { BAR_TICKER_ID, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { HAPPY_HOUR_PROGRAM, SAMPLE_PROGRAMS } from '@/dev/sample-content/programs';
import { pressButton } from './support/controls';
import { expect, test as baseTest } from './support/fixtures';
import { chooseProgramAction, renameProgram } from './support/programs';

const test = baseTest.extend<{ openShopPrograms: () => Promise<void>; renameOffline: (name: string) => Promise<void> }>(
  {
    openShopPrograms: async ({ page, connectToDevice, openTab }, provide) => {
      await provide(async () => {
        await connectToDevice(SHOP_WINDOW_ID);
        await openTab('programs');
        await expect(page.getByTestId(/^program-row-/)).toHaveCount(SAMPLE_PROGRAMS.length);
      });
    },

    /** Renames "Happy hour" after a restart of the app, without a connection. */
    renameOffline: async ({ page, t, openShopPrograms }, provide) => {
      await provide(async (name) => {
        await openShopPrograms();
        await page.goto(`/offline/${SHOP_WINDOW_ID}`);
        await renameProgram(page, t, 'Happy hour', name);
      });
    },
  },
);

test('Play now sends an offline edit first', async ({ page, t, renameOffline, openShopPrograms, openDevicePage }) => {
  await renameOffline('<b>50%</b> & {{name}}');
  await openShopPrograms();
  await chooseProgramAction(page, t, '<b>50%</b> & {{name}}', 'Play now');
  await expect(page.getByTestId('program-row-happy-hour')).toContainText('On screen');
  const devicePage = await openDevicePage(SHOP_WINDOW_ID);
  await expect(devicePage.getByTestId('device-status')).toContainText('<b>50%</b> & {{name}}');
});

test('keeping both sides of a conflict puts both on the box', async ({
  page,
  t,
  network,
  renameOffline,
  openShopPrograms,
}) => {
  const device = network.getDevice(SHOP_WINDOW_ID);
  await renameOffline('Mine');
  const otherPhone = device.createClient();
  const { revision } = await otherPhone.getProgram(HAPPY_HOUR_PROGRAM.id);
  await otherPhone.saveProgram({ ...HAPPY_HOUR_PROGRAM, name: 'Theirs' }, revision);

  await openShopPrograms();
  await chooseProgramAction(page, t, 'Mine', 'Send to the box');
  await pressButton(page, 'Keep both');
  await expect
    .poll(() =>
      device
        .listPrograms()
        .map(({ name }) => name)
        .slice(3),
    )
    .toEqual(['Theirs', 'Mine']);
});

test('a program made on a fresh install is rescaled and sent with one tap', async ({
  page,
  network,
  connectToDevice,
  openTab,
}) => {
  await page.goto('/');
  await pressButton(page, 'Edit programs offline');
  await pressButton(page, 'Create a program');
  await page.getByLabel('Width').fill('2,048');
  await page.getByRole('radio', { name: 'Special offer' }).click();
  await pressButton(page, 'Create');
  await expect(page).toHaveURL(/\/offline\/no-device\/[\w-]+$/);

  await connectToDevice(BAR_TICKER_ID);
  await openTab('programs');
  await pressButton(page, 'Send');
  await expect(page.getByText('On the box', { exact: true })).toBeVisible();
  expect(network.getDevice(BAR_TICKER_ID).listPrograms()).toMatchObject([
    { name: 'Special offer', canvasW: 1024, canvasH: 64 },
  ]);
});

test('a copy from another box names the media that this one lacks', async ({
  page,
  openShopPrograms,
  connectToDevice,
  openTab,
}) => {
  await openShopPrograms();
  await connectToDevice(BAR_TICKER_ID);
  await openTab('programs');
  await pressButton(page, 'New program');
  await pressButton(page, 'Copy from another box');
  await page.getByRole('button', { name: /^Summer sale/ }).click();
  await expect(page.getByRole('alertdialog')).toContainText('“Sunset loop.mp4”');
});

test('a rescale after a change from another phone is sent, and Undo restores the box', async ({
  page,
  network,
  openShopPrograms,
}) => {
  const device = network.getDevice(SHOP_WINDOW_ID);
  await openShopPrograms();
  await device.createClient().setResolution({ width: 320, height: 180 });
  await pressButton(page, 'Rescale and send');
  await expect(page.getByText('4 programs rescaled to 320 × 180')).toBeVisible();
  expect(device.listPrograms().map(({ canvasW }) => canvasW)).toEqual([320, 320, 320, 320]);

  await pressButton(page, 'Undo');
  await expect.poll(() => device.listPrograms()).toEqual(SAMPLE_PROGRAMS);
});

test('after a factory reset the Programs tab restores the programs', async ({ page, network, openShopPrograms }) => {
  const device = network.getDevice(SHOP_WINDOW_ID);
  await openShopPrograms();
  device.factoryReset();
  device.setClock(Date.now(), 'UTC');
  await pressButton(page, 'Restore');
  await expect.poll(() => device.listPrograms().length).toBe(SAMPLE_PROGRAMS.length);
});

test('search finds a program at the end of a long list', async ({ page, network, connectToDevice, openTab }) => {
  network.getDevice(SHOP_WINDOW_ID).seedContent({ programCount: 60 });
  await connectToDevice(SHOP_WINDOW_ID);
  await openTab('programs');
  await page.getByLabel('Search programs').fill('HÁPPY');
  await expect(page.getByTestId(/^program-row-/).filter({ visible: true })).toHaveText([/Happy hour/]);
});
