import fc from 'fast-check';
import { canvasArbitrary } from '@/tests/support/editorArbitraries';
import { getCloseUpCamera, getFitCamera, getProjection, getViewportHeight, moveCamera, projectFrame } from './viewport';

const AREA = { width: 390, height: 240 };
const VIEWPORT = { ...AREA, canvasW: 640, canvasH: 360 };
const FIT_CAMERA = getFitCamera(VIEWPORT);
const POINT = { left: 150, top: 100 };

test('at zoom 1, any canvas is centred and wholly in view, wherever the camera points', () => {
  fc.assert(
    fc.property(canvasArbitrary, fc.integer(), fc.integer(), (canvas, centerX, centerY) => {
      const { left, top, scale } = getProjection({ zoom: 1, centerX, centerY }, { ...AREA, ...canvas });
      expect(2 * left + canvas.canvasW * scale).toBeCloseTo(AREA.width);
      expect(2 * top + canvas.canvasH * scale).toBeCloseTo(AREA.height);
      expect(Math.min(left, top)).toBeCloseTo(16);
    }),
  );
});

test('a pinch keeps the pixel between the fingers under them', () => {
  const to = { left: 170, top: 110 };
  const before = getProjection(FIT_CAMERA, VIEWPORT);
  const after = getProjection(moveCamera(FIT_CAMERA, VIEWPORT, { from: POINT, to, zoomFactor: 3 }), VIEWPORT);

  expect(after.scale).toBeCloseTo(3 * before.scale);
  expect((to.left - after.left) / after.scale).toBeCloseTo((POINT.left - before.left) / before.scale);
  expect((to.top - after.top) / after.scale).toBeCloseTo((POINT.top - before.top) / before.scale);
});

test('a pinch cannot zoom out past the fitted canvas', () => {
  expect(moveCamera(FIT_CAMERA, VIEWPORT, { from: POINT, to: POINT, zoomFactor: 0.2 }).zoom).toBe(1);
});

test('a pan stops with the canvas still in view', () => {
  const camera = moveCamera({ ...FIT_CAMERA, zoom: 3 }, VIEWPORT, {
    from: POINT,
    to: { left: 9000, top: 9000 },
    zoomFactor: 1,
  });
  expect(getProjection(camera, VIEWPORT)).toMatchObject({ left: 72, top: 72 });
});

test('a close-up of a clock at the end of a strip shows it whole and larger than a fingertip', () => {
  const viewport = { width: 320, height: 148, canvasW: 1024, canvasH: 64 };
  const frame = { x: 960, y: 0, w: 64, h: 64 };
  const { left, top, width, height } = projectFrame(frame, getProjection(getCloseUpCamera(frame, viewport), viewport));

  expect(width).toBeGreaterThan(88);
  expect(Math.min(left, top, viewport.width - left - width, viewport.height - top - height)).toBeGreaterThan(0);
});

test.each([
  ['a 16:9 canvas takes the height of its picture', 640, 360, 233],
  ['a strip gets room to zoom', 1024, 64, 148],
  ['a poster stops at the maximum', 320, 1080, 270],
])('%s', (_name, canvasW, canvasH, expected) => {
  expect(getViewportHeight({ canvasW, canvasH }, 390, 270)).toBe(expected);
});
