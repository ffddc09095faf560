import { useOptionalConnection } from '@/context/ConnectionContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useAction } from '../useAction';

/** Reads the programs again: from the connected device, or offline from the phone. */
export function useReloadPrograms(): { reload: () => Promise<void>; isReloading: boolean } {
  const { programs } = useWorkspace();
  const isConnected = useOptionalConnection() !== null;
  const { run, isBusy } = useAction();
  const { load, reload } = programs.getState();
  return { reload: () => run(isConnected ? reload : load), isReloading: isBusy };
}
