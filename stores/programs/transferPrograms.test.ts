import { BAR_TICKER_ID, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { StorageWriteError } from '@/storage/recordStorage';
import { setUpFakeNetwork } from '@/tests/support/fakeNetwork';
import { createTextProgram, setUpPhones } from '@/tests/support/programs';
import { copyProgram, moveProgram } from './transferPrograms';

const resolution = { width: 1024, height: 64 };

const getNetwork = setUpFakeNetwork();
const startPhone = setUpPhones(getNetwork);

async function prepareMove() {
  const phone = await startPhone(null);
  await phone.getState().saveProgram(createTextProgram('new'));
  const target = phone.stores.getWorkspace(BAR_TICKER_ID);
  return { phone, target, transfer: { source: phone.workspace, target, programId: 'new', resolution } };
}

test('a moved program is rescaled and leaves its source', async () => {
  const { phone, target, transfer } = await prepareMove();
  await moveProgram(transfer);
  expect(target.programs.getState().programs).toMatchObject([{ id: 'new', canvasW: 1024, canvasH: 64 }]);
  expect(phone.listNames()).toEqual([]);
});

test('a move takes the draft along', async () => {
  const { phone, target, transfer } = await prepareMove();
  const base = createTextProgram('new');
  phone.workspace.drafts.getState().setDraft('new', { base, design: { ...base, layers: [] } });
  await moveProgram(transfer);
  expect(target.drafts.getState().draftsById.get('new')?.design).toMatchObject({ canvasW: 1024, layers: [] });
});

test('a move whose draft cannot be written leaves the program and its draft in the source', async () => {
  const { phone, transfer } = await prepareMove();
  const base = createTextProgram('new');
  phone.workspace.drafts.getState().setDraft('new', { base, design: { ...base, layers: [] } });
  const { storage } = phone.services;
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key.startsWith('dotcast/drafts/') ? Promise.reject(new Error('disk is full')) : setItem(key, value);
  await expect(moveProgram(transfer)).rejects.toThrow(StorageWriteError);
  expect(phone.listNames()).toEqual(['new']);
  expect(phone.workspace.drafts.getState().draftsById.has('new')).toBe(true);
});

test('repeating an interrupted move makes no second program', async () => {
  const { phone, target, transfer } = await prepareMove();
  jest.spyOn(phone.services.storage, 'removeItem').mockRejectedValueOnce(new Error('disk is full'));
  await expect(moveProgram(transfer)).rejects.toThrow(StorageWriteError);
  await moveProgram(transfer);
  expect(target.programs.getState().programs.map(({ name }) => name)).toEqual(['new']);
});

test('a copy brings the names of its media', async () => {
  const phone = await startPhone(BAR_TICKER_ID);
  const sourcePhone = await startPhone(SHOP_WINDOW_ID);
  await Promise.all([phone.connect(), sourcePhone.connect()]);
  await copyProgram(
    { source: sourcePhone.workspace, target: phone.workspace, programId: 'summer-sale', resolution },
    'copy',
  );
  expect(phone.getState().deviceSummary?.mediaNames).toEqual({ 'sunset-loop': 'Sunset loop.mp4' });
});
