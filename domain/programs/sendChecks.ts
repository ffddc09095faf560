import { listProgramMediaIds, type ProgramContent } from '../program';

/** Why a device would refuse a program. */
export type SendProblem =
  { kind: 'missingMedia'; mediaIds: string[] } | { kind: 'tooManyVideoLayers'; maxVideoLayers: number };

type ProgramLayers = Pick<ProgramContent, 'layers'>;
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
  const videoLayerCount = program.layers.filter(({ type }) => type === 'video').length;
  return videoLayerCount > maxVideoLayers ? { kind: 'tooManyVideoLayers', maxVideoLayers } : null;
}
