import { useStore } from 'zustand';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ProgramsState } from '@/stores/programs/programsState';

/** Selects from the programs of the enclosing workspace. */
export function usePrograms<Selected>(select: (state: ProgramsState) => Selected): Selected {
  return useStore(useWorkspace().programs, select);
}
