import { getThumbnailSize } from '@/domain/upload/imageSize';
import type { DecodedImage, FileService } from '@/services/uploadServices';
import { openFile } from './localFiles';

const THUMBNAIL_QUALITY = 0.7;
/** A 16×16 dark grey JPEG. The protocol requires a thumbnail even when the phone cannot make one. */
const BLANK_THUMBNAIL_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAUEBAUEAwUFBAUGBgUGCA4JCAcHCBEMDQoOFBEVFBMRExMWGB8bFhceFxMTGyUcHiAhIyMjFRomKSYiKR8iIyL/wAALCAAQABABAREA/8QAFQABAQAAAAAAAAAAAAAAAAAAAAj/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/9oACAEBAAA/AJyAf//Z';

export function encodeThumbnail(image: DecodedImage): Promise<string> {
  return image.encode({ size: getThumbnailSize(image), format: 'jpeg', quality: THUMBNAIL_QUALITY });
}

export async function readThumbnail(files: FileService, uri: string | null): Promise<Uint8Array<ArrayBuffer>> {
  if (uri === null) return Uint8Array.from(atob(BLANK_THUMBNAIL_BASE64), (character) => character.charCodeAt(0));
  const source = await openFile(files, uri);
  return source.readBytes(0, source.size);
}
