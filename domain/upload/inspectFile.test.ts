import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { getFixturePath } from '@/tests/support/mediaFiles';
import { buildBox, buildLargeBoxHeader, buildMovieBox, type Mp4Description } from '@/tests/support/mp4Builder';
import { MAX_FILE_BYTES } from '../limits';
import type { ByteSource } from './byteSource';
import { inspectFile } from './inspectFile';
import { UploadRefusedError } from './refusal';

const FILE_TYPE_BOX = buildBox('ftyp', Buffer.from('isom\0\0\0\0'));
const DESCRIPTION: Mp4Description = {
  width: 1920,
  height: 1080,
  quarterTurnCount: 0,
  durationMs: 60_000,
  headerVersion: 0,
  hasAudioTrackFirst: false,
  hasVideoTrack: true,
};

const readFixture = (name: string) => readFileSync(getFixturePath(name));
const toSource = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  readBytes: async (offset, length) => Uint8Array.from(bytes.subarray(offset, offset + length)),
});
const inspectBytes = (bytes: Uint8Array, videoCodecs = ['h264']) => inspectFile(toSource(bytes), videoCodecs);
const buildMp4 = (changes: Partial<Mp4Description>) =>
  Buffer.concat([FILE_TYPE_BOX, buildMovieBox({ ...DESCRIPTION, ...changes }), buildBox('mdat')]);

/** A file of `size` whose movie box follows the media data. */
function createLargeSource(size: number) {
  const movie = buildMovieBox(DESCRIPTION);
  const movieOffset = size - movie.length;
  const head = Buffer.concat([FILE_TYPE_BOX, buildLargeBoxHeader('mdat', movieOffset - FILE_TYPE_BOX.length)]);
  const readBytes = jest.fn((offset: number, length: number) =>
    offset < movieOffset
      ? toSource(head).readBytes(offset, length)
      : toSource(movie).readBytes(offset - movieOffset, length),
  );
  return { size, readBytes };
}

describe('sample files', () => {
  test.each([
    ['h264.mp4', { type: 'mp4', width: 320, height: 180, durationSec: 2 }],
    ['moov_at_end.mp4', { type: 'mp4', width: 320, height: 180, durationSec: 2 }],
    ['portrait_rotated.mp4', { type: 'mp4', width: 180, height: 320, durationSec: 2 }],
    ['portrait_exif6.jpg', { type: 'jpeg' }],
    ['TRANSPARENT.PNG', { type: 'png' }],
    ['heic_named_jpeg.jpeg', { type: 'heic' }],
  ])('%s is %j', async (name, expected) => {
    expect(await inspectBytes(readFixture(name))).toEqual(expected);
  });

  test.each([
    ['hevc.mp4', { reason: 'unsupportedCodec', codec: 'hevc' }],
    ['quicktime_named_mp4.mp4', { reason: 'quickTime' }],
    ['empty.mp4', { reason: 'empty' }],
    ['text_named_png.png', { reason: 'unsupportedType' }],
  ])('%s is refused with %j', async (name, refusal) => {
    await expect(inspectBytes(readFixture(name))).rejects.toMatchObject({ refusal });
  });
});

test.each([
  ['a GIF', 'GIF89a\x01\0\x01\0\0\0', 'unsupportedType'],
  ['an AVIF image', '\0\0\0\x1cftypavif', 'unsupportedType'],
  ['a QuickTime file without a file type box', '\0\0\0\x08wide\0\0\0\0', 'quickTime'],
])('%s is refused by its signature', async (_title, signature, reason) => {
  await expect(inspectBytes(Buffer.from(signature, 'latin1'))).rejects.toMatchObject({ refusal: { reason } });
});

test('an MP4 with only sound is refused as having no video track', async () => {
  const bytes = buildMp4({ hasAudioTrackFirst: true, hasVideoTrack: false });
  await expect(inspectBytes(bytes)).rejects.toMatchObject({ refusal: { reason: 'noVideoTrack' } });
});

test('a header without a duration, as in a fragmented file, gives a null duration', async () => {
  expect(await inspectBytes(buildMp4({ durationMs: 0 }))).toMatchObject({ durationSec: null });
});

test('a vendor trailer after the last box is ignored', async () => {
  const bytes = Buffer.concat([readFixture('moov_at_end.mp4'), Buffer.from('trailer that is not a box')]);
  expect(await inspectBytes(bytes)).toMatchObject({ width: 320, height: 180 });
});

test('a 2 GB file with its header at the end is described from less than 1 KB', async () => {
  const source = createLargeSource(MAX_FILE_BYTES);

  expect(await inspectFile(source, ['h264'])).toMatchObject({ width: 1920, height: 1080, durationSec: 60 });
  expect(source.readBytes.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(1024);
});

test('one byte over 2 GB is refused without a read', async () => {
  const source = createLargeSource(MAX_FILE_BYTES + 1);

  await expect(inspectFile(source, ['h264'])).rejects.toMatchObject({ refusal: { reason: 'tooLarge' } });
  expect(source.readBytes).not.toHaveBeenCalled();
});

describe('properties', () => {
  const expectRefusal = (error: unknown) => expect(error).toBeInstanceOf(UploadRefusedError);

  test('size, rotation and duration are read from any header version and track order', async () => {
    const descriptions = fc.record({
      width: fc.integer({ min: 1, max: 8192 }),
      height: fc.integer({ min: 1, max: 8192 }),
      quarterTurnCount: fc.nat(3),
      durationMs: fc.integer({ min: 1, max: 2 ** 31 }),
      headerVersion: fc.constantFrom<0 | 1>(0, 1),
      hasAudioTrackFirst: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(descriptions, async (description) => {
        const { width, height, quarterTurnCount, durationMs } = description;
        const size = quarterTurnCount % 2 === 0 ? { width, height } : { width: height, height: width };
        expect(await inspectBytes(buildMp4(description))).toEqual({
          type: 'mp4',
          ...size,
          durationSec: durationMs / 1000,
        });
      }),
    );
  });

  test.each(['h264.mp4', 'moov_at_end.mp4'])('%s cut at any byte is refused as damaged', async (name) => {
    const bytes = readFixture(name);
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 12, max: bytes.length - 1 }), async (length) => {
        await expect(inspectBytes(bytes.subarray(0, length))).rejects.toMatchObject({
          refusal: { reason: 'damagedVideo' },
        });
      }),
    );
  });

  test('a header with corrupted bytes gives a refusal or a positive size, and no other error', async () => {
    const original = buildMp4({ hasAudioTrackFirst: true });
    const edits = fc.array(fc.tuple(fc.integer({ min: 12, max: original.length - 1 }), fc.nat(255)), {
      size: 'medium',
    });
    await fc.assert(
      fc.asyncProperty(edits, async (byteEdits) => {
        const bytes = Buffer.from(original);
        byteEdits.forEach(([offset, value]) => (bytes[offset] = value));
        await inspectBytes(bytes).then(
          (video) => expect('width' in video && video.width * video.height).toBeGreaterThan(0),
          expectRefusal,
        );
      }),
      { numRuns: 300 },
    );
  });

  test('arbitrary bytes after a file type box are refused', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ size: 'medium' }), async (bytes) => {
        await expect(inspectBytes(Buffer.concat([FILE_TYPE_BOX, bytes]))).rejects.toBeInstanceOf(UploadRefusedError);
      }),
    );
  });
});
