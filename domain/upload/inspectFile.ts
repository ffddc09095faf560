import { MAX_FILE_BYTES } from '../limits';
import type { Resolution } from '../resolution';
import type { ByteSource } from './byteSource';
import { detectFileType, SIGNATURE_BYTES } from './fileType';
import { readMp4Header } from './mp4Header';
import { UploadRefusedError } from './refusal';

export type PhotoType = 'jpeg' | 'png' | 'heic';

export interface InspectedVideo extends Resolution {
  type: 'mp4';
  durationSec: number | null;
}

/** Describes a picked file, or throws `UploadRefusedError` unless a device with `videoCodecs` can play it. */
export async function inspectFile(
  source: ByteSource,
  videoCodecs: string[],
): Promise<{ type: PhotoType } | InspectedVideo> {
  const { size } = source;
  if (size === 0) throw new UploadRefusedError({ reason: 'empty' }, 'file size is 0');
  if (size > MAX_FILE_BYTES) {
    throw new UploadRefusedError({ reason: 'tooLarge', bytes: size }, `file size ${size} exceeds ${MAX_FILE_BYTES}`);
  }

  const type = detectFileType(await source.readBytes(0, SIGNATURE_BYTES));
  if (type === 'unknown') throw new UploadRefusedError({ reason: 'unsupportedType' }, 'file signature is unknown');
  if (type === 'quickTime') throw new UploadRefusedError({ reason: 'quickTime' }, 'container is QuickTime');
  if (type !== 'mp4') return { type };

  const { codec, ...video } = await readMp4Header(source);
  if (!videoCodecs.includes(codec)) {
    throw new UploadRefusedError({ reason: 'unsupportedCodec', codec }, `codec ${codec} is not in [${videoCodecs}]`);
  }
  return { type, ...video };
}
