import fc from 'fast-check';
import { canvasArbitrary, getFrameArbitrary } from '@/tests/support/editorArbitraries';
import { dragFrame, type DragStart } from './dragFrame';
import { clampFrame, MIN_LAYER_SIZE_PX } from './frame';
import { HANDLES } from './hitTest';

const START: DragStart = {
  frame: { x: 50, y: 50, w: 100, h: 60 },
  handle: null,
  canvas: { canvasW: 640, canvasH: 360 },
  otherFrames: [],
  snapDistance: 6,
};

const translation = fc.double({ min: -5000, max: 5000, noNaN: true });
const startArbitrary = canvasArbitrary.chain((canvas) =>
  fc.record({
    canvas: fc.constant(canvas),
    frame: getFrameArbitrary(canvas),
    handle: fc.constantFrom(null, ...HANDLES),
    otherFrames: fc.array(getFrameArbitrary(canvas)),
    snapDistance: fc.nat(80),
  }),
);

test('any drag ends on whole pixels inside the canvas', () => {
  fc.assert(
    fc.property(startArbitrary, translation, translation, (start, x, y) => {
      const { frame } = dragFrame(start, x, y);
      expect(frame).toEqual(clampFrame(frame, start.canvas));
    }),
  );
});

test('a move never changes the size', () => {
  fc.assert(
    fc.property(startArbitrary, translation, translation, (start, x, y) => {
      expect(dragFrame({ ...start, handle: null }, x, y).frame).toMatchObject({ w: start.frame.w, h: start.frame.h });
    }),
  );
});

test('the top left handle never moves the bottom right corner', () => {
  fc.assert(
    fc.property(startArbitrary, translation, translation, (start, x, y) => {
      const { frame } = dragFrame({ ...start, handle: { x: -1, y: -1 } }, x, y);
      expect([frame.x + frame.w, frame.y + frame.h]).toEqual([
        start.frame.x + start.frame.w,
        start.frame.y + start.frame.h,
      ]);
    }),
  );
});

test('an edge handle ignores the other axis', () => {
  expect(dragFrame({ ...START, handle: { x: 1, y: 0 } }, 20, 30).frame).toEqual({ x: 50, y: 50, w: 120, h: 60 });
});

test('a handle dragged past the opposite edge stops at the minimum size', () => {
  const { frame } = dragFrame({ ...START, handle: { x: 1, y: 1 } }, -500, -500);
  expect(frame).toEqual({ x: 50, y: 50, w: MIN_LAYER_SIZE_PX, h: MIN_LAYER_SIZE_PX });
});

describe('snapping', () => {
  test('a centre at the snap distance from the canvas centre snaps to it', () => {
    expect(dragFrame(START, 214, 0)).toMatchObject({ frame: { x: 270 }, guideX: 320, guideY: null });
  });

  test('a centre one pixel further does not snap', () => {
    expect(dragFrame(START, 213, 0)).toMatchObject({ frame: { x: 263 }, guideX: null });
  });

  test('an edge snaps to the nearer of two layers', () => {
    const otherFrames = [200, 205].map((x) => ({ x, y: 300, w: 50, h: 20 }));
    expect(dragFrame({ ...START, otherFrames }, 54, 0)).toMatchObject({ frame: { x: 105 }, guideX: 205 });
  });

  test('a resized edge snaps to the canvas edge', () => {
    expect(dragFrame({ ...START, handle: { x: 0, y: 1 } }, 0, 246)).toMatchObject({ frame: { h: 310 }, guideY: 360 });
  });

  test('a layer as wide as the canvas shows no vertical guide', () => {
    expect(dragFrame({ ...START, frame: { x: 0, y: 50, w: 640, h: 60 } }, 30, 0).guideX).toBeNull();
  });
});
