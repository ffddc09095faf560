import { DeviceUnreachableError } from '@/api/errors';
import { SAMPLE_SLOTS } from '@/dev/sample-content/schedule';
import { listProgramMediaIds } from '@/domain/program';
import { setUpSchedule } from '@/tests/support/schedule';
import { restorePrograms } from './restorePrograms';

const { getDevice, connectPhone } = setUpSchedule();

const getDeviceMediaIds = (programId) =>
  listProgramMediaIds(
    getDevice()
      .listPrograms()
      .find(({ id }) => id === programId)!,
  );

async function connectAndReset() {
  const phone = await connectPhone();
  getDevice().factoryReset();
  await phone.connection.status.getState().refresh();
  return { ...phone, restoreDevice: () => restorePrograms(phone.programs, phone.connection.media) };
}

async function uploadImage(mediaId, name) {
  const client = getDevice().createClient();
  const bytes = new Uint8Array(4);
  await client.openUpload(mediaId, { name, mimeType: 'image/png', bytes: 4, width: 1, height: 1, durationSec: null });
  await client.sendUploadChunk(mediaId, 0, bytes);
  await client.completeUpload(mediaId, bytes);
}

test('after a factory reset the programs and the whole week return, although their media is lost', async () => {
  const { restoreDevice, getSchedule } = await connectAndReset();

  expect(await restoreDevice()).toEqual([]);
  await getSchedule().sendSchedule();

  expect(getDevice().listPrograms()).toHaveLength(4);
  expect(getDevice().listSlots()).toEqual(SAMPLE_SLOTS);
  expect(getSchedule()).toMatchObject({ isRestorePending: false, hasUnsentChanges: false });
});

test('the phone keeps its references to lost media', async () => {
  const { restoreDevice, programs } = await connectAndReset();

  await restoreDevice();

  expect(getDeviceMediaIds('lunch-menu')).toEqual([]);
  expect(listProgramMediaIds(programs.getState().programsById.get('lunch-menu')!)).toEqual(['lunch']);
});

test('a second restore links media that was uploaded again under its name', async () => {
  const { restoreDevice } = await connectAndReset();
  await restoreDevice();
  await uploadImage('new-lunch', 'Lunch.png');

  await restoreDevice();

  expect(getDeviceMediaIds('lunch-menu')).toEqual(['new-lunch']);
});

test('a name that two uploads share is not linked', async () => {
  const { restoreDevice } = await connectAndReset();
  await uploadImage('first', 'Lunch.png');
  await uploadImage('second', 'Lunch.png');

  await restoreDevice();

  expect(getDeviceMediaIds('lunch-menu')).toEqual([]);
});

test('a restore that lost a reply can be repeated', async () => {
  const { restoreDevice } = await connectAndReset();
  getDevice().loseReply({ method: 'PUT', path: '/programs/lunch-menu' });
  await expect(restoreDevice()).rejects.toThrow(DeviceUnreachableError);

  expect(await restoreDevice()).toEqual([]);
  expect(getDevice().listPrograms()).toHaveLength(4);
});
