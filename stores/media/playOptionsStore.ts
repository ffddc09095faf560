import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import type { Connection } from '../session/connection';

export interface PlayOptionsState {
  attach: (connection: Connection) => void;
}

export type PlayOptionsStore = StoreApi<PlayOptionsState>;

export function createPlayOptionsStore(_options: { services: Services; deviceId: string | null }): PlayOptionsStore {
  return createStore<PlayOptionsState>(() => ({ attach: () => undefined }));
}
