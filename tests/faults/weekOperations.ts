import { createSlot } from './content';
import { getSlotValue } from './model';
import type { Target } from './world';

/** Sends the week, in place of another phone's week if the Schedule tab shows a conflict. */
export function sendWeek({ workspace, model }: Target) {
  const { hasConflict, deviceSlots, sendSchedule } = workspace.schedule.getState();
  if (!hasConflict) return sendSchedule();
  model.releaseValues(deviceSlots.map(getSlotValue));
  return sendSchedule(deviceSlots);
}

export const weekOperations = {
  sendWeek,

  addSlot: async (target: Target) => {
    const { workspace, model, pickItem } = target;
    const program = pickItem(workspace.programs.getState().programs);
    if (!program) return;
    const slot = createSlot(target, program.id);
    await model.replaceValues([], [getSlotValue(slot)], () => workspace.schedule.getState().saveSlots([slot]));
  },

  editSlot: async ({ workspace, model, pickItem }: Target) => {
    const { slots, saveSlots } = workspace.schedule.getState();
    const slot = pickItem(slots);
    const program = pickItem(workspace.programs.getState().programs.filter(({ id }) => id !== slot?.programId));
    if (!slot || !program) return;
    const editedSlot = { ...slot, programId: program.id };
    await model.replaceValues([getSlotValue(slot)], [getSlotValue(editedSlot)], () => saveSlots([editedSlot]));
  },

  deleteSlot: async ({ workspace, model, pickItem }: Target) => {
    const { slots, deleteSlot } = workspace.schedule.getState();
    const slot = pickItem(slots);
    if (!slot) return;
    await model.replaceValues([getSlotValue(slot)], [], () => deleteSlot({ slotId: slot.id, day: null }));
    model.deletedIds.add(slot.id);
  },

  discardWeekChanges: ({ workspace, model, device }: Target) => {
    const getSchedule = workspace.schedule.getState;
    function listDiscardedValues() {
      // The device's week brings back the slots whose deletion is unsent.
      [...device.listSlots(), ...getSchedule().deviceSlots].forEach(({ id }) => model.deletedIds.delete(id));
      return getSchedule().slots.map(getSlotValue);
    }
    return model.removeValues(listDiscardedValues, getSchedule().discardChanges);
  },
};
