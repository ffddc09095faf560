import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FakeDevice } from '@/dev/fake-device/fakeDevice';
import { BAR_TICKER_ID } from '@/dev/fake-device/profiles';
import { createNodeServices } from '@/dev/services/node/createNodeServices';
import type { FileSelection } from '@/dev/services/node/upload/fakePicker';
import type { UploadPhase } from '@/domain/upload/upload';
import { setUpAppStores, signIn, waitUntil } from './appStores';
import { setUpFakeNetwork } from './fakeNetwork';
import { writeVideoFile } from './mediaFiles';

export const CHUNK_PATH = /\/chunks$/;
export const COMPLETE_PATH = /\/complete$/;

export function listChunkOffsets(device: FakeDevice) {
  return device.requests.filter((request) => CHUNK_PATH.test(request.path)).map(({ query }) => Number(query.offset));
}

/** Returns a function that writes an MP4 of `bytes`, which is deleted after the tests of the file. */
export function setUpVideoFiles() {
  const directory = mkdtempSync(path.join(tmpdir(), 'dotcast-videos-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return (name: string, bytes: number) => writeVideoFile(path.join(directory, name), bytes);
}

/** Returns a function that signs a new phone in, by default to the empty device with 64 MB of storage. */
export function setUpUploadQueue() {
  const getNetwork = setUpFakeNetwork();
  const createStores = setUpAppStores();

  return async (deviceId = BAR_TICKER_ID, password?: string) => {
    const network = getNetwork();
    const device = network.getDevice(deviceId);
    const services = createNodeServices(network);
    const stores = createStores(services);
    const { connection, workspace } = await signIn(stores, device, password);
    const getQueue = workspace.uploads.getState;

    return {
      network,
      device,
      services,
      stores,
      connection,
      uploadsStore: workspace.uploads,
      getQueue,
      pickFiles: (...files: FileSelection[]) => {
        services.upload.picker.selectFiles(files);
        return getQueue().pickFiles();
      },
      waitForPhases: (...phases: UploadPhase[]) =>
        waitUntil(() => expect(getQueue().uploads.map(({ phase }) => phase)).toEqual(phases)),
    };
  };
}
