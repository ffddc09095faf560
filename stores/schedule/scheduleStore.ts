import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import type { Connection } from '../session/connection';
import type { ProgramsStore } from '../programs/programsStore';
export interface ScheduleState {
  attach: (connection: Connection) => void;
}

export type ScheduleStore = StoreApi<ScheduleState>;

export function createScheduleStore(_options: {
  services: Services;
  deviceId: string | null;
  programs: ProgramsStore;
}): ScheduleStore {
  return createStore<ScheduleState>(() => ({ attach: () => undefined }));
}
