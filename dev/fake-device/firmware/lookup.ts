import { ReplyError } from './replyError';
import type { DeviceState, StoredMedia, StoredProgram } from './state';

export function findMedia(state: DeviceState, mediaId: string): StoredMedia | undefined {
  return state.media.find(({ item }) => item.id === mediaId);
}

export function getMedia(state: DeviceState, mediaId: string): StoredMedia {
  const media = findMedia(state, mediaId);
  if (!media) throw new ReplyError('notFound', `media ${mediaId} does not exist`);
  return media;
}

export function findProgram(state: DeviceState, programId: string): StoredProgram | undefined {
  return state.programs.find(({ program }) => program.id === programId);
}

export function getProgram(state: DeviceState, programId: string): StoredProgram {
  const program = findProgram(state, programId);
  if (!program) throw new ReplyError('notFound', `program ${programId} does not exist`);
  return program;
}
