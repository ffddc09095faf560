import { findResolutionViolation } from './resolution';
import { createResolutionFormSchema } from './resolutionForm';

const RANGE = { maxWidth: 1920, maxHeight: 1080, maxPixels: 650_000 };

test.each([
  [64, 64, undefined],
  [63, 64, 'minWidth'],
  [64, 63, 'minHeight'],
  [1920, 64, undefined],
  [1921, 64, 'maxWidth'],
  [64, 1080, undefined],
  [64, 1081, 'maxHeight'],
  [1000, 650, undefined],
  [1000, 651, 'maxPixels'],
])('%i × %i violates %s', (width, height, expected) => {
  expect(findResolutionViolation({ width, height }, RANGE)?.rule).toBe(expected);
});

test('the form reports a violation on its field', () => {
  const { error } = createResolutionFormSchema(RANGE).safeParse({ width: '2000', height: '256' });
  expect(error?.issues).toMatchObject([{ path: ['width'], message: 'maxWidth' }]);
});
