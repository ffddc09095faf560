import { LOBBY_WALL } from '@/dev/fake-device/profiles';
import { LUNCH_MENU_PROGRAM } from '@/dev/sample-content/programs';
import { createEditorPage, getBox } from '../support/editorPage';
import { expect, test } from './support';

test('a new program', async ({ page, t, connectToDevice, openTab, capture }) => {
  const editor = createEditorPage(page, t);
  const scrollPanelToEnd = () => page.getByTestId('property-panel').evaluate((panel) => (panel.scrollTop = 10_000));
  await connectToDevice('SN7F21');
  await openTab('programs');
  await editor.createBlankProgram('Welcome');
  await capture('editor-01-empty');

  await editor.addLayer('video', ['Sunset loop.mp4']);
  await capture('editor-02-video');
  await editor.addLayer('scroll');
  await editor.getField(t('editor.text.label')).fill('WELCOME TO OUR NEW SHOP');
  await capture('editor-03-ticker');
  await editor.addLayer('clock');
  await editor.startDrag(editor.getLayer('clock'), {
    x: 0,
    y: (await getBox(editor.getLayer('clock'))).height * 0.39,
  });
  await capture('editor-04-clock-snap');
  await page.mouse.up();
  await editor.getRadio(t('editor.clock.digital')).click();
  await capture('editor-05-digital-clock');
  await editor.getButton(t('common.undo')).click();

  await editor.selectLayer('scroll');
  await editor.openTab('motion');
  await editor.getRadio(t('editor.motion.paths.diamond')).click();
  await capture('editor-06-motion');
  await editor.openTab('position');
  await editor.getField(t('editor.position.x')).fill('9000');
  await page.keyboard.press('Enter');
  await capture('editor-07-position');
  await editor.getButton(t('common.undo')).click();
  await editor.openTab('text');
  await scrollPanelToEnd();
  await capture('editor-08-colours');
  await editor.getButton(t('editor.color.pick', { label: t('editor.color.text') })).click();
  await capture('editor-09-colour-picker');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await editor.waitUntilSheetClosed();

  await editor.getButton(t('editor.layers.openList')).click();
  await capture('editor-10-layer-list');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await editor.waitUntilSheetClosed();
  await editor.getButton(t('editor.preview.start')).click();
  await expect(editor.getButton(t('editor.preview.stopLabel'))).toBeVisible();
  await editor.addLayer('text');
  await editor.getField(t('editor.text.label')).fill('Fresh bread every morning from seven, and coffee all day long');
  await capture('editor-11-overflow-and-preview');
  await editor.getButton(t('editor.menu.open')).click();
  await capture('editor-12-menu');
});

test('a strip', async ({ page, t, connectToDevice, openTab, capture }) => {
  const editor = createEditorPage(page, t);
  await connectToDevice('SN2B88');
  await openTab('programs');
  await editor.createBlankProgram('Two for one on every cocktail until nine');
  await editor.addLayer('scroll');
  await capture('editor-13-strip');
  await editor.addLayer('clock');
  // A tablet shows the strip large enough, and has no zoom button.
  if (test.info().project.name !== 'tablet') {
    await editor.getButton(t('editor.canvas.zoomIn')).click();
    await capture('editor-14-strip-zoomed');
  }
  await editor.getButton(t('editor.layers.add')).click();
  await capture('editor-15-add-layer');
});

test('a poster', async ({ page, t, network, connectToDevice, openTab, capture }) => {
  const editor = createEditorPage(page, t);
  const client = network.getDevice('SN2B88').createClient();
  await client.setResolution({ width: 76, height: 256 });
  await connectToDevice('SN2B88');
  await openTab('programs');
  await editor.createBlankProgram('Poster');
  for (const type of ['text', 'scroll', 'clock'] as const) await editor.addLayer(type);
  await capture('editor-16-poster');
  await editor.getButton(t('editor.canvas.expand')).click();
  await capture('editor-17-poster-enlarged');
});

for (const resolution of [{ width: 64, height: 64 }, LOBBY_WALL.resolution]) {
  const size = `${resolution.width}x${resolution.height}`;

  test.describe(() => {
    test.use({ networkOptions: { profiles: [{ ...LOBBY_WALL, password: null, resolution }] } });

    test(`a canvas of ${size}`, async ({ page, t, connectToDevice, openTab, capture }) => {
      const editor = createEditorPage(page, t);
      await connectToDevice(LOBBY_WALL.id);
      await openTab('programs');
      await editor.createBlankProgram('Welcome');
      for (const type of ['clock', 'scroll', 'text'] as const) await editor.addLayer(type);
      await capture(`editor-${size}`);
      await editor.getButton(t('common.save')).click();
      await expect(editor.getButton(t('programs.menu.play'))).toBeVisible();
      await capture(`editor-${size}-saved`);
    });
  });
}

test('changes from another phone', async ({ page, t, network, connectToDevice, openTab, capture }) => {
  const editor = createEditorPage(page, t);
  const client = network.getDevice('SN7F21').createClient();
  await connectToDevice('SN7F21');
  await openTab('programs');
  await editor.openProgram(LUNCH_MENU_PROGRAM.name);
  await editor.addLayer('image', ['Coffee.jpg', 'Sale.png']);
  await client.deleteMedia('coffee');
  await expect(page.getByText(t('editor.media.notOnDevice'), { exact: true })).toBeVisible();
  await capture('editor-18-missing-media');

  const { program, revision } = await client.getProgram(LUNCH_MENU_PROGRAM.id);
  await client.saveProgram({ ...program, layers: program.layers.slice(1) }, revision);
  await expect(page.getByText(t('editor.conflict.notice'))).toBeVisible();
  await editor.getButton(t('common.save')).click();
  await capture('editor-19-conflict');

  await page.goto(`/offline/SN7F21/${LUNCH_MENU_PROGRAM.id}`);
  await page.getByTestId('editor-canvas').click();
  await capture('editor-20-offline');
  await page.goto('/offline/SN7F21/deleted');
  await expect(page.getByText(t('editor.notFound.title'))).toBeVisible();
  await capture('editor-21-not-found');
});
