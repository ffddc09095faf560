import { rmSync, truncateSync, writeFileSync } from 'node:fs';
import isEqual from 'fast-deep-equal';
import type { MediaItem, UploadMetadata } from '@/domain/media';
import { MS_PER_MINUTE } from '@/domain/timeUnits';
import type { Clock } from './clock';
import { findMedia } from './lookup';
import type { MediaLibrary } from './mediaLibrary';
import { ReplyError } from './replyError';
import type { DeviceState } from './state';

const IDLE_TIMEOUT_MS = 60 * MS_PER_MINUTE;

interface Upload {
  metadata: UploadMetadata;
  /** Acknowledged bytes. The file may be longer after a broken chunk; the next chunk overwrites the excess. */
  offset: number;
  lastActivityMs: number;
}

export interface Uploads {
  getFreeBytes: () => number;
  listUploadIds: () => string[];
  openUpload: (uploadId: string, metadata: UploadMetadata) => { offset: number; isComplete: boolean };
  /** Throws unless the upload exists and continues at `offset`. */
  getUploadAt: (uploadId: string, offset: number) => Upload;
  acknowledgeChunk: (uploadId: string, offset: number, byteCount: number) => number;
  completeUpload: (uploadId: string, thumbnail: Uint8Array) => MediaItem;
  deleteUpload: (uploadId: string) => void;
}

export function createUploads(state: DeviceState, clock: Clock, library: MediaLibrary, storageBytes: number): Uploads {
  const uploadsById = new Map<string, Upload>();

  const deleteUpload = (uploadId: string): void => {
    if (uploadsById.delete(uploadId)) rmSync(library.getFilePath(uploadId, 'file'), { force: true });
  };

  const getLiveUploads = (): Map<string, Upload> => {
    uploadsById.forEach(({ lastActivityMs }, uploadId) => {
      if (clock.getUptimeMs() - lastActivityMs >= IDLE_TIMEOUT_MS) deleteUpload(uploadId);
    });
    return uploadsById;
  };

  const getFreeBytes = (): number => {
    const storedBytes = state.media.reduce((sum, { item }) => sum + item.bytes, 0);
    const reservedBytes = [...getLiveUploads().values()].reduce((sum, { metadata }) => sum + metadata.bytes, 0);
    return Math.max(0, storageBytes - state.fillerBytes - storedBytes - reservedBytes);
  };

  const getUpload = (uploadId: string): Upload => {
    const upload = getLiveUploads().get(uploadId);
    if (!upload) throw new ReplyError('notFound', `upload ${uploadId} does not exist`);
    upload.lastActivityMs = clock.getUptimeMs();
    return upload;
  };

  const getUploadAt = (uploadId: string, offset: number): Upload => {
    const upload = getUpload(uploadId);
    if (offset !== upload.offset) throw new ReplyError('offsetMismatch', `offset ${offset} is not ${upload.offset}`);
    return upload;
  };

  const reserveStorage = (uploadId: string, metadata: UploadMetadata): void => {
    const freeBytes = getFreeBytes();
    if (metadata.bytes > freeBytes) {
      throw new ReplyError('storageFull', `bytes ${metadata.bytes} exceeds freeBytes ${freeBytes}`);
    }
    writeFileSync(library.getFilePath(uploadId, 'file'), '');
    uploadsById.set(uploadId, { metadata, offset: 0, lastActivityMs: clock.getUptimeMs() });
  };

  return {
    getFreeBytes,
    getUploadAt,
    deleteUpload,
    listUploadIds: () => [...getLiveUploads().keys()],
    openUpload: (uploadId, metadata) => {
      const media = findMedia(state, uploadId);
      if (media) return { offset: media.item.bytes, isComplete: true };
      if (!getLiveUploads().has(uploadId)) reserveStorage(uploadId, metadata);
      const upload = getUpload(uploadId);
      if (!isEqual(upload.metadata, metadata)) {
        throw new ReplyError('invalidRequest', `upload ${uploadId} is open with other metadata`);
      }
      return { offset: upload.offset, isComplete: false };
    },
    acknowledgeChunk: (uploadId, offset, byteCount) => {
      const upload = getUploadAt(uploadId, offset);
      const endOffset = offset + byteCount;
      if (endOffset > upload.metadata.bytes) {
        throw new ReplyError('invalidRequest', `offset ${endOffset} exceeds upload size ${upload.metadata.bytes}`);
      }
      upload.offset = endOffset;
      return endOffset;
    },
    completeUpload: (uploadId, thumbnail) => {
      const media = findMedia(state, uploadId);
      if (media) return media.item;
      const { metadata } = getUploadAt(uploadId, getUpload(uploadId).metadata.bytes);
      truncateSync(library.getFilePath(uploadId, 'file'), metadata.bytes);
      writeFileSync(library.getFilePath(uploadId, 'thumbnail'), thumbnail);
      uploadsById.delete(uploadId);
      return library.addMedia(uploadId, metadata);
    },
  };
}
