import { useStore } from 'zustand';
import { useConnection } from '@/context/ConnectionContext';
import type { DeviceStatus } from '@/domain/deviceStatus';

/** Selects from the connected device's status. Unchanged members keep their identity between polls. */
export function useStatus<Selected>(select: (status: DeviceStatus) => Selected): Selected {
  return useStore(useConnection().status, (state) => select(state.status));
}
