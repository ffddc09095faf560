import fc from 'fast-check';
import { SAMPLE_PROGRAMS } from '@/dev/sample-content/programs';
import { createClockLayer, createProgram, createScrollLayer, createTextLayer } from '@/tests/support/rendererSamples';
import { programContentSchema } from '../program';
import { rescaleProgram } from './rescale';

const sideArbitrary = fc.integer({ min: 64, max: 4096 });
const resolutionArbitrary = fc.record({ width: sideArbitrary, height: sideArbitrary });

test('any two rescales leave a valid program', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SAMPLE_PROGRAMS),
      resolutionArbitrary,
      resolutionArbitrary,
      (program, first, second) => {
        const rescaledProgram = rescaleProgram(rescaleProgram(program, first), second);
        expect(programContentSchema.parse(rescaledProgram)).toMatchObject({
          canvasW: second.width,
          canvasH: second.height,
        });
      },
    ),
  );
});

test('layers that touch still touch', () => {
  const program = createProgram([createTextLayer({ w: 213 }), createTextLayer({ x: 213, w: 427 })]);
  fc.assert(
    fc.property(resolutionArbitrary, (resolution) => {
      const [left, right] = rescaleProgram(program, resolution).layers;
      expect(right!.x).toBe(left!.w);
    }),
  );
});

test('a one-pixel layer in the last corner stays inside a smaller canvas', () => {
  const program = createProgram([createTextLayer({ x: 1919, y: 1079, w: 1, h: 1, fontSize: 1 })]);
  expect(rescaleProgram(program, { width: 64, height: 64 }).layers).toMatchObject([
    { x: 63, y: 63, w: 1, h: 1, fontSize: 1 },
  ]);
});

test('an analog clock stays square, centred in its scaled frame', () => {
  const program = createProgram([createClockLayer({ w: 100, h: 100 })]);
  expect(rescaleProgram(program, { width: 400, height: 200 }).layers).toMatchObject([{ x: 100, y: 0, w: 200, h: 200 }]);
});

test('wrapped text follows the smaller factor, so that it still fits', () => {
  const program = createProgram([createTextLayer({ w: 320, h: 180, fontSize: 24 })]);
  expect(rescaleProgram(program, { width: 160, height: 360 }).layers).toMatchObject([{ fontSize: 12 }]);
});

test('a horizontal ticker follows its height', () => {
  const program = createProgram([createScrollLayer({ w: 320, h: 180, fontSize: 24 })]);
  expect(rescaleProgram(program, { width: 160, height: 360 }).layers).toMatchObject([{ fontSize: 48 }]);
});
