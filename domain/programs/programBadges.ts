import type { Resolution } from '../resolution';
import type { StoredProgram } from './programRecord';
import { hasCanvasSize } from './rescale';
import { listMissingMediaIds } from './sendChecks';

export type ProgramBadge =
  'onScreen' | 'conflict' | 'local' | 'dirty' | 'synced' | 'otherSize' | 'missingMedia' | 'draft';

export interface DeviceFacts {
  onScreenId: string | null;
  /** `null` while the device's media is unknown. */
  mediaById: ReadonlyMap<string, unknown> | null;
}

interface BadgeFacts extends DeviceFacts {
  resolution: Resolution | undefined;
  hasDraft: boolean;
}

/** What a list says about a program, most important first. "On screen" implies that the device has it. */
export function listProgramBadges(program: StoredProgram, facts: BadgeFacts): ProgramBadge[] {
  const { onScreenId, mediaById, resolution, hasDraft } = facts;
  const { id, syncState, hasUnsentEdits, hasConflict } = program;
  const conditions: Record<ProgramBadge, boolean> = {
    onScreen: id === onScreenId,
    conflict: hasConflict,
    local: syncState === 'local',
    dirty: syncState === 'dirty' && hasUnsentEdits && !hasConflict,
    synced: syncState === 'synced' && id !== onScreenId,
    otherSize: resolution !== undefined && !hasCanvasSize(program, resolution),
    missingMedia: mediaById !== null && listMissingMediaIds(program, mediaById).length > 0,
    draft: hasDraft,
  };
  return (Object.keys(conditions) as ProgramBadge[]).filter((badge) => conditions[badge]);
}
