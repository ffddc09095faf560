import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DeviceClient } from '@/api/deviceClient';
import { toWallClockMs } from '@/domain/deviceClock';
import type { DeviceStatus } from '@/domain/deviceStatus';
import type { DeviceLink } from './deviceLink';

type StatusPatch = (status: DeviceStatus) => DeviceStatus;

export interface StatusState {
  /** The last confirmed status, with the optimistic patches of pending commands applied. */
  status: DeviceStatus;
  /** Phone time at which `status.clock` was read. */
  receivedAtMs: number;
  /** Sends a command and stores the status in its reply. `patch` shows at once and rolls back on failure. */
  sendCommand: <Reply extends DeviceStatus>(
    command: (client: DeviceClient) => Promise<Reply>,
    patch?: StatusPatch,
  ) => Promise<Reply>;
  refresh: () => Promise<void>;
  /** The device's current wall-clock time, as defined by `toWallClockMs`. */
  getWallClockMs: () => number;
}

export type StatusStore = StoreApi<StatusState>;

/** Reuses each unchanged member of `previous`, so that a poll re-renders only what changed. */
function reuseEqualMembers<Value extends object>(previous: Value, next: Value): Value {
  const merged = { ...next };
  for (const key of Object.keys(next) as (keyof Value)[]) {
    if (isEqual(previous[key], next[key])) merged[key] = previous[key];
  }
  return merged;
}

export function createStatusStore({ client, backgroundClient }: DeviceLink, initialStatus: DeviceStatus): StatusStore {
  let confirmedStatus = initialStatus;
  let lastSequence = 0;
  let confirmedSequence = 0;
  const pendingPatches = new Map<number, StatusPatch>();

  return createStore<StatusState>((set, get) => {
    function publishStatus(receivedAtMs = get().receivedAtMs): void {
      const previous = get().status;
      const next = [...pendingPatches.values()].reduce((status, patch) => patch(status), confirmedStatus);
      const playback = reuseEqualMembers(previous.playback, next.playback);
      set({ status: reuseEqualMembers(previous, { ...next, playback }), receivedAtMs });
    }

    function confirmStatus(status: DeviceStatus, sequence: number): void {
      if (sequence < confirmedSequence) return publishStatus();
      confirmedStatus = status;
      confirmedSequence = sequence;
      publishStatus(Date.now());
    }

    return {
      status: initialStatus,
      receivedAtMs: Date.now(),

      sendCommand: async (command, patch = (status) => status) => {
        const sequence = ++lastSequence;
        pendingPatches.set(sequence, patch);
        publishStatus();
        try {
          const reply = await command(client);
          pendingPatches.delete(sequence);
          confirmStatus(reply, sequence);
          return reply;
        } catch (error) {
          pendingPatches.delete(sequence);
          publishStatus();
          throw error;
        }
      },

      refresh: async () => {
        // A poll can overtake a pending command, so it never outranks that command's reply.
        const sequence = pendingPatches.size > 0 ? confirmedSequence : ++lastSequence;
        confirmStatus(await backgroundClient.getStatus(), sequence);
      },

      getWallClockMs: () => toWallClockMs(get().status.clock) + Date.now() - get().receivedAtMs,
    };
  });
}
