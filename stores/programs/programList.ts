import isEqual from 'fast-deep-equal';
import { toStoredProgram, type ProgramRecord, type StoredProgram } from '@/domain/programs/programRecord';
import type { Resolution } from '@/domain/resolution';
import type { ProgramList } from './programsState';
import type { RecordTable } from './recordTable';

function compareByEditTime(first: StoredProgram, second: StoredProgram): number {
  return Date.parse(second.updatedAt) - Date.parse(first.updatedAt) || first.id.localeCompare(second.id);
}

/** Returns a function that lists the records of `table`, and reuses the program of each unchanged record. */
export function createProgramLister(
  table: RecordTable,
  deviceId: string | null,
): (resolution: Resolution | null) => ProgramList {
  let cache = new WeakMap<ProgramRecord, StoredProgram>();
  let cachedResolution: Resolution | null = null;

  return (resolution) => {
    if (!isEqual(resolution, cachedResolution)) cache = new WeakMap();
    cachedResolution = resolution;

    const programs = [...table.records.values()].map((record) => {
      const program = cache.get(record) ?? toStoredProgram(record, deviceId, resolution);
      cache.set(record, program);
      return program;
    });
    return {
      programs: programs.sort(compareByEditTime),
      programsById: new Map(programs.map((program) => [program.id, program])),
      skippedRecords: new Map(table.skippedRecords),
    };
  };
}
