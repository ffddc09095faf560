import isEqual from 'fast-deep-equal';
import { MAX_PROGRAM_COUNT } from '@/domain/limits';
import { programContentSchema, type ProgramContent } from '@/domain/program';
import { getUniqueName } from '@/domain/programs/programName';
import { createRecord, type ProgramRecord } from '@/domain/programs/programRecord';
import { applyConflictChoice, applyEdit, type ConflictChoice } from '@/domain/programs/syncRules';
import type { RecordTable } from './recordTable';

export type ContentTransform = (content: ProgramContent) => ProgramContent;
type ProgramInput = Omit<ProgramContent, 'updatedAt'>;

/** Changes to the phone's copies. Each resolves once it is stored, and none sends anything. */
export interface ProgramEdits {
  /** Creates or replaces a program and sets its `updatedAt`. */
  saveProgram: (program: ProgramInput) => Promise<void>;
  renameProgram: (programId: string, name: string) => Promise<void>;
  /** Applies `transform` to the latest content, and leaves `updatedAt` to it. */
  transformProgram: (programId: string, transform: ContentTransform) => Promise<void>;
  /** Resolves to the id of the new program that holds the phone's version after `both`, and otherwise to `null`. */
  resolveConflict: (programId: string, choice: ConflictChoice) => Promise<string | null>;
}

/** Parsing drops the fields that are not content, and trims the name as the device does. */
function toContent(program: ProgramInput, previous?: ProgramContent): ProgramContent {
  const content = programContentSchema.parse({ ...program, updatedAt: new Date().toISOString() });
  return previous && isEqual({ ...content, updatedAt: previous.updatedAt }, previous) ? previous : content;
}

export function createProgramEdits(table: RecordTable, createId: () => string): ProgramEdits {
  const transformProgram: ProgramEdits['transformProgram'] = (programId, transform) =>
    table.update(programId, (record) => applyEdit(record, programContentSchema.parse(transform(record.content))));

  /** Reuses the copy of an earlier attempt that failed after its first write. */
  async function storeConflictCopy({ content, deviceContent }: ProgramRecord): Promise<string> {
    const otherPrograms = [...table.records.values()]
      .map((record) => record.content)
      .filter(({ id }) => id !== content.id);
    const existingCopy = otherPrograms.find((other) =>
      isEqual({ ...other, id: content.id, name: content.name }, content),
    );
    const name = getUniqueName(content.name, [...otherPrograms, deviceContent ?? content]);
    const copy = existingCopy ?? { ...content, id: createId(), name };
    await table.upsert(copy.id, (record) => record ?? createRecord(copy));
    return copy.id;
  }

  return {
    saveProgram: (program) =>
      table.upsert(program.id, (record) => {
        if (record) return applyEdit(record, toContent(program, record.content));
        if (table.records.size >= MAX_PROGRAM_COUNT) {
          throw new RangeError(`program count ${table.records.size} is at the limit ${MAX_PROGRAM_COUNT}`);
        }
        return createRecord(toContent(program));
      }),

    renameProgram: (programId, name) =>
      transformProgram(programId, (content) => toContent({ ...content, name }, content)),

    transformProgram,

    resolveConflict: async (programId, choice) => {
      await table.load();
      const record = table.records.get(programId);
      if (!record?.hasConflict) return null;
      const copyId = choice === 'both' ? await storeConflictCopy(record) : null;
      // The choice does not cover an edit that was saved after it.
      await table.update(programId, (latest) =>
        latest.content === record.content ? applyConflictChoice(latest, choice) : latest,
      );
      return copyId;
    },
  };
}
