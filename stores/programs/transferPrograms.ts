import { listProgramMediaIds } from '@/domain/program';
import { getUniqueName } from '@/domain/programs/programName';
import { rescaleProgram } from '@/domain/programs/rescale';
import type { Resolution } from '@/domain/resolution';
import type { Workspace } from '../workspace';

interface Transfer {
  source: Workspace;
  target: Workspace;
  programId: string;
  /** The output resolution of the target's device. */
  resolution: Resolution;
}

/** Stores a rescaled copy as `copyId` in the target, with the names of its media. Resolves to the copy's name. */
export async function copyProgram(
  { source, target, programId, resolution }: Transfer,
  copyId: string,
): Promise<string> {
  await target.programs.getState().load();
  const { programsById, deviceSummary } = source.programs.getState();
  const { programs, saveProgram, rememberMediaNames } = target.programs.getState();
  const program = programsById.get(programId);
  if (!program) throw new RangeError(`program ${programId} does not exist for device ${source.deviceId}`);

  const otherPrograms = programs.filter(({ id }) => id !== copyId);
  const name = getUniqueName(program.name, otherPrograms);
  await saveProgram({ ...rescaleProgram(program, resolution), id: copyId, name });
  const mediaIds = listProgramMediaIds(program);
  const mediaNames = Object.entries(deviceSummary?.mediaNames ?? {});
  rememberMediaNames(Object.fromEntries(mediaNames.filter(([mediaId]) => mediaIds.includes(mediaId))));
  return name;
}

/**
 * Gives a program made without a device, and its draft, to the target. The program keeps its id and is removed from
 * the source last, so repeating an interrupted move neither loses nor duplicates it.
 */
export async function moveProgram(transfer: Transfer): Promise<void> {
  const { source, target, programId, resolution } = transfer;
  await target.programs.getState().load();
  const program = source.programs.getState().programsById.get(programId);
  if (!program) return;

  const movedProgram = target.programs.getState().programsById.get(programId);
  if (!movedProgram || movedProgram.updatedAt < program.updatedAt) await copyProgram(transfer, programId);

  const draft = source.drafts.getState().draftsById.get(programId);
  if (draft) {
    const [base, design] = [rescaleProgram(draft.base, resolution), rescaleProgram(draft.design, resolution)];
    await target.drafts.getState().commitDraft(programId, { ...draft, base, design });
  }
  await source.programs.getState().deleteProgram(programId);
}
