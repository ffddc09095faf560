import { createMemoryStorage } from '@/dev/services/node/memoryStorage';
import { MAX_PROGRAM_COUNT } from '@/domain/limits';
import { listDeviceIdsWithPrograms } from '@/storage/programStorage';
import { StorageWriteError } from '@/storage/recordStorage';
import recordV1 from '@/tests/fixtures/programRecordV1.json';
import { createTextProgram } from '@/tests/support/programs';
import { createProgramsStore } from './programsStore';
import { createRescaleBatch } from './rescaleBatch';

const KEY_PREFIX = 'dotcast/programs/device/SN1/';
const V1_CONTENT = recordV1.data.content;

async function openStore(entries: Record<string, string> = {}, storage = createMemoryStorage(), deviceId = 'SN1') {
  Object.entries(entries).forEach(([key, value]) => storage.entries.set(key, value));
  const store = createProgramsStore({ services: { storage, createId: () => 'copy' }, deviceId });
  await store.getState().load();
  return { store, storage, getState: store.getState };
}

const openV1Store = () => openStore({ [KEY_PREFIX + V1_CONTENT.id]: JSON.stringify(recordV1) });

test('a version 1 record opens with every layer', async () => {
  const { getState } = await openV1Store();
  expect(getState().programs).toMatchObject([{ ...V1_CONTENT, deviceId: 'SN1', syncState: 'synced' }]);
});

test('a version 1 device summary opens', async () => {
  const data = {
    name: 'Bar',
    resolution: { width: 1024, height: 64 },
    isRescaleAnswered: true,
    mediaNames: { a: 'A.png' },
  };
  const { getState } = await openStore({ 'dotcast/device-summaries/SN1': JSON.stringify({ version: 1, data }) });
  expect(getState().deviceSummary).toEqual(data);
});

describe.each([
  { state: 'unreadable', text: '{"version":1,"data":{"content":' },
  { state: 'newer', text: JSON.stringify({ ...recordV1, version: 2 }) },
])('a record that is $state', ({ state, text }) => {
  const entries = { [`${KEY_PREFIX}odd`]: text, [KEY_PREFIX + V1_CONTENT.id]: JSON.stringify(recordV1) };

  test('is reported, and the others open', async () => {
    const { getState } = await openStore(entries);
    expect([...getState().skippedRecords]).toEqual([['odd', state]]);
    expect(getState().programs).toHaveLength(1);
  });

  test('is never overwritten', async () => {
    const { getState, storage } = await openStore(entries);
    await expect(getState().saveProgram(createTextProgram('odd'))).rejects.toThrow(StorageWriteError);
    expect(storage.entries.get(`${KEY_PREFIX}odd`)).toBe(text);
  });
});

test('a saved program survives a restart', async () => {
  const { getState, storage } = await openStore();
  await getState().saveProgram(createTextProgram('new'));
  expect((await openStore({}, storage)).getState().programs).toEqual(getState().programs);
});

test('a failed write rejects and shows nothing', async () => {
  const { getState, storage } = await openStore();
  storage.isWriteFailing = true;
  await expect(getState().saveProgram(createTextProgram('new'))).rejects.toThrow(StorageWriteError);
  expect(getState().programs).toEqual([]);
});

test('saving without a change leaves a program synced', async () => {
  const { getState } = await openV1Store();
  await getState().saveProgram(getState().programs[0]!);
  expect(getState().programs[0]?.syncState).toBe('synced');
});

test('a program past the limit is refused', async () => {
  const { getState } = await openStore();
  for (let index = 0; index < MAX_PROGRAM_COUNT; index += 1)
    await getState().saveProgram(createTextProgram(`p${index}`));
  await expect(getState().saveProgram(createTextProgram('extra'))).rejects.toThrow('limit 500');
});

test('a device id with reserved characters is listed unchanged', async () => {
  const { getState, storage } = await openStore({}, createMemoryStorage(), 'SN/7 %');
  await getState().saveProgram(createTextProgram('a/b'));
  expect(await listDeviceIdsWithPrograms(storage)).toEqual(['SN/7 %']);
});

describe('a rescale', () => {
  async function rescaleV1Program() {
    const { store, getState } = await openV1Store();
    const batch = createRescaleBatch(store, [V1_CONTENT.id], { width: 101, height: 67 });
    await batch.apply();
    return { batch, getState };
  }

  test('is undone exactly, also after it was applied twice', async () => {
    const { batch, getState } = await rescaleV1Program();
    await batch.apply();
    await batch.undo();
    expect(getState().programs).toMatchObject([V1_CONTENT]);
  });

  test('is not undone in a program that was edited since', async () => {
    const { batch, getState } = await rescaleV1Program();
    await getState().renameProgram(V1_CONTENT.id, 'Edited');
    await batch.undo();
    expect(getState().programs).toMatchObject([{ name: 'Edited', canvasW: 101 }]);
  });
});
