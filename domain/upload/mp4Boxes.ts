import { decodeLatin1, type ByteSource } from './byteSource';
import { UploadRefusedError } from './refusal';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const SIZE_TO_END = 0;
const SIZE_IS_64_BIT = 1;
/** Bounds the reads of one search. In a real file, a box that the app needs has a few predecessors. */
const MAX_SIBLING_COUNT = 256;

export interface ByteRange {
  start: number;
  end: number;
}

/** An ISO base media box. Its range covers the content after the header. */
interface Box extends ByteRange {
  type: string;
}

export function throwDamagedVideo(message: string): never {
  throw new UploadRefusedError({ reason: 'damagedVideo' }, message);
}

/** Reads the first `length` bytes of `range`. */
export async function readFields(source: ByteSource, { start, end }: ByteRange, length: number): Promise<DataView> {
  if (start + length > end) throwDamagedVideo(`range ${start}–${end} is shorter than length ${length}`);
  const bytes = await source.readBytes(start, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

export function getFourCharacterCode(view: DataView, offset: number): string {
  return decodeLatin1(new Uint8Array(view.buffer, view.byteOffset + offset, 4));
}

/** Reads the header of the box at the start of `range`. */
export async function readBox(source: ByteSource, range: ByteRange): Promise<Box> {
  const header = await readFields(source, range, HEADER_BYTES);
  const type = getFourCharacterCode(header, 4);
  let size = header.getUint32(0);
  let headerBytes = HEADER_BYTES;
  if (size === SIZE_TO_END) {
    size = range.end - range.start;
  } else if (size === SIZE_IS_64_BIT) {
    headerBytes = LARGE_HEADER_BYTES;
    size = getUint64(await readFields(source, range, headerBytes), HEADER_BYTES);
  }
  if (size < headerBytes || range.start + size > range.end) {
    throwDamagedVideo(`box ${type} of size ${size} does not fit range ${range.start}–${range.end}`);
  }
  return { type, start: range.start + headerBytes, end: range.start + size };
}

/** Finds the first box of `type` in `range`, reading only headers. */
export async function findBox(source: ByteSource, range: ByteRange, type: string): Promise<Box | null> {
  let start = range.start;
  for (let index = 0; index < MAX_SIBLING_COUNT && start + HEADER_BYTES <= range.end; index += 1) {
    const box = await readBox(source, { start, end: range.end });
    if (box.type === type) return box;
    start = box.end;
  }
  return null;
}

/** Descends through the box types of `path`, all of which must exist. */
export async function getBox(source: ByteSource, range: ByteRange, ...path: string[]): Promise<ByteRange> {
  let box = range;
  for (const type of path) {
    box = (await findBox(source, box, type)) ?? throwDamagedVideo(`box ${type} is missing`);
  }
  return box;
}
