import type { FakeDevice } from '@/dev/fake-device/fakeDevice';
import type { Design } from '@/domain/editor/design';
import type { ProgramContent } from '@/domain/program';
import type { ScheduleSlot } from '@/domain/slot';
import type { Workspace } from '@/stores/workspace';

export const getText = ({ layers }: Design) => layers.find((layer) => layer.type === 'text')!.text;
export const getSlotValue = ({ id, programId }: ScheduleSlot) => `${id} plays ${programId}`;
export const listProgramValues = (program: ProgramContent) => [program.name, getText(program)];

export function listDeviceValues(device: FakeDevice) {
  return [...device.listPrograms().flatMap(listProgramValues), ...device.listSlots().map(getSlotValue)];
}

export function listPhoneValues({ programs, drafts, schedule }: Workspace) {
  return [
    ...programs.getState().programs.flatMap(listProgramValues),
    ...[...drafts.getState().draftsById.values()].map(({ design }) => getText(design)),
    ...schedule.getState().slots.map(getSlotValue),
  ];
}

/**
 * The work saved for one device, as unique values: program names, layer texts and slots. A value is required until
 * a user who sees it replaces or deletes it. The model knows nothing of revisions or sync states.
 */
export function createModel(deviceId: string) {
  /** The operator's values are required on the phone, and the other phone's on the device. */
  const requiredValues = new Map<string, 'phone' | 'device'>();
  const pendingReplacements = new Set<string[]>();
  const pendingRemovals = new Set<{ listValues: () => string[] }>();
  let valueCount = 0;

  const releaseValues = (values: string[]) => values.forEach((value) => requiredValues.delete(value));

  return {
    releaseValues,
    /** Programs that a user created or asked to have copied. Any other is a copy that the app made in a conflict. */
    originalProgramIds: new Set<string>(),
    /** Programs that a user tried to delete, with any outcome. */
    deletionTargetIds: new Set<string>(),
    /** Programs and slots whose deletion the app confirmed. */
    deletedIds: new Set<string>(),
    copyRequestCount: 0,
    /** The `updatedAt` of each edit by the other phone. */
    otherPhoneEditTimes: new Set<string>(),

    /** The device id in each value exposes a value that reaches the wrong device. */
    createValue: (kind: string) => `${deviceId}-${kind}-${++valueCount}`,

    requireValues: (location: 'phone' | 'device', values: string[]) =>
      values.forEach((value) => requiredValues.set(value, location)),

    releaseDeviceValues: () =>
      releaseValues([...requiredValues.keys()].filter((value) => requiredValues.get(value) === 'device')),

    /** `oldValues` stay required if `task` rejects, and are optional while it is pending or if the app is killed. */
    replaceValues: async (oldValues: string[], newValues: string[], task: () => Promise<unknown>) => {
      pendingReplacements.add(oldValues);
      try {
        await task();
        releaseValues(oldValues);
        newValues.forEach((value) => requiredValues.set(value, 'phone'));
      } finally {
        pendingReplacements.delete(oldValues);
      }
    },

    /** Releases whatever `listValues` returns at any time while `task` is pending. */
    removeValues: <Result>(listValues: () => string[], task: () => Promise<Result>) => {
      const removal = { listValues };
      releaseValues(listValues());
      pendingRemovals.add(removal);
      return task().finally(() => pendingRemovals.delete(removal));
    },

    cancelRemovals: () => pendingRemovals.clear(),

    listRequiredValues: () => {
      pendingRemovals.forEach(({ listValues }) => releaseValues(listValues()));
      const optionalValues = [...pendingReplacements].flat();
      return [...requiredValues].filter(([value]) => !optionalValues.includes(value));
    },
  };
}
