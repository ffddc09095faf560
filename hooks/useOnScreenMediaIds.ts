import { useStore } from 'zustand';
import { useWorkspace } from '@/context/WorkspaceContext';
import { listOnScreenMediaIds } from '@/domain/mediaUsage';
import { useStatus } from './useStatus';

/** The media that the screen shows now, alone or inside a program. Empty while the screen is off. */
export function useOnScreenMediaIds(): string[] {
  const source = useStatus((status) => status.playback.source);
  const isPowerOn = useStatus((status) => status.power.on);
  const program = useStore(useWorkspace().programs, (state) =>
    'programId' in source ? state.programsById.get(source.programId) : undefined,
  );
  return isPowerOn ? listOnScreenMediaIds(source, program?.deviceContent ?? program) : [];
}
