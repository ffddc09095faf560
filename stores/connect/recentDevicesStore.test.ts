import { createMemoryStorage } from '@/dev/services/node/memoryStorage';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { StorageWriteError } from '@/storage/recordStorage';
import { waitUntil } from '@/tests/support/appStores';
import { createRecentDevicesStore } from './recentDevicesStore';

const VERSION_1_KEY = 'dotcast/recentDevices/SN7F21';
const VERSION_1_RECORD =
  '{"version":1,"data":{"id":"SN7F21","name":"Shop window","model":"LP-60","port":8940,"firmwareVersion":"2.4.1","maxPixels":650000,"maxWidth":1920,"maxHeight":1080,"needsPassword":false,"hotspotSsid":"LED-7F21","videoCodecs":["h264"],"maxVideoLayers":2,"ip":"127.0.0.1","lastSeenAt":"2027-01-04T09:00:00.000Z","connectionKind":"lan"}}';
const DEVICE = JSON.parse(VERSION_1_RECORD).data;

async function loadStore(storage: KeyValueStorage) {
  const store = createRecentDevicesStore(storage);
  await waitUntil(() => expect(store.getState().isLoaded).toBe(true));
  return store;
}

function createStorageWithRecord() {
  const storage = createMemoryStorage();
  storage.entries.set(VERSION_1_KEY, VERSION_1_RECORD);
  return storage;
}

test('a version 1 record loads', async () => {
  expect((await loadStore(createStorageWithRecord())).getState().devices).toEqual([DEVICE]);
});

test('a damaged record is skipped', async () => {
  const storage = createStorageWithRecord();
  storage.entries.set('dotcast/recentDevices/SN0000', '{"version":1,');

  expect((await loadStore(storage)).getState().devices).toEqual([DEVICE]);
});

test('after a restart the most recently seen device is first', async () => {
  const storage = createStorageWithRecord();
  (await loadStore(storage))
    .getState()
    .rememberDevice({ ...DEVICE, id: 'SN2', lastSeenAt: '2027-02-01T09:00:00.000Z' });
  await waitUntil(() => expect(storage.entries.size).toBe(2));

  expect((await loadStore(storage)).getState().devices.map(({ id }) => id)).toEqual(['SN2', 'SN7F21']);
});

test('a device that was only discovered is not remembered', async () => {
  const store = await loadStore(createMemoryStorage());

  store.getState().updateDevice(DEVICE);

  expect(store.getState().devices).toEqual([]);
});

test('forgetting a device removes its record and no other', async () => {
  const storage = createStorageWithRecord();
  storage.entries.set('dotcast/programs/SN7F21/menu', '{}');

  await (await loadStore(storage)).getState().forgetDevice('SN7F21');

  expect([...storage.entries.keys()]).toEqual(['dotcast/programs/SN7F21/menu']);
});

test('when storage fails, forgetting rejects and the device stays listed', async () => {
  const storage = createStorageWithRecord();
  const store = await loadStore(storage);
  storage.isWriteFailing = true;

  await expect(store.getState().forgetDevice('SN7F21')).rejects.toThrow(StorageWriteError);
  expect(store.getState().devices).toEqual([DEVICE]);
});
