import { NIGHT_CLOCK_PROGRAM } from '@/dev/sample-content/programs';
import { SHOP_WINDOW } from '@/dev/fake-device/profiles';
import { createEditorPage, getBox, getCenter } from './support/editorPage';
import { test as baseTest, expect } from './support/fixtures';

/** Points per LED pixel: a 640 px canvas between the margins of a 390-point screen. */
const SCALE = 358 / 640;

const test = baseTest.extend<{ editor: ReturnType<typeof createEditorPage> }>({
  editor: ({ page, t }, provide) => provide(createEditorPage(page, t)),
});

test('acceptance 6: a video, diamond text and an analog clock are saved, reopened after a restart and previewed', async ({
  page,
  network,
  editor,
  connectToDevice,
  openTab,
  openDevicePage,
}) => {
  const device = network.getDevice(SHOP_WINDOW.id);
  const client = device.createClient();
  for (const { id, revision } of await client.listPrograms()) await client.deleteProgram(id, revision);
  await connectToDevice(SHOP_WINDOW.id);
  await openTab('programs');

  await editor.createBlankProgram('Welcome');
  await editor.addLayer('video', ['Waves.mp4']);
  await editor.addLayer('scroll');
  await editor.openTab('motion');
  await editor.getRadio('Diamond').click();
  await editor.addLayer('clock');
  await editor.getRadio('Dots').click();
  await editor.getButton('Save').click();
  await expect(page.getByText('Saved on the box')).toBeVisible();
  expect(device.listPrograms()).toMatchObject([
    {
      name: 'Welcome',
      layers: [
        { type: 'video', mediaIds: ['waves'] },
        { type: 'scroll', scrollPath: 'diamond' },
        { type: 'clock', clockStyle: 'analog', clockFace: 'dots' },
      ],
    },
  ]);

  await connectToDevice(SHOP_WINDOW.id);
  await openTab('programs');
  await editor.openProgram('Welcome');
  await expect(page.getByTestId(/^canvas-layer-/)).toHaveCount(3);
  await expect(editor.getRadio('Analog')).toBeChecked();
  await editor.getButton('Preview').click();
  await expect(editor.getButton('Stop preview')).toBeVisible();

  const screen = (await openDevicePage(SHOP_WINDOW.id)).getByTestId('device-screen');
  await expect(screen.getByTestId('scroll-diamond')).toBeVisible();
  await expect(screen.getByTestId('analog-clock-dots')).toBeVisible();
  const video = screen.getByTestId('media-video-waves').locator('video');
  await expect.poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime)).toBeGreaterThan(0);
});

test.describe('with a 180 px clock selected at (442, 18)', () => {
  test.beforeEach(async ({ editor, connectToDevice, openTab }) => {
    await connectToDevice(SHOP_WINDOW.id);
    await openTab('programs');
    await editor.createBlankProgram('Clock');
    await editor.addLayer('clock');
    await editor.openTab('position');
  });

  test('after a tap beside it, a drag selects it again and snaps to the centre, with guides', async ({
    page,
    editor,
  }) => {
    await page.getByTestId('editor-canvas').tap();
    await expect(page.getByTestId('selection-outline')).toBeHidden();

    await editor.startDrag(editor.getLayer('clock'), { x: (230 - 442) * SCALE + 3, y: (90 - 18) * SCALE - 3 });
    await expect(page.getByTestId('snap-guide-vertical')).toHaveCSS('opacity', '1');
    await expect(page.getByTestId('snap-guide-horizontal')).toHaveCSS('opacity', '1');
    await page.mouse.up();

    await editor.openTab('position');
    await expect.poll(editor.readFrame).toEqual({ x: 230, y: 90, w: 180, h: 180 });
    await expect(page.getByTestId('snap-guide-vertical')).toHaveCSS('opacity', '0');
  });

  test('a finger that drags a handle off the canvas resizes to its edge, as one undo step', async ({
    page,
    editor,
  }) => {
    const from = await getCenter(page.getByTestId('handle(-1,1)'));
    await editor.moveFingers([{ from, to: { x: 1, y: from.y + 200 } }]);
    await expect.poll(editor.readFrame).toEqual({ x: 0, y: 18, w: 622, h: 342 });

    await editor.getButton('Undo').click();
    await expect.poll(editor.readFrame).toEqual({ x: 442, y: 18, w: 180, h: 180 });
    await expect.poll(async () => (await getBox(editor.getLayer('clock'))).width).toBeCloseTo(180 * SCALE, 0);
  });

  test('a pinch on the layer zooms the canvas and leaves the layer where it is', async ({ editor }) => {
    const { x, y } = await getCenter(editor.getLayer('clock'));
    await editor.moveFingers([-1, 1].map((side) => ({ from: { x: x + side * 20, y }, to: { x: x + side * 60, y } })));

    await expect(editor.getButton('Show the whole canvas')).toBeVisible();
    await expect.poll(async () => (await getBox(editor.getLayer('clock'))).width).toBeGreaterThan(2 * 180 * SCALE);
    expect(await editor.readFrame()).toEqual({ x: 442, y: 18, w: 180, h: 180 });
  });

  test('a colour from the picker is saved as lower-case hex', async ({ page, network, editor }) => {
    await editor.openTab('clock');
    await editor.getButton('Hands and marks: more colours').click();
    await editor.getField('Hex code').fill('F80');
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await editor.getButton('Save').click();

    await expect(page.getByText('Saved on the box')).toBeVisible();
    const program = network
      .getDevice(SHOP_WINDOW.id)
      .listPrograms()
      .find(({ name }) => name === 'Clock');
    expect(program?.layers).toMatchObject([{ color: '#ff8800' }]);
  });
});

test('on a 1024 × 64 strip, a finger moves a clock that is smaller than its fingertip', async ({
  editor,
  connectToDevice,
  openTab,
}) => {
  await connectToDevice('SN2B88');
  await openTab('programs');
  await editor.createBlankProgram('Strip');
  await editor.addLayer('clock');
  await editor.openTab('position');

  const from = await getCenter(editor.getLayer('clock'));
  await editor.moveFingers([{ from, to: { x: 195, y: from.y } }]);
  await expect.poll(editor.readFrame).toEqual({ x: 480, y: 0, w: 64, h: 64 });
});

test('an unsaved edit is previewed on the screen until Stop', async ({
  network,
  editor,
  connectToDevice,
  openTab,
  openDevicePage,
}) => {
  const screen = (await openDevicePage(SHOP_WINDOW.id)).getByTestId('device-screen');
  await connectToDevice(SHOP_WINDOW.id);
  await openTab('programs');
  await editor.openProgram(NIGHT_CLOCK_PROGRAM.name);
  await editor.getRadio('Analog').click();
  await editor.getRadio('Minimal').click();

  await editor.getButton('Preview').click();
  await expect(screen.getByTestId('analog-clock-minimal')).toBeVisible();
  expect(network.getDevice(SHOP_WINDOW.id).listPrograms()).toContainEqual(NIGHT_CLOCK_PROGRAM);

  await editor.getButton('Stop preview').click();
  await expect(screen.getByTestId('analog-clock-minimal')).toBeHidden();
});

test('a draft is back after the app is killed', async ({ page, editor, connectToDevice, openTab }) => {
  await connectToDevice(SHOP_WINDOW.id);
  await openTab('programs');
  await editor.openProgram('Happy hour');
  await editor.getField('Message').fill('Quiz night at eight');
  await expect(page.getByText('Draft on this phone')).toBeVisible();

  await connectToDevice(SHOP_WINDOW.id);
  await openTab('programs');
  await editor.openProgram('Happy hour');
  await expect(editor.getField('Message')).toHaveValue('Quiz night at eight');
});

test.describe('the toast after Save', () => {
  test.beforeEach(async ({ editor, connectToDevice, openTab }) => {
    await connectToDevice(SHOP_WINDOW.id);
    await openTab('programs');
    await editor.createBlankProgram('Welcome');
    await editor.addLayer('text');
    await editor.getButton('Save').click();
  });

  test('plays the program', async ({ network, editor }) => {
    await editor.getButton('Play now').click();

    await expect.poll(() => network.getDevice(SHOP_WINDOW.id).getStatus().playback.source.kind).toBe('program');
  });

  test('leaves the header uncovered', async ({ page, editor }) => {
    const toast = page.getByRole('status').filter({ hasText: 'Saved and sent' });
    const { y, height } = await getBox(editor.getButton('Undo'));

    await expect.poll(async () => (await getBox(toast)).y).toBeGreaterThanOrEqual(y + height);
  });
});

test('when the box is lost during an edit, Connect leads back to the draft', async ({
  network,
  editor,
  connectToDevice,
  openTab,
}) => {
  await connectToDevice(SHOP_WINDOW.id);
  await openTab('programs');
  await editor.openProgram('Happy hour');
  await editor.getField('Message').fill('Quiz night');

  network.getDevice(SHOP_WINDOW.id).unplug();
  await editor.getButton('Keep editing').click();
  await editor.openProgram('Happy hour');

  await expect(editor.getField('Message')).toHaveValue('Quiz night');
});
