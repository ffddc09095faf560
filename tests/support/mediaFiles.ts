import { createHash } from 'node:crypto';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const MIB = 2 ** 20;

export function getFixturePath(name: string) {
  return path.resolve(__dirname, '../fixtures/media', name);
}

export function hashBytes(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

function createPaddingHeader(size: number) {
  const header = Buffer.from('\0\0\0\0free', 'latin1');
  header.writeUInt32BE(size);
  return header;
}

/** Writes a playable MP4 of `bytes`: the sample video, then a padding box of seeded noise. */
export function writeVideoFile(filePath: string, bytes: number) {
  const video = readFileSync(getFixturePath('h264.mp4'));
  const header = createPaddingHeader(bytes - video.length);
  const outputLength = bytes - video.length - header.length;
  const noise = createHash('shake128', { outputLength }).update(path.basename(filePath)).digest();
  writeFileSync(filePath, Buffer.concat([video, header, noise]));
  return filePath;
}

/** Like `writeVideoFile`, but the padding is a hole that takes no disk space. */
export function writeSparseVideoFile(filePath: string, bytes: number) {
  const video = readFileSync(getFixturePath('h264.mp4'));
  writeFileSync(filePath, Buffer.concat([video, createPaddingHeader(bytes - video.length)]));
  truncateSync(filePath, bytes);
  return filePath;
}
