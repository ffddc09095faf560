import { DeviceUnreachableError, RequestCancelledError } from '@/api/errors';
import { BAR_TICKER_ID, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { StorageWriteError } from '@/storage/recordStorage';
import { signIn, waitUntil } from '@/tests/support/appStores';
import { setUpFakeNetwork } from '@/tests/support/fakeNetwork';
import {
  createTextProgram,
  deleteFromOtherPhone,
  findDeviceProgram,
  renameFromOtherPhone,
  setUpPhones,
} from '@/tests/support/programs';
import { createProgram, createVideoLayer } from '@/tests/support/rendererSamples';

const ID = 'happy-hour';
const PUT_PROGRAM = { method: 'PUT', path: '/programs' };

const getNetwork = setUpFakeNetwork();
const startPhone = setUpPhones(getNetwork);

async function connectPhone() {
  const phone = await startPhone(SHOP_WINDOW_ID);
  await phone.connect();
  return { phone, device: getNetwork().getDevice(SHOP_WINDOW_ID), ...phone.getState() };
}

async function createConflict() {
  const context = await connectPhone();
  await context.renameProgram(ID, 'Mine');
  await renameFromOtherPhone(context.device, ID, 'Theirs');
  return { ...context, outcome: await context.sendProgram(ID) };
}

describe('sendProgram', () => {
  test('a local program becomes synced', async () => {
    const { phone, device, saveProgram, sendProgram } = await connectPhone();
    await saveProgram(createTextProgram('new'));
    await sendProgram('new');
    expect(phone.findProgram('new')).toMatchObject({ ...findDeviceProgram(device, 'new')!, syncState: 'synced' });
  });

  test('a lost reply, a restart of the app and a further edit are no conflict', async () => {
    const { phone, device, renameProgram, sendProgram } = await connectPhone();
    await renameProgram(ID, 'First');
    device.loseReply(PUT_PROGRAM);
    await expect(sendProgram(ID)).rejects.toThrow(DeviceUnreachableError);
    phone.disconnect();

    const restartedPhone = await startPhone(SHOP_WINDOW_ID, phone.services);
    await restartedPhone.getState().renameProgram(ID, 'Second');
    await restartedPhone.connect();
    expect(await restartedPhone.getState().sendProgram(ID)).toEqual({ kind: 'sent' });
    expect(findDeviceProgram(device, ID)?.name).toBe('Second');
  });

  test('an edit saved during the send stays dirty', async () => {
    const { phone, device, renameProgram, sendProgram } = await connectPhone();
    await renameProgram(ID, 'First');
    const releaseReply = device.holdReplies(PUT_PROGRAM);
    const send = sendProgram(ID);
    await waitUntil(() => expect(findDeviceProgram(device, ID)?.name).toBe('First'));
    await renameProgram(ID, 'Second');
    releaseReply();
    await send;
    expect(phone.findProgram(ID)).toMatchObject({ name: 'Second', syncState: 'dirty', hasConflict: false });
  });

  test('nothing is sent if the phone cannot record the send', async () => {
    const { phone, device, renameProgram, sendProgram } = await connectPhone();
    await renameProgram(ID, 'Mine');
    phone.services.storage.isWriteFailing = true;
    await expect(sendProgram(ID)).rejects.toThrow(StorageWriteError);
    expect(findDeviceProgram(device, ID)?.name).toBe('Happy hour');
  });

  test('a program that another phone deleted is not put back by the first send', async () => {
    const { device, renameProgram, sendProgram } = await connectPhone();
    await renameProgram(ID, 'Mine');
    await deleteFromOtherPhone(device, ID);
    expect(await sendProgram(ID)).toEqual({ kind: 'deleted' });
    expect(findDeviceProgram(device, ID)).toBeUndefined();
  });

  test('a send after an unreported reset stores the program again', async () => {
    const { device, renameProgram, sendProgram } = await connectPhone();
    await renameProgram(ID, 'Mine');
    device.factoryReset();
    await sendProgram(ID);
    expect(findDeviceProgram(device, ID)?.name).toBe('Mine');
  });

  test('missing media blocks the send and is named', async () => {
    const { saveProgram, sendProgram } = await connectPhone();
    await saveProgram(createProgram([createVideoLayer({ mediaIds: ['waves', 'gone'] })]));
    expect(await sendProgram('sample')).toEqual({ kind: 'missingMedia', mediaIds: ['gone'] });
  });

  test('one video layer over the limit blocks the send', async () => {
    const { saveProgram, sendProgram } = await connectPhone();
    await saveProgram(createProgram([createVideoLayer(), createVideoLayer(), createVideoLayer()]));
    expect(await sendProgram('sample')).toEqual({ kind: 'tooManyVideoLayers', maxVideoLayers: 2 });
  });

  test('after a device switch the programs of the first device reach neither', async () => {
    const { phone, renameProgram, sendProgram } = await connectPhone();
    await renameProgram(ID, 'Mine');
    await signIn(phone.stores, getNetwork().getDevice(BAR_TICKER_ID));
    await expect(sendProgram(ID)).rejects.toThrow(RequestCancelledError);
    expect(getNetwork().getDevice(BAR_TICKER_ID).listPrograms()).toEqual([]);
  });
});

describe('a conflict', () => {
  test('leaves both versions as they are', async () => {
    const { phone, device, outcome } = await createConflict();
    expect(outcome).toEqual({ kind: 'conflict' });
    expect([phone.findProgram(ID)?.name, findDeviceProgram(device, ID)?.name]).toEqual(['Mine', 'Theirs']);
  });

  test.each([
    { choice: 'phone', name: 'Mine' },
    { choice: 'device', name: 'Theirs' },
  ] as const)('resolved for the $choice leaves $name on both', async ({ choice, name }) => {
    const { phone, device, resolveConflict, sendProgram } = await createConflict();
    await resolveConflict(ID, choice);
    await sendProgram(ID);
    expect([phone.findProgram(ID)?.name, findDeviceProgram(device, ID)?.name]).toEqual([name, name]);
  });

  test('resolved for both makes one copy, also when the first attempt fails half-way', async () => {
    const { phone, resolveConflict } = await createConflict();
    const { setItem } = phone.services.storage;
    jest
      .spyOn(phone.services.storage, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValueOnce(new Error('disk is full'));
    await expect(resolveConflict(ID, 'both')).rejects.toThrow(StorageWriteError);
    await resolveConflict(ID, 'both');
    expect(phone.listNames().filter((name) => /Mine|Theirs/.test(name))).toEqual(['Mine', 'Theirs']);
  });
});

describe('deleteProgram', () => {
  test('removes the program from the device and the phone', async () => {
    const { phone, device, deleteProgram } = await connectPhone();
    await deleteProgram(ID);
    expect([phone.findProgram(ID), findDeviceProgram(device, ID)]).toEqual([undefined, undefined]);
  });

  test('a program on the device needs a connection', async () => {
    const { phone, deleteProgram } = await connectPhone();
    phone.disconnect();
    await expect(deleteProgram(ID)).rejects.toThrow(RequestCancelledError);
    expect(phone.findProgram(ID)).toBeDefined();
  });

  test('a program whose first send lost its reply is deleted from the device too', async () => {
    const { device, saveProgram, sendProgram, deleteProgram } = await connectPhone();
    await saveProgram(createTextProgram('new'));
    device.loseReply(PUT_PROGRAM);
    await expect(sendProgram('new')).rejects.toThrow(DeviceUnreachableError);
    await deleteProgram('new');
    expect(findDeviceProgram(device, 'new')).toBeUndefined();
  });

  test('a program that was sent before a reset was reported is deleted from the device too', async () => {
    const { device, sendProgram, deleteProgram, reload } = await connectPhone();
    device.factoryReset();
    await sendProgram(ID);
    device.replyMalformed({ path: `/programs/${ID}`, count: Infinity });
    await reload().catch(() => undefined);
    device.clearFaults();
    await deleteProgram(ID);
    expect(findDeviceProgram(device, ID)).toBeUndefined();
  });

  test('a change from another phone takes a second call', async () => {
    const { device, deleteProgram } = await connectPhone();
    await renameFromOtherPhone(device, ID, 'Theirs');
    expect([await deleteProgram(ID), await deleteProgram(ID)]).toEqual(['conflict', 'deleted']);
  });
});
