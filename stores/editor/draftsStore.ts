import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import type { Connection } from '../session/connection';
import type { ProgramsStore } from '../programs/programsStore';
export interface DraftsState {
  attach: (connection: Connection) => void;
}

export type DraftsStore = StoreApi<DraftsState>;

export function createDraftsStore(_options: {
  services: Services;
  deviceId: string | null;
  programs: ProgramsStore;
}): DraftsStore {
  return createStore<DraftsState>(() => ({ attach: () => undefined }));
}
