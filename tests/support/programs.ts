import type { FakeDevice } from '@/dev/fake-device/fakeDevice';
import type { FakeNetwork } from '@/dev/fake-device/fakeNetwork';
import { createNodeServices } from '@/dev/services/node/createNodeServices';
import type { ProgramContent } from '@/domain/program';
import { setUpAppStores, signIn, waitUntil } from './appStores';
import { createProgram, createTextLayer } from './rendererSamples';

export function createTextProgram(id: string, name = id): ProgramContent {
  return { ...createProgram([createTextLayer({ w: 640, h: 360 })]), id, name };
}

/** Returns a factory of phones. Pass the `services` of an earlier phone to model a restart of its app. */
export function setUpPhones(getNetwork: () => FakeNetwork) {
  const createStores = setUpAppStores();

  return async (deviceId: string | null, services = createNodeServices(getNetwork())) => {
    const stores = createStores(services);
    const workspace = stores.getWorkspace(deviceId);
    const getState = workspace.programs.getState;
    await getState().load();
    return {
      services,
      stores,
      workspace,
      getState,
      findProgram: (programId: string) => getState().programsById.get(programId),
      listNames: () => getState().programs.map(({ name }) => name),
      disconnect: () => stores.session.getState().disconnect(),
      connect: async () => {
        const { connection } = await signIn(stores, getNetwork().getDevice(deviceId!));
        await waitUntil(() => expect(getState().isReconciled).toBe(true));
        await connection.media.getState().reload();
        return connection;
      },
    };
  };
}

export async function renameFromOtherPhone(device: FakeDevice, programId: string, name: string) {
  const client = device.createClient();
  const { program, revision } = await client.getProgram(programId);
  await client.saveProgram({ ...program, name }, revision);
}

export async function deleteFromOtherPhone(device: FakeDevice, programId: string) {
  const client = device.createClient();
  await client.deleteProgram(programId, (await client.getProgram(programId)).revision);
}

export function findDeviceProgram(device: FakeDevice, programId: string) {
  return device.listPrograms().find(({ id }) => id === programId);
}
