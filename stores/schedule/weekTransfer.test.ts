import { DeviceUnreachableError } from '@/api/errors';
import { REPLY_CODES } from '@/domain/replyCode';
import { SAMPLE_SLOTS } from '@/dev/sample-content/schedule';
import { StorageWriteError } from '@/storage/recordStorage';
import { waitUntil } from '@/tests/support/appStores';
import { DAWN_SLOT, EARLY_SLOT, setUpSchedule } from '@/tests/support/schedule';

const { getDevice, connectPhone, sendFromOtherPhone } = setUpSchedule();
const PUT_SCHEDULE = { method: 'PUT', path: '/schedule' };
const EDITED_SLOTS = [...SAMPLE_SLOTS, EARLY_SLOT];
const OTHER_SLOTS = [DAWN_SLOT];

async function connectWithEdit() {
  const phone = await connectPhone();
  await phone.getSchedule().saveSlots([EARLY_SLOT]);
  return phone;
}

async function sendWithLostReply({ getSchedule }) {
  getDevice().loseReply(PUT_SCHEDULE);
  await expect(getSchedule().sendSchedule()).rejects.toThrow(DeviceUnreachableError);
}

describe('sending', () => {
  test('a send gives the device the whole week', async () => {
    const { getSchedule } = await connectWithEdit();

    expect(await getSchedule().sendSchedule()).toEqual({ kind: 'sent' });

    expect(getDevice().listSlots()).toEqual(EDITED_SLOTS);
    expect(getSchedule()).toMatchObject({ deviceSlots: EDITED_SLOTS, hasUnsentChanges: false });
  });

  test('a slot saved while a send is in flight stays unsent', async () => {
    const { getSchedule } = await connectWithEdit();
    const releaseReply = getDevice().holdReplies(PUT_SCHEDULE);
    const send = getSchedule().sendSchedule();
    await waitUntil(() => expect(getDevice().listSlots()).toEqual(EDITED_SLOTS));

    await getSchedule().saveSlots([DAWN_SLOT]);
    releaseReply();
    await send;
    await getSchedule().reload();

    expect(getSchedule()).toMatchObject({ slots: [...EDITED_SLOTS, DAWN_SLOT], hasUnsentChanges: true });
  });

  test('after a lost reply, an edit and an app restart, the next send is no conflict', async () => {
    const phone = await connectWithEdit();
    await sendWithLostReply(phone);
    phone.disconnect();
    await phone.getSchedule().saveSlots([DAWN_SLOT]);
    const { getSchedule } = await connectPhone(phone.services);

    expect(await getSchedule().sendSchedule()).toEqual({ kind: 'sent' });
    expect(getDevice().listSlots()).toEqual([...EDITED_SLOTS, DAWN_SLOT]);
  });

  test('a slot deleted after a lost reply does not come back', async () => {
    const phone = await connectWithEdit();
    await sendWithLostReply(phone);

    await phone.getSchedule().deleteSlot({ slotId: EARLY_SLOT.id, day: null });
    await phone.getSchedule().reload();

    expect(phone.getSchedule()).toMatchObject({ slots: SAMPLE_SLOTS, hasUnsentChanges: true });
  });

  test('nothing is sent when the send cannot be recorded', async () => {
    const { getSchedule, services } = await connectWithEdit();
    services.storage.isWriteFailing = true;

    await expect(getSchedule().sendSchedule()).rejects.toThrow(StorageWriteError);

    expect(getDevice().listSlots()).toEqual(SAMPLE_SLOTS);
  });

  test('a code 9 with no change of content is retried', async () => {
    const { getSchedule } = await connectWithEdit();
    getDevice().replyWithCode(REPLY_CODES.revisionConflict, 'stale', PUT_SCHEDULE);

    expect(await getSchedule().sendSchedule()).toEqual({ kind: 'sent' });
  });

  test('a slot whose program has unsent edits stops the send and names the program', async () => {
    const { getSchedule, programs } = await connectWithEdit();
    await programs.getState().renameProgram('lunch-menu', 'Brunch menu');

    expect(await getSchedule().sendSchedule()).toEqual({ kind: 'unsentPrograms', programIds: ['lunch-menu'] });
    expect(getDevice().listSlots()).toEqual(SAMPLE_SLOTS);
  });
});

describe('another phone', () => {
  test('its week replaces an unedited one', async () => {
    const { getSchedule, connection } = await connectPhone();
    await sendFromOtherPhone(OTHER_SLOTS);

    await connection.status.getState().refresh();

    await waitUntil(() => expect(getSchedule()).toMatchObject({ slots: OTHER_SLOTS, hasUnsentChanges: false }));
  });

  test('its week is not overwritten by a send, and the unsent slots stay', async () => {
    const { getSchedule } = await connectWithEdit();
    await sendFromOtherPhone(OTHER_SLOTS);

    expect(await getSchedule().sendSchedule()).toEqual({ kind: 'conflict', deviceSlots: OTHER_SLOTS });

    expect(getDevice().listSlots()).toEqual(OTHER_SLOTS);
    expect(getSchedule()).toMatchObject({ slots: EDITED_SLOTS, hasConflict: true });
  });

  test('its week is replaced once the operator agrees', async () => {
    const { getSchedule } = await connectWithEdit();
    await sendFromOtherPhone(OTHER_SLOTS);

    await getSchedule().sendSchedule(OTHER_SLOTS);

    expect(getDevice().listSlots()).toEqual(EDITED_SLOTS);
  });

  test('agreeing to replace one week does not cover a later one', async () => {
    const { getSchedule } = await connectWithEdit();
    await sendFromOtherPhone([]);

    expect(await getSchedule().sendSchedule(OTHER_SLOTS)).toEqual({ kind: 'conflict', deviceSlots: [] });
  });

  test('a slot saved while its week is being read is kept', async () => {
    const { getSchedule } = await connectPhone();
    await sendFromOtherPhone(OTHER_SLOTS);
    const releaseReply = getDevice().holdReplies({ method: 'GET', path: '/schedule' });
    const reload = getSchedule().reload();

    await getSchedule().saveSlots([EARLY_SLOT]);
    releaseReply();
    await reload;

    expect(getSchedule()).toMatchObject({ slots: EDITED_SLOTS, hasConflict: true });
  });

  test('taking its week can be undone', async () => {
    const { getSchedule } = await connectWithEdit();
    await sendFromOtherPhone(OTHER_SLOTS);
    const change = await getSchedule().discardChanges();
    expect(getSchedule()).toMatchObject({ slots: OTHER_SLOTS, hasConflict: false });

    await getSchedule().undoChange(change);

    expect(getSchedule().slots).toEqual(EDITED_SLOTS);
  });

  test('its deletion of a program is no conflict with unsent slots', async () => {
    const { getSchedule } = await connectWithEdit();
    const client = getDevice().createClient();
    await client.deleteProgram('lunch-menu', (await client.getProgram('lunch-menu')).revision);

    expect(await getSchedule().sendSchedule()).toEqual({ kind: 'sent' });
    expect(getDevice().listSlots()).toEqual(EDITED_SLOTS.filter(({ programId }) => programId !== 'lunch-menu'));
  });
});

test('a factory reset that no status has reported yet keeps the week for restoring', async () => {
  const { getSchedule } = await connectPhone();
  getDevice().factoryReset();

  await getSchedule().reload();

  expect(getSchedule()).toMatchObject({ slots: SAMPLE_SLOTS, deviceSlots: [], isRestorePending: true });
});
