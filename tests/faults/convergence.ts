import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import type { FakeDevice } from '@/dev/fake-device/fakeDevice';
import { programContentSchema, type ProgramContent } from '@/domain/program';
import { listMissingMediaIds } from '@/domain/programs/sendChecks';
import { omitMedia } from '@/domain/schedule/lostMedia';
import { resolveConflict } from './programOperations';
import { connectToDevice, VIDEO_PATH } from './sessionOperations';
import { sendWeek } from './weekOperations';
import type { Target, World } from './world';

const POLL_INTERVAL_MS = 2000;

const indexById = (items: { id: string }[]) => Object.fromEntries(items.map((item) => [item.id, item]));
const toContent = (program: ProgramContent) => programContentSchema.parse(program);

async function runPoll(world: World) {
  await world.runOperation(() => undefined);
  await world.runOperation(() => jest.advanceTimersByTime(POLL_INTERVAL_MS));
}

/** Without any action of the operator, the phone knows what the device holds and which of its own work is unsent. */
function assertDeviceKnown({ device, workspace }: Target) {
  const { programs } = workspace.programs.getState();
  const { slots, deviceSlots, hasUnsentChanges } = workspace.schedule.getState();
  const knownPrograms = programs
    .filter(({ syncState }) => syncState !== 'local')
    .map((program) => toContent(program.deviceContent ?? program));
  expect(indexById(knownPrograms)).toEqual(indexById(device.listPrograms()));
  expect(indexById(deviceSlots)).toEqual(indexById(device.listSlots()));
  if (!hasUnsentChanges) expect(indexById(slots)).toEqual(indexById(device.listSlots()));
}

async function sendAllPrograms({ workspace, phone }: Target) {
  const { programs, transformProgram, sendProgram } = workspace.programs.getState();
  const { itemsById } = phone.getConnection()!.media.getState();
  for (const program of programs.filter(({ hasUnsentEdits }) => hasUnsentEdits)) {
    const lostMediaIds = listMissingMediaIds(program, itemsById);
    await transformProgram(program.id, (content) => ({ ...content, layers: omitMedia(content.layers, lostMediaIds) }));
    expect(await sendProgram(program.id)).toEqual({ kind: 'sent' });
  }
}

async function sendAllWork(target: Target) {
  const { programs, schedule, uploads } = target.workspace;
  uploads.getState().uploads.forEach(({ id }) => uploads.getState().retryUpload(id));
  for (const program of programs.getState().programs) {
    if (program.hasConflict) await resolveConflict(target, program, 'both');
  }
  await sendAllPrograms(target);

  // An app that is killed between deleting a program and its slots offers to remove those before it sends the week.
  const goneIds = [...target.model.deletionTargetIds].filter((id) => !programs.getState().programsById.has(id));
  await schedule.getState().deleteProgramSlots(goneIds);
  expect(await sendWeek(target)).toEqual({ kind: 'sent' });
}

function assertConverged({ device, workspace, phone }: Target) {
  const { programs } = workspace.programs.getState();
  const { slots, hasUnsentChanges } = workspace.schedule.getState();
  expect(indexById(programs.map(toContent))).toEqual(indexById(device.listPrograms()));
  expect(programs.filter(({ syncState }) => syncState !== 'synced')).toEqual([]);
  expect(indexById(slots)).toEqual(indexById(device.listSlots()));
  expect(hasUnsentChanges).toBe(false);

  expect(workspace.uploads.getState().uploads.filter(({ phase }) => phase !== 'done')).toEqual([]);
  expect(indexById(phone.getConnection()!.media.getState().items!)).toEqual(indexById(device.listMedia()));
  const videoBytes = readFileSync(VIDEO_PATH);
  device.listMedia().forEach(({ id }) => assert(device.readMediaFile(id).equals(videoBytes), `media ${id} is corrupt`));
}

/** Checks that, without faults, the operator gets all work to `device` at the first attempt. */
export async function assertConvergence(world: World, device: FakeDevice) {
  const target = world.getTarget(device);
  const isConnected = () => world.phone.getConnection()?.device.id === device.info.id;

  // The first poll notices a restart or another device, and may end the session.
  await runPoll(world);
  if (!isConnected()) await world.runOperation(() => connectToDevice(target));
  assert(isConnected(), `the phone cannot connect to device ${device.info.id}`);
  await runPoll(world);
  assertDeviceKnown(target);

  await world.runOperation(() => sendAllWork(target));
  await runPoll(world);
  assertConverged(target);
}
