import type { Resolution } from '@/domain/resolution';
import { getPhotoUploadSize } from '@/domain/upload/imageSize';
import { inspectFile, type InspectedVideo, type PhotoType } from '@/domain/upload/inspectFile';
import { UploadRefusedError } from '@/domain/upload/refusal';
import type { PreparedFile } from '@/domain/upload/upload';
import type { PickedFile, UploadServices } from '@/services/uploadServices';
import { openFile } from './localFiles';
import { encodeThumbnail } from './thumbnail';

const PHOTO_QUALITY = 0.85;
/** Many videos fade in, so the first frame is black. */
const THUMBNAIL_TIME_SEC = 1;
const HEIC_EXTENSION = /\.hei[cf]$/i;

interface TargetDevice {
  output: Resolution;
  videoCodecs: string[];
}

/** Always re-encodes, which applies the EXIF orientation and drops the location with all other metadata. */
async function preparePhoto(
  { decodePhoto, files }: UploadServices,
  picked: PickedFile,
  type: PhotoType,
  output: Resolution,
): Promise<PreparedFile> {
  const photo = await decodePhoto(picked.uri).catch((cause: unknown) => {
    const reason = type === 'heic' ? 'undecodableHeic' : 'undecodableImage';
    throw new UploadRefusedError({ reason }, `${type} file ${picked.uri} cannot be decoded`, { cause });
  });
  try {
    const format = type === 'png' ? 'png' : 'jpeg';
    const size = getPhotoUploadSize(photo, output);
    const [uri, thumbnailUri] = await Promise.all([
      photo.encode({ size, format, quality: PHOTO_QUALITY }),
      encodeThumbnail(photo),
    ]);
    const name = picked.name.replace(HEIC_EXTENSION, '.jpg');
    const bytes = await files.getSize(uri);
    return { uri, thumbnailUri, metadata: { name, mimeType: `image/${format}`, bytes, ...size, durationSec: null } };
  } finally {
    photo.release();
  }
}

async function createVideoThumbnail(
  { decodeVideoFrame }: UploadServices,
  uri: string,
  { durationSec }: InspectedVideo,
): Promise<string> {
  const frame = await decodeVideoFrame(uri, Math.min(THUMBNAIL_TIME_SEC, (durationSec ?? 0) / 2));
  return encodeThumbnail(frame).finally(frame.release);
}

/** Checks a picked file against the device, and produces the file and the thumbnail to send. */
export async function prepareFile(
  services: UploadServices,
  picked: PickedFile,
  { output, videoCodecs }: TargetDevice,
): Promise<PreparedFile> {
  const source = await openFile(services.files, picked.uri);
  const inspected = await inspectFile(source, videoCodecs);
  if (inspected.type !== 'mp4') return preparePhoto(services, picked, inspected.type, output);

  const { width, height, durationSec } = inspected;
  return {
    uri: picked.uri,
    // The device may decode a codec that the phone does not.
    thumbnailUri: await createVideoThumbnail(services, picked.uri, inspected).catch(() => null),
    metadata: { name: picked.name, mimeType: 'video/mp4', bytes: source.size, width, height, durationSec },
  };
}
