import { createStore, type StoreApi } from 'zustand/vanilla';
import { RequestCancelledError } from '@/api/errors';
import {
  assertValidWeek,
  getWeekChange,
  InvalidWeekError,
  isSameWeek,
  removeProgramSlots,
  removeTarget,
  revertWeekChange,
  upsertSlots,
  type SlotTarget,
  type WeekChange,
} from '@/domain/schedule/weekEdits';
import { hasWeekConflict } from '@/domain/schedule/weekSync';
import type { Program } from '@/domain/program';
import type { ScheduleSlot } from '@/domain/slot';
import type { Services } from '@/services/services';
import { createWeekStorage } from '@/storage/weekStorage';
import type { ProgramsStore } from '../programs/programsStore';
import type { Connection } from '../session/connection';
import { watchRevision } from '../session/watchRevision';
import { createLocalWeek, type LocalWeekState } from './localWeek';
import { createWeekTransfer, type SendResult } from './weekTransfer';

interface WeekSummary {
  /** The phone's week, with its unsent edits. */
  slots: ScheduleSlot[];
  /** The week that the device runs, as last read. */
  deviceSlots: ScheduleSlot[];
  /** `false` until this phone has read the device's week once. */
  isLoaded: boolean;
  hasUnsentChanges: boolean;
  /** Another phone changed the device's week while this one has unsent changes. */
  hasConflict: boolean;
  /** The device lost the week in a factory reset. */
  isRestorePending: boolean;
  /** The stored week cannot be read: the device's week shows, and edits are refused. */
  isRecordUnreadable: boolean;
}

/** An edit is stored before it shows, and rejects with `InvalidWeekError` or `StorageWriteError`. */
export interface ScheduleState extends WeekSummary {
  loadError: unknown;
  /** Adds or updates `slots`, in place of `replacedTarget` if it is given. */
  saveSlots: (slots: ScheduleSlot[], replacedTarget?: SlotTarget) => Promise<WeekChange>;
  deleteSlot: (target: SlotTarget) => Promise<WeekChange>;
  deleteProgramSlots: (programIds: string[]) => Promise<WeekChange>;
  undoChange: (change: WeekChange) => Promise<WeekChange>;
  /** Replaces the phone's week with the device's. */
  discardChanges: () => Promise<WeekChange>;
  /** Sends the whole week. It replaces another phone's week only if that equals `replacedSlots`. */
  sendSchedule: (replacedSlots?: ScheduleSlot[]) => Promise<SendResult>;
  reload: () => Promise<void>;
  attach: (connection: Connection) => void;
}

export type ScheduleStore = StoreApi<ScheduleState>;

interface ScheduleStoreOptions {
  services: Services;
  deviceId: string | null;
  programs: ProgramsStore;
}

function summarizeWeek({ record, deviceWeek, isRecordUnreadable }: LocalWeekState): WeekSummary {
  const { slots, baseSlots, sentSlots, storageId, isRestorePending } = record;
  const hasConflict = deviceWeek !== null && hasWeekConflict(record, deviceWeek);
  return {
    slots,
    deviceSlots: deviceWeek?.slots ?? baseSlots,
    isLoaded: storageId !== null,
    hasUnsentChanges: hasConflict || !isSameWeek(slots, baseSlots) || !isSameWeek(slots, sentSlots ?? slots),
    hasConflict,
    isRestorePending: isRestorePending && slots.length > 0,
    isRecordUnreadable,
  };
}

export function createScheduleStore({ services, deviceId, programs }: ScheduleStoreOptions): ScheduleStore {
  const findProgram = (programId: string): Program | undefined => programs.getState().programsById.get(programId);
  const localWeek = createLocalWeek(createWeekStorage(services.storage, deviceId ?? ''));
  const transfer = createWeekTransfer(localWeek, (programId) => findProgram(programId)?.syncState === 'dirty');
  let attachedConnection: Connection | null = null;

  function getConnection(): Connection {
    if (attachedConnection && !attachedConnection.signal.aborted) return attachedConnection;
    throw new RequestCancelledError(`device ${deviceId} is not connected`);
  }

  async function editWeek(edit: (slots: ScheduleSlot[]) => ScheduleSlot[]): Promise<WeekChange> {
    await programs.getState().load();
    const { before, after } = await localWeek.commitRecord((record) => {
      const slots = edit(record.slots);
      assertValidWeek(slots);
      return { ...record, slots };
    });
    return getWeekChange(before.slots, after.slots);
  }

  function assertProgramsExist(slots: ScheduleSlot[]): void {
    const orphan = slots.find(({ programId }) => !findProgram(programId));
    if (!orphan) return;
    throw new InvalidWeekError('deletedProgram', `program ${orphan.programId} of slot ${orphan.id} does not exist`);
  }

  const store = createStore<ScheduleState>((set, get) => ({
    ...summarizeWeek(localWeek.state.getState()),
    loadError: null,

    saveSlots: (newSlots, replacedTarget) =>
      editWeek((slots) => {
        assertProgramsExist(newSlots);
        return upsertSlots(replacedTarget ? removeTarget(slots, replacedTarget) : slots, newSlots);
      }),
    deleteSlot: (target) => editWeek((slots) => removeTarget(slots, target)),
    deleteProgramSlots: (programIds) => editWeek((slots) => removeProgramSlots(slots, programIds)),
    undoChange: (change) =>
      editWeek((slots) => {
        assertProgramsExist(change.removed);
        return revertWeekChange(slots, change);
      }),

    discardChanges: async () => transfer.discardEdits(getConnection()),
    sendSchedule: async (replacedSlots) => transfer.sendWeek(getConnection(), replacedSlots),
    reload: async () => {
      try {
        await transfer.reloadWeek(getConnection());
        set({ loadError: null });
      } catch (loadError) {
        if (!(loadError instanceof RequestCancelledError)) set({ loadError });
        throw loadError;
      }
    },
    attach: (connection) => {
      attachedConnection = connection;
      set({ loadError: null });
      watchRevision(connection, 'schedule', get().reload);
    },
  }));

  localWeek.state.subscribe((state) => store.setState(summarizeWeek(state)));
  programs.getState().subscribeToDeletions((programId) => {
    void localWeek.mirrorRecord((record) => ({ ...record, slots: removeProgramSlots(record.slots, [programId]) }));
  });
  return store;
}
