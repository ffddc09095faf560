import isEqual from 'fast-deep-equal';
import type { ProgramContent } from '@/domain/program';
import { rescaleProgram } from '@/domain/programs/rescale';
import type { Resolution } from '@/domain/resolution';
import type { ProgramsStore } from './programsStore';

/** Both steps change only the phone's copies, and are safe to repeat after a failure. */
interface RescaleBatch {
  apply: () => Promise<void>;
  /** Restores the exact earlier content, except in a program that was edited since. */
  undo: () => Promise<void>;
}

export function createRescaleBatch(store: ProgramsStore, programIds: string[], resolution: Resolution): RescaleBatch {
  const { transformProgram } = store.getState();
  const originals = new Map<string, ProgramContent>();

  return {
    apply: async () => {
      for (const programId of programIds) {
        await transformProgram(programId, (content) => {
          const rescaledContent = rescaleProgram(content, resolution);
          if (rescaledContent !== content) originals.set(programId, content);
          return rescaledContent;
        });
      }
    },
    undo: async () => {
      for (const original of originals.values()) {
        await transformProgram(original.id, (content) =>
          isEqual(content, rescaleProgram(original, resolution)) ? original : content,
        );
      }
    },
  };
}
