import { deleteProgram, saveProgram } from '@/dev/fake-device/firmware/programs';
import { saveSchedule } from '@/dev/fake-device/firmware/schedule';
import { createDesign, createProgram, createSlot } from './content';
import { listDeviceValues } from './model';
import type { Target } from './world';

/** A program and its duplicate share a text. */
const countValue = (values: string[], value: string) => values.filter((other) => other === value).length;

/** Another phone reads the device before it changes it, so it replaces values knowingly. */
function withModelUpdate(changeDevice: (target: Target) => unknown) {
  return (target: Target) => {
    const oldValues = listDeviceValues(target.device);
    changeDevice(target);
    const newValues = listDeviceValues(target.device);
    const removedValues = oldValues.filter((value) => countValue(newValues, value) < countValue(oldValues, value));
    const addedValues = newValues.filter((value) => !oldValues.includes(value));
    target.log(`  removes [${removedValues}], adds [${addedValues}]`);
    target.model.releaseValues(removedValues);
    target.model.requireValues('device', addedValues);
  };
}

function replaceSlots({ device }: Target, slots) {
  saveSchedule(device.firmware, slots, device.getStatus().revisions.schedule);
}

export const otherPhoneOperations = {
  otherPhoneAddsProgram: withModelUpdate((target) => saveProgram(target.device.firmware, createProgram(target), null)),

  otherPhoneEditsProgram: withModelUpdate((target) => {
    const { device, model, pickItem } = target;
    const stored = pickItem(device.firmware.state.programs);
    if (!stored) return;
    const changes = pickItem([{ name: model.createValue('name') }, createDesign(target, model.createValue('text'))]);
    const program = { ...stored.program, ...changes, updatedAt: new Date().toISOString() };
    model.otherPhoneEditTimes.add(program.updatedAt);
    saveProgram(device.firmware, program, stored.revision);
  }),

  otherPhoneDeletesProgram: withModelUpdate(({ device, model, pickItem }) => {
    const stored = pickItem(device.firmware.state.programs);
    if (!stored) return;
    model.deletionTargetIds.add(stored.program.id);
    deleteProgram(device.firmware, stored.program.id, stored.revision);
  }),

  otherPhoneAddsSlot: withModelUpdate((target) => {
    const program = target.pickItem(target.device.listPrograms());
    if (program) replaceSlots(target, [...target.device.listSlots(), createSlot(target, program.id)]);
  }),

  otherPhoneDeletesSlot: withModelUpdate((target) => {
    const slots = target.device.listSlots();
    const deletedSlot = target.pickItem(slots);
    replaceSlots(
      target,
      slots.filter((slot) => slot !== deletedSlot),
    );
  }),
};
