import { findDragTarget, findLayerAt, type LayerFrame } from './hitTest';

const BACKGROUND = { id: 'background', x: 0, y: 0, w: 400, h: 300 };
const CLOCK = { id: 'clock', x: 100, y: 100, w: 100, h: 100 };
const DOT = { id: 'dot', x: 300, y: 50, w: 2, h: 2 };

const createScene = (layers: LayerFrame[], selectedLayerId: string | null = null) => ({
  layers,
  selectedLayerId,
  projection: { scale: 1, left: 0, top: 0 },
});

describe('a tap', () => {
  test('on overlapping layers finds the front one', () => {
    expect(findLayerAt({ left: 150, top: 150 }, createScene([BACKGROUND, CLOCK]))).toBe(CLOCK);
  });

  test('near a tiny layer finds it over the background', () => {
    expect(findLayerAt({ left: 320, top: 60 }, createScene([BACKGROUND, DOT]))).toBe(DOT);
  });

  test('on a thin row finds that row, not its neighbour in front', () => {
    const rows = [0, 10].map((y) => ({ id: `row-${y}`, x: 0, y, w: 400, h: 10 }));
    expect(findLayerAt({ left: 200, top: 5 }, createScene(rows))).toBe(rows[0]);
  });

  test('beside every layer finds none', () => {
    expect(findLayerAt({ left: 20, top: 20 }, createScene([CLOCK]))).toBeNull();
  });
});

describe('a drag', () => {
  test('from just outside a corner of the selection takes that handle', () => {
    const target = findDragTarget({ left: 215, top: 85 }, createScene([BACKGROUND, CLOCK], 'clock'));
    expect(target).toEqual({ layer: CLOCK, handle: { x: 1, y: -1 } });
  });

  test('from the centre of a tiny selection moves it', () => {
    expect(findDragTarget({ left: 301, top: 51 }, createScene([DOT], 'dot'))).toEqual({ layer: DOT, handle: null });
  });

  test('from a corner of the fingertip square around a tiny selection resizes it', () => {
    expect(findDragTarget({ left: 323, top: 73 }, createScene([DOT], 'dot'))?.handle).toEqual({ x: 1, y: 1 });
  });

  test('on a selection under a larger layer takes the selection', () => {
    expect(findDragTarget({ left: 150, top: 150 }, createScene([CLOCK, BACKGROUND], 'clock'))?.layer).toBe(CLOCK);
  });

  test('on a smaller layer over the selected background takes that layer', () => {
    expect(findDragTarget({ left: 150, top: 150 }, createScene([BACKGROUND, CLOCK], 'background'))?.layer).toBe(CLOCK);
  });
});
