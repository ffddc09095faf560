import isEqual from 'fast-deep-equal';
import { isMediaLayer } from '@/domain/layer';
import { MAX_PROGRAM_COUNT } from '@/domain/limits';
import { countVideoLayers, type ProgramContent } from '@/domain/program';
import type { Firmware } from './firmware';
import { findProgram, getMedia, getProgram } from './lookup';
import { isOverrideActive, startOverride } from './onDemand';
import { ReplyError } from './replyError';

export function assertRevision(baseRevision: number | null, revision: number): void {
  if (baseRevision !== revision) {
    throw new ReplyError('revisionConflict', `baseRevision ${baseRevision} is not the stored revision ${revision}`);
  }
}

export function assertPlayable({ state, profile }: Firmware, { layers }: ProgramContent): void {
  for (const layer of layers.filter(isMediaLayer)) {
    const mismatchedId = layer.mediaIds.find((mediaId) => getMedia(state, mediaId).item.kind !== layer.type);
    if (mismatchedId) throw new ReplyError('unsupportedMedia', `media ${mismatchedId} is not of kind ${layer.type}`);
  }
  const videoLayerCount = countVideoLayers({ layers });
  if (videoLayerCount > profile.maxVideoLayers) {
    const message = `video layer count ${videoLayerCount} exceeds maxVideoLayers ${profile.maxVideoLayers}`;
    throw new ReplyError('invalidRequest', message);
  }
}

/** Stores `program` and returns its revision. */
export function saveProgram(firmware: Firmware, program: ProgramContent, baseRevision: number | null): number {
  const { state } = firmware;
  const stored = baseRevision === null ? findProgram(state, program.id) : getProgram(state, program.id);
  if (stored && isEqual(stored.program, program)) return stored.revision;
  if (stored) assertRevision(baseRevision, stored.revision);
  if (!stored && state.programs.length >= MAX_PROGRAM_COUNT) {
    throw new ReplyError('invalidRequest', `program count exceeds ${MAX_PROGRAM_COUNT}`);
  }
  assertPlayable(firmware, program);

  // A device-wide counter keeps a recreated program from reusing a revision that a phone remembers.
  state.revisions.programs += 1;
  const revision = state.revisions.programs;
  if (stored) Object.assign(stored, { program, revision });
  else state.programs.push({ program, revision });
  return revision;
}

function removeProgramSlots({ state, clock }: Firmware, programId: string): void {
  const remainingSlots = state.slots.filter((slot) => slot.programId !== programId);
  if (remainingSlots.length === state.slots.length) return;
  const wasOverrideActive = isOverrideActive(state, clock);
  state.slots = remainingSlots;
  state.revisions.schedule += 1;
  // The slot that was to end the override may be among those removed.
  if (wasOverrideActive) startOverride(state, clock);
}

export function deleteProgram(firmware: Firmware, programId: string, baseRevision: number): void {
  const { state } = firmware;
  const stored = findProgram(state, programId);
  if (!stored) return;
  assertRevision(baseRevision, stored.revision);
  removeProgramSlots(firmware, programId);
  if (state.onDemand?.kind === 'program' && state.onDemand.programId === programId) state.onDemand = null;
  state.programs = state.programs.filter((candidate) => candidate !== stored);
  state.revisions.programs += 1;
}
