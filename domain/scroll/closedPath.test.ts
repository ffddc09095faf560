import fc from 'fast-check';
import { createClosedPath, getPathPose } from './closedPath';

const getLengthArbitrary = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const pathInput = fc.record({
  shape: fc.constantFrom('ellipse', 'rectangle', 'triangle', 'diamond'),
  halfWidth: getLengthArbitrary(0.3, 80),
  halfHeight: getLengthArbitrary(0.3, 80),
  cornerRadius: getLengthArbitrary(0.6, 1.8),
});
const STEP = 0.01;

/** Runs `check` on two poses `STEP` apart, anywhere on any path. */
function checkEveryStep(check) {
  fc.assert(
    fc.property(pathInput, fc.nat(9999), (input, position) => {
      const path = createClosedPath(input.shape, input);
      const distance = ((path.length - STEP) * position) / 9999;
      check(getPathPose(path, distance), getPathPose(path, distance + STEP), input);
    }),
    { numRuns: 1000 },
  );
}

test('equal steps of distance move equally far, on edges and in corners', () => {
  checkEveryStep((first, second) => {
    expect(Math.hypot(second.x - first.x, second.y - first.y) / STEP).toBeCloseTo(1, 2);
  });
});

test('the angle points along the direction of travel', () => {
  checkEveryStep((first, second) => {
    const travelAngle = Math.atan2(second.y - first.y, second.x - first.x);
    expect(Math.cos(travelAngle - first.angle)).toBeGreaterThan(0.99);
  });
});

test('the path turns clockwise and never more tightly than its corner radius', () => {
  checkEveryStep((first, second, { cornerRadius }) => {
    const curvature = (second.angle - first.angle) / STEP;
    expect(curvature).toBeGreaterThan(-1e-6);
    expect(curvature).toBeLessThan(1.01 / cornerRadius);
  });
});

test('the path ends where it starts, after one full turn', () => {
  fc.assert(
    fc.property(pathInput, (input) => {
      const path = createClosedPath(input.shape, input);
      const start = getPathPose(path, 0);
      expect(getPathPose(path, path.length)).toEqual({
        x: expect.closeTo(start.x),
        y: expect.closeTo(start.y),
        angle: expect.closeTo(start.angle + 2 * Math.PI),
      });
    }),
  );
});

test.each([
  ['rectangle', 28],
  ['diamond', 20],
  ['triangle', 8 + 2 * Math.hypot(4, 6)],
  ['ellipse', 22.103],
])('an 8 by 6 %s is as long as its sharp outline plus one circle of corners', (shape, sharpLength) => {
  const path = createClosedPath(shape, { halfWidth: 4, halfHeight: 3, cornerRadius: 1 });
  expect(path.length).toBeCloseTo(sharpLength + 2 * Math.PI, 1);
});
