import { createMemoryStorage } from '@/dev/services/node/memoryStorage';
import { DEFAULT_PLAY_OPTIONS } from '@/domain/playDraft';
import { StorageWriteError } from '@/storage/recordStorage';
import { createPlayOptionsStore } from './playOptionsStore';

const FILL_OPTIONS = { scale: 'fill', imageDurationSec: 30 } as const;
const VERSION_1_RECORD = '{"version":1,"data":{"scale":"fill","imageDurationSec":30}}';

let storage = createMemoryStorage();
beforeEach(() => {
  storage = createMemoryStorage();
});

const createOptionsStore = (deviceId: string) => createPlayOptionsStore({ services: { storage }, deviceId });

async function loadOptions(deviceId: string) {
  const store = createOptionsStore(deviceId);
  await new Promise((resolve) => setImmediate(resolve));
  return store.getState().options;
}

test('a version 1 record loads', async () => {
  storage.entries.set('dotcast/playOptions/SN1', VERSION_1_RECORD);
  expect(await loadOptions('SN1')).toEqual(FILL_OPTIONS);
});

test('saved options survive a restart', async () => {
  await createOptionsStore('SN1').getState().saveOptions(FILL_OPTIONS);
  expect(await loadOptions('SN1')).toEqual(FILL_OPTIONS);
});

test('options saved for one device leave another at the defaults', async () => {
  await createOptionsStore('SN1').getState().saveOptions(FILL_OPTIONS);
  expect(await loadOptions('SN2')).toEqual(DEFAULT_PLAY_OPTIONS);
});

test('a choice made while the record loads is kept', async () => {
  storage.entries.set('dotcast/playOptions/SN1', VERSION_1_RECORD);
  const store = createOptionsStore('SN1');
  await store.getState().saveOptions({ scale: 'fit', imageDurationSec: 3 });
  expect(store.getState().options).toEqual({ scale: 'fit', imageDurationSec: 3 });
});

test('a choice that cannot be stored rejects and still applies', async () => {
  const store = createOptionsStore('SN1');
  storage.isWriteFailing = true;
  await expect(store.getState().saveOptions(FILL_OPTIONS)).rejects.toThrow(StorageWriteError);
  expect(store.getState().options).toEqual(FILL_OPTIONS);
});
