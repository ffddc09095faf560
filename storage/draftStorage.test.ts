import { createMemoryStorage } from '@/dev/services/node/memoryStorage';
import { createDraftStorage } from './draftStorage';

/** Frozen: every later release must read this record. */
const VERSION_1_RECORD =
  '{"version":1,"data":{"base":{"canvasW":640,"canvasH":360,"layers":[]},"design":{"canvasW":640,"canvasH":360,"layers":[{"id":"video","type":"video","x":0,"y":0,"w":640,"h":360,"z":0,"mediaIds":["waves"],"scale":"fill"}]}}}';

test.each([
  ['SN7F21', 'dotcast/drafts/SN7F21/welcome'],
  [null, 'dotcast/unassigned-drafts/welcome'],
])('a version 1 draft of device %s loads from %s', async (deviceId, key) => {
  const storage = createMemoryStorage();
  storage.entries.set(key, VERSION_1_RECORD);

  expect(await createDraftStorage(storage, deviceId).read('welcome')).toEqual({
    state: 'loaded',
    data: JSON.parse(VERSION_1_RECORD).data,
  });
});
