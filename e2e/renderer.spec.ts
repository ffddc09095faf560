import type { Locator, Page } from '@playwright/test';
import { SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { type Layer, SCROLL_PATHS } from '@/domain/layer';
import {
  arrangeInGrid,
  createClockLayer,
  createProgram,
  createScrollLayer,
  createTextLayer,
  createVideoLayer,
  SAMPLE_TEXTS,
} from '@/tests/support/rendererSamples';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend<{ showLayers: (layers: Layer[]) => Promise<Page> }>({
  /** Previews `layers` at actual size on a device's page, and waits until their text is measured. */
  showLayers: async ({ network, openDevicePage }, provide) => {
    await provide(async (layers) => {
      const program = createProgram(layers);
      const client = network.getDevice(SHOP_WINDOW_ID).createClient();
      await client.setResolution({ width: program.canvasW, height: program.canvasH });
      await client.previewProgram(program);
      const devicePage = await openDevicePage(SHOP_WINDOW_ID);
      await expect(devicePage.getByTestId(/^layer-/)).toHaveCount(layers.length);
      await expect(devicePage.getByTestId('width-probe')).toHaveCount(0);
      return devicePage;
    });
  },
});

// The phone's reduced motion setting must not stop what a sign shows, so every test here runs with it.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

function listVisibleOffsets(items: Locator): Promise<number[]> {
  return items.evaluateAll((elements) =>
    elements
      .map((element) => getComputedStyle(element))
      .filter(({ opacity }) => opacity !== '0')
      .map(({ transform }) => new DOMMatrix(transform).e),
  );
}

/** Reads the one value of each digit's column that is inside its clip. */
function readDigits(page: Page): Promise<string> {
  return page.getByTestId('clock-digit').evaluateAll((clips) =>
    clips
      .flatMap((clip) => {
        const { top, bottom } = clip.getBoundingClientRect();
        return Array.from(clip.querySelectorAll('[dir]')).filter((value) => {
          const { y, height } = value.getBoundingClientRect();
          return y + height / 2 > top && y + height / 2 < bottom;
        });
      })
      .map((value) => value.textContent)
      .join(''),
  );
}

test('a ticker moves speed × fontSize / 2 pixels a second', async ({ context, showLayers }) => {
  await context.clock.install();
  const width = 640;
  const devicePage = await showLayers([createScrollLayer({ text: 'Sale', w: width, fontSize: 40, speed: 3 })]);
  await context.clock.pauseAt(Date.now() + 3_600_000);
  await context.clock.runFor(160);
  const items = devicePage.getByTestId('scroll-item');

  const [startX = NaN] = await listVisibleOffsets(items);
  await context.clock.runFor(2000);
  const [endX = NaN] = await listVisibleOffsets(items);

  // A short text repeats once per layer width.
  expect((startX - endX + 2 * width) % width).toBeCloseTo(120, 0);
});

test('2,000 characters stream through a closed path, with only a part of them mounted', async ({ showLayers }) => {
  const devicePage = await showLayers([
    createScrollLayer({ text: SAMPLE_TEXTS.longest, scrollPath: 'diamond', speed: 10 }),
  ]);
  const layer = devicePage.getByTestId('scroll-diamond');
  // Offers 5 to 49 are far from the text's start in both directions.
  await expect(layer).toContainText(/Offer([5-9]|[1-4]\d):/);
  expect(await layer.getByTestId('scroll-item').count()).toBeLessThan(200);
});

test('on all eight paths, no sample text wraps inside its view', async ({ showLayers }) => {
  const text = [SAMPLE_TEXTS.mixedScripts, SAMPLE_TEXTS.rightToLeft, SAMPLE_TEXTS.markup, SAMPLE_TEXTS.lineBreaks].join(
    ' ',
  );
  const layers = SCROLL_PATHS.map((scrollPath) =>
    createScrollLayer({ text, scrollPath, font: 'playfair-display', italic: true }),
  );
  const devicePage = await showLayers(arrangeInGrid(layers, 4, { w: 240, h: 200 }));
  const items = devicePage.getByTestId('scroll-item');
  expect(await items.count()).toBeGreaterThan(100);
  const overflowingTexts = await items.evaluateAll((elements) =>
    elements
      .filter(
        (element) => element.scrollWidth > element.clientWidth || element.scrollHeight > 1.5 * element.clientHeight,
      )
      .map((element) => element.textContent),
  );
  expect(overflowingTexts).toEqual([]);
});

test('right-aligned text ends at its margin, by the widths of its real font', async ({ showLayers }) => {
  const devicePage = await showLayers([
    createTextLayer({ text: 'Will it fit', font: 'barlow-condensed', fontSize: 40, align: 'right' }),
  ]);
  const margin = await devicePage.getByTestId('layer-text').evaluate((layer) => {
    const range = document.createRange();
    range.selectNodeContents(layer.firstElementChild ?? layer);
    return layer.getBoundingClientRect().right - range.getBoundingClientRect().right;
  });
  expect(Math.abs(margin - 0.15 * 40)).toBeLessThan(3);
});

test("clocks show the device's local time and date", async ({ network, showLayers }) => {
  const layers = [createClockLayer(), createClockLayer({ clockStyle: 'digital', hourFormat: '12', showDate: true })];
  const devicePage = await showLayers(arrangeInGrid(layers, 2, { w: 320, h: 180 }));
  network.getDevice(SHOP_WINDOW_ID).setClock(Date.parse('2030-07-05T01:20:00Z'), 'America/New_York');

  await expect(devicePage.getByTestId('digital-clock')).toContainText('PM2030-07-04');
  await expect.poll(() => readDigits(devicePage)).toMatch(/^92\d{3}$/);
  await expect(devicePage.getByTestId('clock-hand-hour')).toHaveAttribute('style', /rotate\(28[0-4]/);
});

test('pause freezes video, scrolling and clocks', async ({ network, showLayers }) => {
  const layers = [
    createVideoLayer({ mediaIds: ['waves'] }),
    createScrollLayer({ scrollPath: 'ellipse' }),
    createClockLayer(),
  ];
  const devicePage = await showLayers(arrangeInGrid(layers, 3, { w: 200, h: 180 }));
  const video = devicePage.getByTestId('media-video-waves').locator('video');
  await expect(video).toHaveJSProperty('paused', false);

  await network.getDevice(SHOP_WINDOW_ID).createClient().pausePlayback();
  await expect(video).toHaveJSProperty('paused', true);

  const frames = await devicePage.getByTestId('output-view').evaluate(async (output) => {
    const markups: string[] = [];
    for (let frameIndex = 0; frameIndex < 15; frameIndex++) {
      await new Promise(requestAnimationFrame);
      markups.push(output.innerHTML);
    }
    // The first frames may still apply the last pose.
    return markups.slice(5);
  });
  expect(new Set(frames).size).toBe(1);
});
