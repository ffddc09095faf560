import type { ProgramContent } from '@/domain/program';
import { usePrograms } from '../programs/usePrograms';
import { useStatus } from './useStatus';

/** The stored program that the device plays, as the device has it: without the phone's unsent edits. */
export function useOnScreenProgram(): ProgramContent | undefined {
  const programId = useStatus(({ playback: { source } }) => ('programId' in source ? source.programId : null));
  const program = usePrograms(({ programsById }) => (programId === null ? undefined : programsById.get(programId)));
  return program?.deviceContent ?? program;
}
