import { countVideoLayers, listProgramMediaIds, type ProgramLayers } from '../program';

/** Why a device would refuse a program. */
export type SendProblem =
  { kind: 'missingMedia'; mediaIds: string[] } | { kind: 'tooManyVideoLayers'; maxVideoLayers: number };

type MediaIndex = ReadonlyMap<string, unknown>;

export function listMissingMediaIds(program: ProgramLayers, mediaById: MediaIndex): string[] {
  return listProgramMediaIds(program).filter((mediaId) => !mediaById.has(mediaId));
}

export function findSendProblem(
  program: ProgramLayers,
  mediaById: MediaIndex,
  maxVideoLayers: number,
): SendProblem | null {
  const mediaIds = listMissingMediaIds(program, mediaById);
  if (mediaIds.length > 0) return { kind: 'missingMedia', mediaIds };
  return countVideoLayers(program) > maxVideoLayers ? { kind: 'tooManyVideoLayers', maxVideoLayers } : null;
}
