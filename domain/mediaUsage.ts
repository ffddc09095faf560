import type { PlaybackSource } from './deviceStatus';
import type { Draft } from './editor/draft';
import type { MediaItem } from './media';
import { listProgramMediaIds, type ProgramContent } from './program';
import type { StoredProgram } from './programs/programRecord';

type ProgramLayers = Pick<ProgramContent, 'layers'>;

export interface DeletionPlan {
  deletableItems: MediaItem[];
  usedItems: MediaItem[];
  /** The programs that use `usedItems`. */
  programNames: string[];
}

/** Separates the `items` that a program uses: in the phone's version, in the device's version or in a draft. */
export function planMediaDeletion(
  items: MediaItem[],
  programs: Pick<StoredProgram, 'id' | 'name' | 'layers' | 'deviceContent'>[],
  draftsById: ReadonlyMap<string, Pick<Draft, 'name'> & { design: ProgramLayers }>,
): DeletionPlan {
  const candidateIds = new Set(items.map(({ id }) => id));
  const usedIds = new Set<string>();
  const namesByProgramId = new Map<string, string>();

  function recordUsage(programId: string, name: string, version: ProgramLayers | null): void {
    const matchedIds = version ? listProgramMediaIds(version).filter((id) => candidateIds.has(id)) : [];
    matchedIds.forEach((id) => usedIds.add(id));
    if (matchedIds.length > 0) namesByProgramId.set(programId, name);
  }

  draftsById.forEach(({ name, design }, programId) => recordUsage(programId, name, design));
  for (const program of programs) {
    recordUsage(program.id, program.name, program);
    recordUsage(program.id, program.name, program.deviceContent);
  }

  return {
    deletableItems: items.filter(({ id }) => !usedIds.has(id)),
    usedItems: items.filter(({ id }) => usedIds.has(id)),
    programNames: [...namesByProgramId.values()],
  };
}

/** The media that `source` draws now. `storedProgram` is the device's version of the program that it names. */
export function listOnScreenMediaIds(source: PlaybackSource, storedProgram: ProgramLayers | undefined): string[] {
  switch (source.kind) {
    case 'media':
      return source.request.mediaIds.slice(source.currentIndex, source.currentIndex + 1);
    case 'preview':
      return listProgramMediaIds(source.program);
    case 'program':
    case 'schedule':
      return storedProgram ? listProgramMediaIds(storedProgram) : [];
    case 'idle':
    case 'testPattern':
      return [];
  }
}
