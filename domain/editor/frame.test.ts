import fc from 'fast-check';
import { canvasArbitrary, getFrameArbitrary, looseFrameArbitrary } from '@/tests/support/editorArbitraries';
import { clampFrame, getAlignedPosition } from './frame';

const CANVAS = { canvasW: 640, canvasH: 360 };

describe('clampFrame', () => {
  test('any frame becomes whole pixels inside the canvas', () => {
    fc.assert(
      fc.property(canvasArbitrary, looseFrameArbitrary, (canvas, frame) => {
        const { x, y, w, h } = clampFrame(frame, canvas);
        expect([x, y, w, h].every(Number.isInteger)).toBe(true);
        expect(Math.min(x, y, w - 1, h - 1, canvas.canvasW - x - w, canvas.canvasH - y - h)).toBeGreaterThanOrEqual(0);
      }),
    );
  });

  test('a frame inside the canvas is unchanged', () => {
    fc.assert(fc.property(getFrameArbitrary(CANVAS), (frame) => void expect(clampFrame(frame, CANVAS)).toEqual(frame)));
  });

  test('a frame past an edge moves back and keeps its size', () => {
    expect(clampFrame({ x: 600, y: -5, w: 100, h: 50 }, CANVAS)).toEqual({ x: 540, y: 0, w: 100, h: 50 });
  });
});

test.each([
  ['left', { x: 0 }],
  ['center', { x: 270 }],
  ['right', { x: 540 }],
  ['top', { y: 0 }],
  ['middle', { y: 155 }],
  ['bottom', { y: 310 }],
] as const)('aligning %s sets %j', (alignment, expected) => {
  expect(getAlignedPosition({ x: 7, y: 9, w: 100, h: 50 }, alignment, CANVAS)).toEqual(expected);
});
