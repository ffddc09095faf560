import type { MediaItem } from '@/domain/media';
import type { StoredProgram } from '@/domain/programs/programRecord';
import { listMissingMediaIds } from '@/domain/programs/sendChecks';
import { matchMediaByName, omitMedia, relinkMedia } from '@/domain/schedule/lostMedia';
import type { MediaStore } from '../media/mediaStore';
import type { ProgramsStore } from '../programs/programsStore';

export type MediaIndex = ReadonlyMap<string, MediaItem>;

/** Lists the programs that the device lost, and those that it has again without their media. */
export function listProgramsToRestore(programs: readonly StoredProgram[], mediaById: MediaIndex): StoredProgram[] {
  return programs.filter(
    (program) =>
      program.isRestorable ||
      (program.isOnDevice && program.hasUnsentEdits && listMissingMediaIds(program, mediaById).length > 0),
  );
}

export function listLostMediaIds(programs: readonly StoredProgram[], mediaById: MediaIndex): string[] {
  return [...new Set(programs.flatMap((program) => listMissingMediaIds(program, mediaById)))];
}

/**
 * Sends the programs that a factory reset removed, linked to any media that was uploaded again under its old name.
 * It is safe to repeat, and resolves to the ids of the programs that need the operator's decision.
 */
export async function restorePrograms(programs: ProgramsStore, media: MediaStore): Promise<string[]> {
  await programs.getState().reload();
  await media.getState().reload();
  const { items, itemsById } = media.getState();
  const { programs: allPrograms, deviceSummary, transformProgram, sendProgram } = programs.getState();
  const lostPrograms = listProgramsToRestore(allPrograms, itemsById);
  const lostMediaIds = listLostMediaIds(lostPrograms, itemsById);
  const matches = matchMediaByName(lostMediaIds, deviceSummary?.mediaNames ?? {}, items ?? []);

  const unsentIds: string[] = [];
  for (const { id } of lostPrograms) {
    await transformProgram(id, (content) => ({ ...content, layers: relinkMedia(content.layers, matches) }));
    // The device refuses a reference to missing media, so it gets the program without; the phone keeps the reference.
    const outcome = await sendProgram(id, (content) => ({
      ...content,
      layers: omitMedia(content.layers, listMissingMediaIds(content, itemsById)),
    }));
    if (outcome.kind !== 'sent') unsentIds.push(id);
  }
  return unsentIds;
}
