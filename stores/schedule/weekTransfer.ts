import type { DeviceClient } from '@/api/deviceClient';
import { hasReplyCode } from '@/api/errors';
import { createKeyedQueue } from '@/domain/keyedQueue';
import { getWeekChange, isSameWeek, listSlotProgramIds, type WeekChange } from '@/domain/schedule/weekEdits';
import { adoptDeviceWeek, hasWeekConflict, reconcileWeek, type DeviceWeek } from '@/domain/schedule/weekSync';
import type { ScheduleSlot } from '@/domain/slot';
import type { Connection } from '../session/connection';
import type { LocalWeek } from './localWeek';
import { readDeviceWeek } from './readDeviceWeek';

const MAX_SEND_ATTEMPT_COUNT = 3;

export type SendResult =
  | { kind: 'sent' }
  /** Another phone changed the device's week. Pass `deviceSlots` to the next send to replace it. */
  | { kind: 'conflict'; deviceSlots: ScheduleSlot[] }
  | { kind: 'unsentPrograms'; programIds: string[] };

interface WeekTransfer {
  reloadWeek: (connection: Connection) => Promise<void>;
  sendWeek: (connection: Connection, replacedSlots: ScheduleSlot[] | undefined) => Promise<SendResult>;
  discardEdits: (connection: Connection) => Promise<WeekChange>;
}

/** Moves the week between phone and device. Transfers never overlap, so an old read cannot land after a send. */
export function createWeekTransfer(localWeek: LocalWeek, isProgramDirty: (programId: string) => boolean): WeekTransfer {
  const runExclusive = createKeyedQueue();

  async function loadDeviceWeek({ status }: Connection, client: DeviceClient): Promise<DeviceWeek> {
    const deviceWeek = await readDeviceWeek(client, status.getState().status.storage.storageId);
    await localWeek.mirrorRecord((record) => reconcileWeek(record, deviceWeek), deviceWeek);
    return deviceWeek;
  }

  async function attemptSend(connection: Connection, replacedSlots: ScheduleSlot[] | undefined): Promise<SendResult> {
    const deviceWeek = await loadDeviceWeek(connection, connection.client);
    const { record } = localWeek.state.getState();
    const { slots } = record;

    const isReplaceConfirmed = replacedSlots !== undefined && isSameWeek(replacedSlots, deviceWeek.slots);
    if (hasWeekConflict(record, deviceWeek) && !isReplaceConfirmed) {
      return { kind: 'conflict', deviceSlots: deviceWeek.slots };
    }
    // A restore leaves a program dirty until its media is uploaded again, and the week does not wait for that.
    const programIds = listSlotProgramIds(slots).filter(
      (id) => !deviceWeek.programIds.has(id) || (isProgramDirty(id) && !record.isRestorePending),
    );
    if (programIds.length > 0) return { kind: 'unsentPrograms', programIds };

    await localWeek.commitRecord((latest) => ({ ...latest, baseSlots: deviceWeek.slots, sentSlots: slots }));
    const { revision } = await connection.client.saveSchedule(slots, deviceWeek.revision);
    // `latest.slots` keeps any edit made while the request was in flight.
    await localWeek.mirrorRecord(
      (latest) => ({ ...latest, baseSlots: slots, sentSlots: null, isRestorePending: false }),
      { ...deviceWeek, slots, revision },
    );
    return { kind: 'sent' };
  }

  return {
    reloadWeek: (connection) =>
      runExclusive('transfer', async () => {
        await loadDeviceWeek(connection, connection.backgroundClient);
      }),

    sendWeek: (connection, replacedSlots) =>
      runExclusive('transfer', async () => {
        for (let attemptCount = 1; ; attemptCount += 1) {
          try {
            return await attemptSend(connection, replacedSlots);
          } catch (error) {
            // Either code means that the device changed between the read and the write; the next read tells how.
            const isStale = hasReplyCode(error, 'revisionConflict') || hasReplyCode(error, 'notFound');
            if (!isStale || attemptCount === MAX_SEND_ATTEMPT_COUNT) throw error;
          }
        }
      }),

    discardEdits: (connection) =>
      runExclusive('transfer', async () => {
        const deviceWeek = await loadDeviceWeek(connection, connection.client);
        const { before, after } = await localWeek.commitRecord(() => adoptDeviceWeek(deviceWeek));
        return getWeekChange(before.slots, after.slots);
      }),
  };
}
