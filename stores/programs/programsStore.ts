import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import type { Connection } from '../session/connection';

export interface ProgramsState {
  attach: (connection: Connection) => void;
}

export type ProgramsStore = StoreApi<ProgramsState>;

export function createProgramsStore(_options: { services: Services; deviceId: string | null }): ProgramsStore {
  return createStore<ProgramsState>(() => ({ attach: () => undefined }));
}
