import { z } from 'zod';
import { createMemoryStorage } from '@/dev/services/node/memoryStorage';
import { createRecordStorage, StorageWriteError } from './recordStorage';

function createNotes(storage = createMemoryStorage(), deviceId = 'SN1') {
  return {
    storage,
    notes: createRecordStorage(storage, { path: ['notes', deviceId], version: 1, schema: z.string() }),
  };
}

test('a record is stored under one key with its version', async () => {
  const { storage, notes } = createNotes();
  await notes.write('a', 'text');
  expect([...storage.entries]).toEqual([['dotcast/notes/SN1/a', '{"version":1,"data":"text"}']]);
});

test('ids with a slash stay in their own collection', async () => {
  const { storage, notes } = createNotes();
  await createNotes(storage, 'SN1/x').notes.write('a', 'other');
  await notes.write('x/b', 'own');
  expect(await notes.listIds()).toEqual(['x/b']);
});

test('writes to one id apply in call order', async () => {
  const { notes } = createNotes();
  await Promise.all([notes.write('a', 'first'), notes.remove('a'), notes.write('a', 'last')]);
  expect(await notes.read('a')).toEqual({ state: 'loaded', data: 'last' });
});

test('a failed write rejects and keeps the previous record', async () => {
  const { storage, notes } = createNotes();
  await notes.write('a', 'kept');
  storage.isWriteFailing = true;
  await expect(notes.write('a', 'lost')).rejects.toThrow(StorageWriteError);
  expect(await notes.read('a')).toEqual({ state: 'loaded', data: 'kept' });
});

describe.each([
  ['unreadable', '{"version":1,"da'],
  ['unreadable', '{"version":1,"data":7}'],
  ['newer', '{"version":2,"data":"text"}'],
])('a record that is %s (%s)', (state, text) => {
  test('is reported', async () => {
    const { storage, notes } = createNotes();
    storage.entries.set('dotcast/notes/SN1/a', text);
    expect(await notes.read('a')).toEqual({ state });
  });

  test('is never overwritten', async () => {
    const { storage, notes } = createNotes();
    storage.entries.set('dotcast/notes/SN1/a', text);
    await expect(notes.write('a', 'new')).rejects.toThrow(StorageWriteError);
    expect(storage.entries.get('dotcast/notes/SN1/a')).toBe(text);
  });
});
