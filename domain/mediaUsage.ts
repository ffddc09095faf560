import type { PlaybackSource } from './deviceStatus';
import type { MediaItem } from './media';
import { listProgramMediaIds, type ProgramLayers } from './program';
import type { StoredProgram } from './programs/programRecord';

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
  draftsById: ReadonlyMap<string, { design: ProgramLayers }>,
): DeletionPlan {
  const candidateIds = new Set(items.map(({ id }) => id));
  const usages = programs.flatMap((program) => {
    const versions = [program, program.deviceContent, draftsById.get(program.id)?.design];
    const mediaIds = versions.flatMap((version) => (version ? listProgramMediaIds(version) : []));
    return mediaIds.some((id) => candidateIds.has(id)) ? [{ name: program.name, mediaIds }] : [];
  });
  const usedIds = new Set(usages.flatMap(({ mediaIds }) => mediaIds));

  return {
    deletableItems: items.filter(({ id }) => !usedIds.has(id)),
    usedItems: items.filter(({ id }) => usedIds.has(id)),
    programNames: usages.map(({ name }) => name),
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
