import type { Resolution } from '../resolution';
import type { ByteSource } from './byteSource';
import {
  findBox,
  getBox,
  getFourCharacterCode,
  getUint64,
  readBox,
  readFields,
  throwDamagedVideo,
  type ByteRange,
} from './mp4Boxes';
import { UploadRefusedError } from './refusal';

// Field offsets follow ISO/IEC 14496-12. Version 1 of a header widens its times to 64 bits.
const MOVIE_HEADER_LAYOUTS = [
  { timescale: 12, duration: 16, length: 20 },
  { timescale: 20, duration: 24, length: 32 },
] as const;
const TRACK_HEADER_LAYOUTS = [
  { matrix: 40, width: 76, height: 80, length: 84 },
  { matrix: 52, width: 88, height: 92, length: 96 },
] as const;
const HANDLER_LAYOUT = { type: 8, length: 12 };
const SAMPLE_ENTRY_LAYOUT = { width: 24, height: 26, length: 28 };
const FIRST_SAMPLE_ENTRY_OFFSET = 8;
const FIXED_POINT_ONE = 2 ** 16;
const UNKNOWN_DURATION_PREFIX = 0xffffffff;

const CODECS_BY_SAMPLE_ENTRY = new Map([
  ['avc1', 'h264'],
  ['avc3', 'h264'],
  ['hvc1', 'hevc'],
  ['hev1', 'hevc'],
  ['av01', 'av1'],
  ['vp09', 'vp9'],
  ['mp4v', 'mpeg-4'],
]);

interface VideoHeader extends Resolution {
  /** Named as in a device's `videoCodecs`. */
  codec: string;
  /** `null` when the header leaves it open, as a fragmented file does. */
  durationSec: number | null;
}

async function readVersion(source: ByteSource, box: ByteRange): Promise<0 | 1> {
  return (await readFields(source, box, 1)).getUint8(0) === 1 ? 1 : 0;
}

async function readDurationSec(source: ByteSource, movie: ByteRange): Promise<number | null> {
  const box = await getBox(source, movie, 'mvhd');
  const version = await readVersion(source, box);
  const layout = MOVIE_HEADER_LAYOUTS[version];
  const fields = await readFields(source, box, layout.length);
  const timescale = fields.getUint32(layout.timescale);
  const duration = version === 1 ? getUint64(fields, layout.duration) : fields.getUint32(layout.duration);
  const isKnown = timescale > 0 && duration > 0 && fields.getUint32(layout.duration) !== UNKNOWN_DURATION_PREFIX;
  return isKnown ? duration / timescale : null;
}

async function getVideoTrack(source: ByteSource, movie: ByteRange): Promise<ByteRange> {
  let track = await findBox(source, movie, 'trak');
  while (track) {
    const handler = await readFields(source, await getBox(source, track, 'mdia', 'hdlr'), HANDLER_LAYOUT.length);
    if (getFourCharacterCode(handler, HANDLER_LAYOUT.type) === 'vide') return track;
    track = await findBox(source, { start: track.end, end: movie.end }, 'trak');
  }
  throw new UploadRefusedError({ reason: 'noVideoTrack' }, 'no track has handler type vide');
}

async function readDisplaySize(source: ByteSource, track: ByteRange, sampleEntry: ByteRange): Promise<Resolution> {
  const box = await getBox(source, track, 'tkhd');
  const layout = TRACK_HEADER_LAYOUTS[await readVersion(source, box)];
  const fields = await readFields(source, box, layout.length);
  const coded = await readFields(source, sampleEntry, SAMPLE_ENTRY_LAYOUT.length);

  // The track's size includes the pixel aspect ratio, but some muxers leave it at 0.
  const getTrackEdge = (offset: number): number => Math.round(fields.getUint32(offset) / FIXED_POINT_ONE);
  const width = getTrackEdge(layout.width) || coded.getUint16(SAMPLE_ENTRY_LAYOUT.width);
  const height = getTrackEdge(layout.height) || coded.getUint16(SAMPLE_ENTRY_LAYOUT.height);
  if (width === 0 || height === 0) throwDamagedVideo(`video size is ${width}×${height}`);

  // The first matrix entry is the cosine of the rotation.
  const isQuarterTurn = fields.getInt32(layout.matrix) === 0;
  return isQuarterTurn ? { width: height, height: width } : { width, height };
}

/** Describes an MP4 file from a few hundred bytes of its headers, wherever in the file they are. */
export async function readMp4Header(source: ByteSource): Promise<VideoHeader> {
  const file = { start: 0, end: source.size };
  // An interrupted download has a complete header and a media box that overruns the file.
  await getBox(source, file, 'mdat');
  const movie = await getBox(source, file, 'moov');
  const track = await getVideoTrack(source, movie);
  const { start, end } = await getBox(source, track, 'mdia', 'minf', 'stbl', 'stsd');
  const sampleEntry = await readBox(source, { start: start + FIRST_SAMPLE_ENTRY_OFFSET, end });

  return {
    ...(await readDisplaySize(source, track, sampleEntry)),
    codec: CODECS_BY_SAMPLE_ENTRY.get(sampleEntry.type) ?? sampleEntry.type,
    durationSec: await readDurationSec(source, movie),
  };
}
