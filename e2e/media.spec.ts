import type { Page } from '@playwright/test';
import type { FakeDevice } from '@/dev/fake-device/fakeDevice';
import { SHOP_WINDOW, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { SUMMER_SALE_PROGRAM } from '@/dev/sample-content/programs';
import { createPlayRequest } from '@/tests/support/mediaItems';
import { pressButton, waitForSheet } from './support/controls';
import { expect, test } from './support/fixtures';
import { getMediaTile, longPress } from './support/mediaTab';
import { createSolidImage, measureLitRectangle } from './support/screenPixels';

/** The devices' clocks stand still, so a list advances only with `advanceTime`. */
const getNowMs = (): number => Date.parse('2027-01-13T11:55Z');

function getPlayRequest(device: FakeDevice) {
  const { source } = device.getStatus().playback;
  return source.kind === 'media' ? source.request : undefined;
}

async function openPlaySheetOn(page: Page, names: string[]) {
  await pressButton(page, 'Select');
  for (const name of names) await getMediaTile(page, name).click();
  await pressButton(page, 'Play');
  return waitForSheet(page, 'Play on Shop window');
}

test.describe('on an empty box', () => {
  test.use({ networkOptions: { getNowMs, profiles: [{ ...SHOP_WINDOW, hasSampleContent: false }] } });

  test('acceptance 5: two of three images alternate in selection order, undistorted', async ({
    page,
    network,
    connectToDevice,
    openTab,
    openDevicePage,
  }) => {
    const device = network.getDevice(SHOP_WINDOW_ID);
    await connectToDevice(SHOP_WINDOW_ID);
    await openTab('media');
    const images = [
      await createSolidImage(page, 'Wide.png', { color: '#0f0', width: 800, height: 200 }),
      await createSolidImage(page, 'Square.png', { color: '#00f', width: 300, height: 300 }),
      await createSolidImage(page, 'Tall.png', { color: '#f00', width: 200, height: 400 }),
    ];
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Upload')]);
    await fileChooser.setFiles(images);
    await expect(page.getByText('3 items')).toBeVisible();

    const sheet = await openPlaySheetOn(page, ['Wide.png', 'Tall.png']);
    await expect(sheet.getByRole('radio', { name: 'List loop' })).toBeChecked();
    await sheet.getByRole('radio', { name: 'Fit' }).click();
    await pressButton(page, 'Play now');

    // On the 640×360 output, 4:1 fits as 640×160 and 1:2 as 180×360.
    const fittedWide = { color: '#0f0', width: 640, height: 160 };
    const fittedTall = { color: '#f00', width: 180, height: 360 };
    const devicePage = await openDevicePage(SHOP_WINDOW_ID);
    for (const expected of [fittedWide, fittedTall, fittedWide]) {
      await expect.poll(() => measureLitRectangle(devicePage)).toEqual(expected);
      device.advanceTime(10_000);
    }
  });

  test('the picker waits for a file uploaded inside it, which then joins the list', async ({
    page,
    network,
    connectToDevice,
    openTab,
  }) => {
    const device = network.getDevice(SHOP_WINDOW_ID);
    device.seedContent({ mediaCount: 1 });
    const releaseChunkReplies = device.holdReplies({ path: /\/chunks$/ });
    await connectToDevice(SHOP_WINDOW_ID);
    await openTab('media');
    await getMediaTile(page, '1 Sunset loop.mp4').click();
    const sheet = await waitForSheet(page, 'Play on Shop window');
    await sheet.getByRole('radio', { name: 'List loop' }).click();
    await pressButton(page, 'Add items');
    const picker = await waitForSheet(page, 'Choose media');

    const image = await createSolidImage(page, '菜单 #2.png', { color: '#f00', width: 64, height: 64 });
    const uploadButton = picker.getByRole('button', { name: 'Upload', exact: true });
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), uploadButton.click()]);
    await fileChooser.setFiles(image);
    await expect(picker.getByRole('button', { name: 'Uploading…' })).toBeDisabled();
    releaseChunkReplies();
    await pressButton(page, 'Use 2 items');

    await expect(sheet.getByRole('button', { name: 'Reorder 菜单 #2.png, 2 of 2' })).toBeVisible();
  });
});

test.describe('on a box with content', () => {
  test.use({ networkOptions: { getNowMs, profiles: [SHOP_WINDOW] } });

  test('dragging a row changes the order in which the box plays', async ({
    page,
    network,
    connectToDevice,
    openTab,
  }) => {
    await connectToDevice(SHOP_WINDOW_ID);
    await openTab('media');
    const sheet = await openPlaySheetOn(page, ['Sale.png', 'Waves.mp4', 'Coffee.jpg']);

    await holdHandle(page, 'Reorder Sale.png', 130);
    await page.mouse.up();
    await expect(sheet.getByRole('button', { name: 'Reorder Sale.png, 3 of 3' })).toBeVisible();
    await pressButton(page, 'Play now');

    await expect
      .poll(() => getPlayRequest(network.getDevice(SHOP_WINDOW_ID))?.mediaIds)
      .toEqual(['waves', 'coffee', 'sale']);
  });

  test('a row held at the edge of a list of 200 scrolls past the mounted rows', async ({
    page,
    network,
    connectToDevice,
    openTab,
  }) => {
    const device = network.getDevice(SHOP_WINDOW_ID);
    device.seedContent({ mediaCount: 200 });
    const items = device.listMedia().slice(0, 200);
    await device.createClient().playMedia(createPlayRequest(items.map(({ id }) => id)));
    await connectToDevice(SHOP_WINDOW_ID);
    await openTab('media');
    await page.getByText('Edit list').click();
    await waitForSheet(page, 'Play on Shop window');

    await holdHandle(page, ', 1 of 200', 240);
    await expect.poll(() => page.getByTestId('playlist').evaluate((list) => list.scrollTop)).toBeGreaterThan(2000);
    await page.mouse.up();
    await pressButton(page, 'Play now');

    await expect
      .poll(() => getPlayRequest(device)?.mediaIds.findIndex((id) => id === items[0]?.id))
      .toBeGreaterThan(35);
  });

  test('a list of 200 items refuses another at once', async ({ page, network, connectToDevice, openTab }) => {
    const device = network.getDevice(SHOP_WINDOW_ID);
    device.seedContent({ mediaCount: 201 });
    const [extraItem, ...items] = device.listMedia().slice(0, 201);
    await device.createClient().playMedia(createPlayRequest(items.map(({ id }) => id)));
    await connectToDevice(SHOP_WINDOW_ID);
    await openTab('media');
    await page.getByText('Edit list').click();
    await waitForSheet(page, 'Play on Shop window');
    await pressButton(page, 'Add items');
    const picker = await waitForSheet(page, 'Choose media');

    await getMediaTile(picker, extraItem?.name ?? '').click();

    await expect(page.getByText('A list holds up to 200 items')).toBeVisible();
    await expect(picker.getByRole('button', { name: 'Use 200 items' })).toBeVisible();
  });

  test('deleting the item that is playing returns the screen and Home to the schedule', async ({
    page,
    connectToDevice,
    openTab,
    openDevicePage,
  }) => {
    await connectToDevice(SHOP_WINDOW_ID);
    await openTab('media');
    await pressButton(page, 'Play Sale.png');
    await expect(page.getByRole('button', { name: /^Sale\.png.*On screen/ })).toBeVisible();

    await longPress(getMediaTile(page, 'Sale.png'));
    await (await waitForSheet(page, 'Sale.png')).getByRole('button', { name: 'Delete' }).click();
    const dialog = page.getByRole('alertdialog');
    await expect(dialog).toContainText('“Sale.png” is playing now');
    await dialog.getByRole('button', { name: 'Delete' }).click();

    await expect(getMediaTile(page, 'Sale.png')).toHaveCount(0);
    await openTab('home');
    await expect(page.getByText('Scheduled until 12:00')).toBeVisible();
    const devicePage = await openDevicePage(SHOP_WINDOW_ID);
    await expect(devicePage.getByTestId('media-video-sunset-loop')).toBeVisible();
  });

  test('a program that another phone saves during the confirmation keeps its media, and is named', async ({
    page,
    network,
    connectToDevice,
    openTab,
  }) => {
    await connectToDevice(SHOP_WINDOW_ID);
    await openTab('media');
    await longPress(getMediaTile(page, 'Waves.mp4'));
    await (await waitForSheet(page, 'Waves.mp4')).getByRole('button', { name: 'Delete' }).click();
    const dialog = page.getByRole('alertdialog');
    await expect(dialog).toContainText('Delete “Waves.mp4”?');

    const layers = SUMMER_SALE_PROGRAM.layers.map((layer) =>
      layer.type === 'video' ? { ...layer, mediaIds: ['waves'] } : layer,
    );
    const program = { ...SUMMER_SALE_PROGRAM, id: 'beach', name: 'Beach', layers };
    await network.getDevice(SHOP_WINDOW_ID).createClient().saveProgram(program, null);
    await dialog.getByRole('button', { name: 'Delete' }).click();

    await expect(dialog).toContainText('Remove it from “Beach” first');
  });

  test('the sheet plays a preview of a video', async ({ page, connectToDevice, openTab }) => {
    await connectToDevice(SHOP_WINDOW_ID);
    await openTab('media');
    await getMediaTile(page, 'Waves.mp4').click();

    const video = page.getByTestId('play-preview').locator('video');
    await expect.poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime)).toBeGreaterThan(0);
  });

  test('search finds the last of 1,000 items, which the grid has not mounted', async ({
    page,
    network,
    connectToDevice,
    openTab,
  }) => {
    network.getDevice(SHOP_WINDOW_ID).seedContent({ mediaCount: 994 });
    await connectToDevice(SHOP_WINDOW_ID);
    await openTab('media');
    await expect(page.getByText('1,000 items')).toBeVisible();
    await expect(getMediaTile(page, 'Open.jpg')).toHaveCount(0);

    await page.getByLabel('Search media').pressSequentially('ÓPEN');
    await page.getByRole('button', { name: 'Sort: Newest first' }).click();
    await (await waitForSheet(page, 'Sort by')).getByRole('radio', { name: 'Oldest first' }).click();

    await expect(getMediaTile(page, 'Open.jpg')).toBeInViewport();
  });
});

/** Drags a row by `offsetY`, and leaves the button pressed. */
async function holdHandle(page: Page, name: string, offsetY: number): Promise<void> {
  const handle = page.getByRole('button', { name });
  await handle.hover();
  const start = await handle.boundingBox();
  if (!start) throw new Error(`handle ${name} has no bounding box`);
  await page.mouse.down();
  // A drag starts some frames after the press, so the move repeats until the row follows it.
  await expect(async () => {
    const x = start.x + start.width / 2;
    const y = start.y + start.height / 2;
    await page.mouse.move(x, y + 1);
    await page.mouse.move(x, y + offsetY, { steps: 10 });
    expect((await handle.boundingBox())?.y).toBeGreaterThan(start.y + offsetY / 2);
  }).toPass();
}
