import assert from 'node:assert/strict';
import type { ProgramContent } from '@/domain/program';
import { getText, listDeviceValues, listPhoneValues } from './model';
import type { Target } from './world';

function assertUnique(values: string[], description: string) {
  assert(new Set(values).size === values.length, `duplicate ${description}: ${values.join(', ')}`);
}

function assertNothingLost({ device, workspace, model }: Target) {
  const { programsById } = workspace.programs.getState();
  // A deleted program takes its slots with it.
  const goneIds = [...model.deletionTargetIds].filter((id) => !programsById.has(id));
  const valuesByLocation = { phone: listPhoneValues(workspace), device: listDeviceValues(device) };
  for (const [value, location] of model.listRequiredValues()) {
    if (goneIds.some((id) => value.endsWith(` plays ${id}`))) model.releaseValues([value]);
    else assert(valuesByLocation[location].includes(value), `value "${value}" is lost from the ${location}`);
  }
}

function assertNoExtraCopy({ model }: Target, programs: ProgramContent[]) {
  const copies = programs.filter(({ id }) => !model.originalProgramIds.has(id));
  assert(copies.length <= model.copyRequestCount, `${copies.length} copies for ${model.copyRequestCount} requests`);
  assertUnique(
    copies.map((copy) => `${getText(copy)} at ${copy.updatedAt}`),
    'conflict copy',
  );
}

function assertNothingDuplicated(target: Target) {
  const { device, workspace } = target;
  assertNoExtraCopy(target, workspace.programs.getState().programs);
  assertNoExtraCopy(target, device.listPrograms());
  for (const slots of [workspace.schedule.getState().slots, device.listSlots()]) {
    assertUnique(
      slots.map(({ id }) => id),
      'slot',
    );
  }
  assertUnique(
    device.listMedia().map(({ name }) => name),
    'media',
  );
}

function assertNothingUndeleted({ workspace, model }: Target) {
  for (const { id } of [...workspace.programs.getState().programs, ...workspace.schedule.getState().slots]) {
    assert(!model.deletedIds.has(id), `"${id}" is on the phone after its deletion`);
  }
}

function assertNothingForeign({ device, workspace }: Target) {
  const mediaNames = device.listMedia().map(({ name }) => name);
  for (const value of [...listPhoneValues(workspace), ...listDeviceValues(device), ...mediaNames]) {
    assert(value.startsWith(device.info.id), `value "${value}" reached device ${device.info.id} or its workspace`);
  }
}

function assertNoFalseConflict({ workspace, model }: Target) {
  for (const { id, hasConflict, deviceContent } of workspace.programs.getState().programs) {
    const isConflictValid = !hasConflict || model.otherPhoneEditTimes.has(deviceContent!.updatedAt);
    assert(isConflictValid, `program ${id} conflicts with this phone's own version`);
  }
}

export function assertInvariants(target: Target) {
  const { programs, drafts } = target.workspace;
  // Storage serves calls in order, so the week's single read ends before the programs' two rounds of reads.
  if (programs.getState().isLoaded && drafts.getState().isLoaded) assertNothingLost(target);
  assertNothingDuplicated(target);
  assertNothingUndeleted(target);
  assertNothingForeign(target);
  assertNoFalseConflict(target);
}
