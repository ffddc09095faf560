import { SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { CLOCK_FACES, type Layer, LAYER_FONTS, SCROLL_PATHS } from '@/domain/layer';
import {
  arrangeInGrid,
  createClockLayer,
  createProgram,
  createScrollLayer,
  createTextLayer,
  SAMPLE_TEXTS,
} from '@/tests/support/rendererSamples';
import { test } from './support';

const backgroundColor = '#172554';
const ITALIC_VALUES = [false, true];

function listPathLayers(text: string): Layer[] {
  const layers = ITALIC_VALUES.flatMap((italic) =>
    SCROLL_PATHS.map((scrollPath) =>
      createScrollLayer({ text, scrollPath, italic, backgroundColor, fontSize: 20, speed: 1 }),
    ),
  );
  return arrangeInGrid(layers, 4, { w: 220, h: 160 });
}

function listFontLayers(): Layer[] {
  const layers = ITALIC_VALUES.flatMap((italic) =>
    LAYER_FONTS.flatMap((font) => [
      createTextLayer({ font, italic, backgroundColor, text: 'Émigré jazz 25°C 欢迎 Скидка fjord' }),
      createScrollLayer({ font, italic, backgroundColor, text: 'Happy hour, 5–7', scrollPath: 'ellipse' }),
    ]),
  );
  return arrangeInGrid(layers, 4, { w: 220, h: 140 });
}

function listFaceLayers(diameterPx: number, columnCount: number): Layer[] {
  const layers = CLOCK_FACES.map((clockFace) => createClockLayer({ clockFace, backgroundColor: '#0b1020' }));
  return arrangeInGrid(layers, columnCount, { w: diameterPx + 4, h: diameterPx + 4 });
}

function listClockFontLayers(): Layer[] {
  const layers = LAYER_FONTS.flatMap((font) =>
    [{ showSeconds: false }, { hourFormat: '12' as const }, { showDate: true }, { clockStyle: 'analog' as const }].map(
      (fields) => createClockLayer({ clockStyle: 'digital', font, backgroundColor, ...fields }),
    ),
  );
  return arrangeInGrid(layers, 4, { w: 240, h: 124 });
}

const SHEETS: Record<string, Layer[]> = {
  ...Object.fromEntries(Object.entries(SAMPLE_TEXTS).map(([name, text]) => [`paths-${name}`, listPathLayers(text)])),
  fonts: listFontLayers(),
  'faces-300': listFaceLayers(300, 2),
  'faces-small': [32, 48, 80, 120].flatMap((diameterPx, index) =>
    listFaceLayers(diameterPx, 4).map((layer) => ({ ...layer, y: [0, 36, 88, 172][index] ?? 0 })),
  ),
  'clock-fonts': listClockFontLayers(),
};

test('every path, font and clock face on a device screen', async ({ network, openDevicePage, capture }) => {
  const client = network.getDevice(SHOP_WINDOW_ID).createClient();
  const devicePage = await openDevicePage(SHOP_WINDOW_ID);

  for (const [name, layers] of Object.entries(SHEETS)) {
    const program = { ...createProgram(layers), name };
    await client.setResolution({ width: program.canvasW, height: program.canvasH });
    await client.previewProgram(program);
    await devicePage.getByText(name).first().waitFor();
    await devicePage.getByTestId('width-probe').first().waitFor({ state: 'detached' });
    await capture(`renderer-${name}`, devicePage);
  }
});
