import { createMediaItem, createPlayRequest } from '@/tests/support/mediaItems';
import type { PlaybackSource } from './deviceStatus';
import { MAX_LIST_ITEM_COUNT } from './limits';
import { createPlayDraft, findScaleExample, getLoopDurationSec } from './playDraft';

const OPTIONS = { scale: 'fill', imageDurationSec: 5 } as const;

const createSource = (mediaIds: string[]): PlaybackSource => ({
  kind: 'media',
  request: createPlayRequest(mediaIds),
  currentIndex: 0,
});

describe('createPlayDraft', () => {
  test('one item opens as a single loop with the remembered options', () => {
    expect(createPlayDraft(['a'], { kind: 'idle' }, OPTIONS)).toEqual({
      settings: { mode: 'single', scale: 'fill', imageDurationSec: 5, overridesSchedule: false },
      singleId: 'a',
      listIds: ['a'],
    });
  });

  test('several items open as a list in the chosen order, whatever is playing', () => {
    expect(createPlayDraft(['c', 'a'], createSource(['a', 'b', 'c']), OPTIONS)).toMatchObject({
      settings: { mode: 'list', ...OPTIONS },
      listIds: ['c', 'a'],
    });
  });

  test('an item of the playing list reopens that list with its settings', () => {
    expect(createPlayDraft(['b'], createSource(['a', 'b', 'c']), OPTIONS)).toEqual({
      settings: { mode: 'list', scale: 'fit', imageDurationSec: 600, overridesSchedule: true },
      singleId: 'b',
      listIds: ['a', 'b', 'c'],
    });
  });

  test('an item outside the playing list opens alone, and its list extends the playing one', () => {
    expect(createPlayDraft(['c'], createSource(['a', 'b']), OPTIONS)).toMatchObject({
      settings: { mode: 'single' },
      singleId: 'c',
      listIds: ['a', 'b', 'c'],
    });
  });

  test('a full playing list is not extended', () => {
    const fullList = Array.from({ length: MAX_LIST_ITEM_COUNT }, (_, index) => `item-${index}`);
    expect(createPlayDraft(['c'], createSource(fullList), OPTIONS).listIds).toEqual(['c']);
  });
});

test("a loop lasts the videos' own lengths plus the image duration for each image", () => {
  const items = [createMediaItem('a'), createMediaItem('b', { kind: 'video', durationSec: 32 }), createMediaItem('c')];
  expect(getLoopDurationSec(items, 10)).toBe(52);
});

test('the scale example is the item whose shape differs most from the output', () => {
  const portrait = createMediaItem('portrait', { width: 240, height: 320 });
  const items = [createMediaItem('matching'), createMediaItem('wide', { width: 1000, height: 360 }), portrait];
  expect(findScaleExample(items, { width: 640, height: 360 })).toBe(portrait);
});
