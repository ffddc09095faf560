import { createStore, type StoreApi } from 'zustand/vanilla';
import { createDeviceClient } from '@/api/deviceClient';
import { createHttpTransport } from '@/api/httpTransport';
import type { Device } from '@/domain/device';
import type { Services } from '@/services/services';
import { createConnection, type Connection } from './connection';
import type { LossReason } from './deviceLink';

export interface SessionState {
  state: 'disconnected' | 'connecting' | 'connected' | 'error';
  /** The device being connected, connected, or lost. */
  device: Device | null;
  lastError: LossReason | null;
  connection: Connection | null;
  /** Ends any current session and signs in. The caller has verified the identity of the device at this address. */
  signIn: (device: Device, password?: string) => Promise<void>;
  /** Ends the session, or cancels a sign-in in progress. */
  disconnect: () => void;
}

export type SessionStore = StoreApi<SessionState>;

const DISCONNECTED = { state: 'disconnected', device: null, lastError: null, connection: null } as const;

export function createSessionStore(services: Services): SessionStore {
  let controller = new AbortController();

  function revokeToken({ device, link }: Connection): void {
    const { token } = link.getState();
    const send = createHttpTransport({ http: services.http, address: device, getToken: () => token });
    // The phone forgets the token either way, and the device drops it at its next restart.
    createDeviceClient(send)
      .deleteSession()
      .catch(() => undefined);
  }

  return createStore<SessionState>((set, get) => ({
    ...DISCONNECTED,

    signIn: async (device, password) => {
      get().disconnect();
      controller = new AbortController();
      const { signal } = controller;
      set({ state: 'connecting', device });

      const onLost = (lastError: LossReason): void => {
        if (signal.aborted) return;
        controller.abort();
        set({ state: 'error', lastError, connection: null });
      };

      try {
        const client = createDeviceClient(createHttpTransport({ http: services.http, address: device, signal }));
        const { token, status } = await client.createSession(device.id, password);
        const connection = createConnection({
          services,
          device,
          token,
          password,
          initialStatus: status,
          signal,
          onLost,
        });
        set({ state: 'connected', connection });
      } catch (error) {
        if (!signal.aborted) set(DISCONNECTED);
        throw error;
      }
    },

    disconnect: () => {
      const { connection } = get();
      if (connection) revokeToken(connection);
      controller.abort();
      set(DISCONNECTED);
    },
  }));
}
