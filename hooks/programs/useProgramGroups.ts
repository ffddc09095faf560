import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAppStores } from '@/context/AppStoresContext';
import { useServices } from '@/context/ServicesContext';
import type { ProgramsState } from '@/stores/programs/programsState';
import { listDeviceIdsWithPrograms } from '@/storage/programStorage';

/** The programs that the phone keeps for one device, or for none. */
export interface ProgramGroup extends Pick<ProgramsState, 'programs' | 'skippedRecords' | 'deviceSummary'> {
  deviceId: string | null;
}

interface ProgramGroups {
  /** `null` until storage has been read. */
  groups: ProgramGroup[] | null;
  loadError: unknown;
  retry: () => void;
}

/** Follows every group on the phone: programs without a device, those of recent devices, then of forgotten ones. */
export function useProgramGroups(): ProgramGroups {
  const { storage } = useServices();
  const { getWorkspace, connect } = useAppStores();
  const { devices } = useStore(connect.recentDevices);
  const [groups, setGroups] = useState<ProgramGroup[] | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    if (loadError !== null) return;
    const controller = new AbortController();

    async function followGroups(): Promise<void> {
      const deviceIds = new Set([null, ...devices.map(({ id }) => id), ...(await listDeviceIdsWithPrograms(storage))]);
      const workspaces = [...deviceIds].map(getWorkspace);
      await Promise.all(workspaces.map(({ programs }) => programs.getState().load()));
      if (controller.signal.aborted) return;

      const publishGroups = (): void =>
        setGroups(workspaces.map(({ deviceId, programs }) => ({ ...programs.getState(), deviceId })));
      workspaces.forEach(({ programs }) =>
        controller.signal.addEventListener('abort', programs.subscribe(publishGroups)),
      );
      publishGroups();
    }

    followGroups().catch(setLoadError);
    return () => controller.abort();
  }, [storage, getWorkspace, devices, loadError]);

  return { groups, loadError, retry: () => setLoadError(null) };
}
