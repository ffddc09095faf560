import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import type { Connection } from '../session/connection';

export interface UploadsState {
  attach: (connection: Connection) => void;
}

export type UploadsStore = StoreApi<UploadsState>;

export function createUploadsStore(_options: { services: Services; deviceId: string | null }): UploadsStore {
  return createStore<UploadsState>(() => ({ attach: () => undefined }));
}
