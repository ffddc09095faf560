import { rmSync } from 'node:fs';
import path from 'node:path';
import type { MediaVariant } from '@/api/deviceClient';
import type { MediaItem, UploadMetadata } from '@/domain/media';
import { listProgramMediaIds } from '@/domain/program';
import { findMedia } from './lookup';
import { removeOnDemandMedia } from './onDemand';
import { ReplyError } from './replyError';
import type { DeviceState } from './state';

export interface MediaLibrary {
  getFilePath: (mediaId: string, variant: MediaVariant) => string;
  /** Lists an item whose file and thumbnail are already at their paths. The newest item is first. */
  addMedia: (mediaId: string, metadata: UploadMetadata) => MediaItem;
  deleteMedia: (mediaId: string) => void;
}

export function createMediaLibrary(state: DeviceState, deviceId: string, mediaDirectory: string): MediaLibrary {
  const getFilePath = (mediaId: string, variant: MediaVariant): string =>
    path.join(mediaDirectory, `${encodeURIComponent(mediaId)}.${variant}`);

  return {
    getFilePath,
    addMedia: (id, { mimeType, ...fields }) => {
      const item: MediaItem = { id, deviceId, kind: mimeType === 'video/mp4' ? 'video' : 'image', ...fields };
      state.media.unshift({ item, mimeType });
      state.revisions.media += 1;
      return item;
    },
    deleteMedia: (mediaId) => {
      if (!findMedia(state, mediaId)) return;
      const dependent = state.programs.find(({ program }) => listProgramMediaIds(program).includes(mediaId));
      if (dependent) throw new ReplyError('mediaInUse', `media ${mediaId} is used by program ${dependent.program.id}`);
      removeOnDemandMedia(state, mediaId);
      state.media = state.media.filter(({ item }) => item.id !== mediaId);
      state.revisions.media += 1;
      rmSync(getFilePath(mediaId, 'file'));
      rmSync(getFilePath(mediaId, 'thumbnail'));
    },
  };
}
