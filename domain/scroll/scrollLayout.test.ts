import fc from 'fast-check';
import { measureFakeText } from '@/tests/support/fakeTextMeasure';
import { createLongText, createScrollLayer, SAMPLE_TEXTS } from '@/tests/support/rendererSamples';
import { SCROLL_PATHS } from '../layer';
import { layOutScrollLayer } from './scrollLayout';
import { BASELINE_OFFSET_EM, getItemPose, getPageIndex, isItemOnPage } from './scrollTrack';
import { getLeadingText } from './straightLayout';

const CLOSED_PATHS = ['ellipse', 'rectangle', 'triangle', 'diamond'];

const layOut = (fields) => layOutScrollLayer(createScrollLayer(fields), measureFakeText);
const listRunTexts = ({ items }) => items.map((item) => item.text);
const sortCharacters = (text) => [...text.normalize().replace(/\s/g, '')].sort();

function listVisibleItems({ items, track }, shift) {
  return items.map((item) => ({ ...item, pose: getItemPose(track, item, shift) })).filter(({ pose }) => pose);
}

/** Runs `check` on any sample text in any frame, at any point of its loop. */
function checkEveryLayout(scrollPaths, check) {
  const fields = fc.record({
    scrollPath: fc.constantFrom(...scrollPaths),
    text: fc.constantFrom(...Object.values({ ...SAMPLE_TEXTS, longest: createLongText(400) })),
    w: fc.integer({ min: 8, max: 1920 }),
    h: fc.integer({ min: 8, max: 1080 }),
    fontSize: fc.integer({ min: 6, max: 300 }),
  });
  fc.assert(
    fc.property(fields, fc.integer({ min: -999, max: 999 }), (layer, position) => {
      const layout = layOut(layer);
      check(layout, (layout.track.period * position) / 1000, layer);
    }),
    { numRuns: 300 },
  );
}

/** Returns the corners of an item's box from `top` to `bottom`, which are in em below its baseline. */
function listCorners({ pose, width }, top, bottom) {
  const [cos, sin] = [Math.cos(pose.angle), Math.sin(pose.angle)];
  return [-width / 2, width / 2].flatMap((x) =>
    [top + BASELINE_OFFSET_EM, bottom + BASELINE_OFFSET_EM].map((y) => ({
      x: pose.x + x * cos - y * sin,
      y: pose.y + x * sin + y * cos,
    })),
  );
}

/** Two rectangles are apart when an axis of either separates their corners. */
function areApart(first, second) {
  const angles = [first, second].flatMap(({ pose }) => [pose.angle, pose.angle + Math.PI / 2]);
  return angles.some((angle) => {
    const [a, b] = [first, second].map((item) =>
      listCorners(item, -0.9, 0).map(({ x, y }) => x * Math.cos(angle) + y * Math.sin(angle)),
    );
    return Math.max(...a) <= Math.min(...b) + 0.02 || Math.max(...b) <= Math.min(...a) + 0.02;
  });
}

describe.each(SCROLL_PATHS)('on the %s path', (scrollPath) => {
  test('text moves speed × fontSize / 2 pixels a second, also when it is shrunk to fit', () => {
    const { velocity, fontSize } = layOut({ scrollPath, speed: 7, fontSize: 200, h: 100 });
    expect(Math.abs(velocity) * fontSize).toBeCloseTo(700);
  });

  test.each(Object.entries(SAMPLE_TEXTS))('the %s sample loses no character in either copy', (_name, text) => {
    const characters = sortCharacters(listRunTexts(layOut({ scrollPath, text })).join(''));
    expect([sortCharacters(text), sortCharacters(text + text)]).toContainEqual(characters);
  });

  test('an emoji sequence and an accented letter are not split, even in the narrowest frame', () => {
    const texts = listRunTexts(layOut({ scrollPath, text: SAMPLE_TEXTS.mixedScripts, w: 8 }));
    expect(texts).toEqual(expect.arrayContaining([expect.stringContaining('👨‍👩‍👧'), expect.stringContaining('é')]));
  });

  test('an Arabic word stays whole, to the right of the words that follow it', () => {
    const texts = listRunTexts(layOut({ scrollPath, text: SAMPLE_TEXTS.rightToLeft }));
    expect(texts.at(-1)).toBe('خصم');
  });
});

test.each([
  ['left', -1],
  ['right', 1],
  ['up', -1],
  ['down', 1],
])('the %s path moves along its axis with sign %d', (scrollPath, expectedSign) => {
  expect(Math.sign(layOut({ scrollPath }).velocity)).toBe(expectedSign);
});

test('on a closed path, text moves against its reading direction', () => {
  expect(layOut({ scrollPath: 'ellipse', text: 'Sale' }).velocity).toBeLessThan(0);
  expect(layOut({ scrollPath: 'ellipse', text: 'خصم' }).velocity).toBeGreaterThan(0);
});

test('glyphs on a closed path are spaced by their measured widths', () => {
  const [w, i, x] = layOut({ scrollPath: 'diamond', text: 'Wix' }).items.map((item) => item.center);
  expect([i - w, x - i]).toEqual([expect.closeTo(0.625), expect.closeTo(0.375)]);
});

test('a long ticker starts with its first word at the left edge', () => {
  const [first] = listVisibleItems(layOut({ text: SAMPLE_TEXTS.longest }), 0);
  expect(first.text).toMatch(/^Offer\s1:/);
  expect(first.pose.x - first.width / 2).toBeCloseTo(-320 / 24 / 2 + 0.3);
});

test('every glyph on a closed path is inside the layer', () => {
  checkEveryLayout(CLOSED_PATHS, (layout, shift, { w, h }) => {
    const corners = listVisibleItems(layout, shift).flatMap((item) => listCorners(item, -1, 0.3));
    const isOutside = ({ x, y }) => Math.abs(x) * layout.fontSize > w / 2 || Math.abs(y) * layout.fontSize > h / 2;
    expect(corners.filter(isOutside)).toEqual([]);
  });
});

test('no glyph on a closed path overlaps the next, also where the text meets its own start', () => {
  checkEveryLayout(CLOSED_PATHS, (layout, shift) => {
    const items = listVisibleItems(layout, shift);
    if (items.length < 2) return;
    expect(items.filter((item, index) => !areApart(item, items.at(index - 1)))).toEqual([]);
  });
});

test('a short ticker enters on the right while it leaves on the left', () => {
  const layout = layOut({ text: 'Sale', w: 240 });
  const positions = listVisibleItems(layout, -5).map(({ pose }) => pose.x);
  expect(positions).toEqual([expect.closeTo(-5), expect.closeTo(5)]);
});

test('every line on a vertical path fits the width of the layer', () => {
  checkEveryLayout(['up', 'down'], ({ items, fontSize }, _shift, { w }) => {
    expect(items.filter((item) => (2 * Math.abs(item.crossOffset) + item.width) * fontSize > w)).toEqual([]);
  });
});

test('an item appears and disappears only out of sight, and never jumps in between', () => {
  checkEveryLayout(SCROLL_PATHS, ({ items, track }, shift) => {
    const step = 0.05;
    const isAtEdge = (pose, item) =>
      pose.opacity < 2 * step ||
      Math.abs(track.kind === 'vertical' ? pose.y : pose.x) > (track.windowLength + item.length) / 2 - 2 * step;
    // The second pair of shifts crosses the end of the loop.
    for (const [before, after] of [
      [shift, shift + step],
      [track.period - step / 2, step / 2],
    ]) {
      const jumpingItems = items.filter((item) => {
        const poses = [before, after].map((value) => getItemPose(track, item, value)).filter(Boolean);
        const hasStepped =
          poses.length === 2 && Math.hypot(poses[0].x - poses[1].x, poses[0].y - poses[1].y) < 2 * step;
        return !hasStepped && !poses.every((pose) => isAtEdge(pose, item));
      });
      expect(jumpingItems).toEqual([]);
    }
  });
});

test('an item is mounted a second before and after it is visible at the highest speed', () => {
  checkEveryLayout(SCROLL_PATHS, (layout, shift) => {
    const pageIndex = getPageIndex(layout.track, shift);
    const items = [-5, 0, 5].flatMap((travel) => listVisibleItems(layout, shift + travel));
    expect(items.filter((item) => !isItemOnPage(layout.track, item, pageIndex))).toEqual([]);
  });
});

test.each(SCROLL_PATHS)('on the %s path, 2,000 characters mount about as many items as 500', (scrollPath) => {
  const [shortCount, longCount] = [500, 2000].map((length) => {
    const { items, track } = layOut({ scrollPath, text: createLongText(length), w: 160 });
    return items.filter((item) => isItemOnPage(track, item, 0)).length;
  });
  expect(longCount).toBeLessThanOrEqual(shortCount * 1.25);
});

describe('getLeadingText', () => {
  test.each([
    ['left-to-right', createLongText(2000)],
    ['right-to-left', 'הנחה גדולה '.repeat(150)],
  ])('long %s text starts at the same position without its end', (_direction, text) => {
    const layer = createScrollLayer({ text });
    const listStartPositions = (layout) =>
      listVisibleItems(layout, 0).map((item) => `${item.text} ${item.pose.x.toFixed(3)}`);

    const leadingLayout = layOut({ text: getLeadingText(layer) });

    expect(listStartPositions(leadingLayout)).toEqual(listStartPositions(layOut({ text })));
  });

  test('the result does not grow with text that is outside the frame', () => {
    const getResult = (length) => getLeadingText(createScrollLayer({ text: createLongText(length) }));
    expect(getResult(2000)).toBe(getResult(500));
  });
});
