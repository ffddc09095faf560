import { SAMPLE_SLOTS } from '@/dev/sample-content/schedule';
import { createNodeServices } from '@/dev/services/node/createNodeServices';
import { StorageWriteError } from '@/storage/recordStorage';
import { waitUntil } from '@/tests/support/appStores';
import { DAWN_SLOT, EARLY_SLOT, setUpSchedule } from '@/tests/support/schedule';

const { getNetwork, getDevice, connectPhone } = setUpSchedule();
const RECORD_KEY = 'dotcast/schedules/SN7F21';
const findSlot = (slots, slotId) => slots.find(({ id }) => id === slotId);

test('the first connection loads the week of the device', async () => {
  const { getSchedule } = await connectPhone();

  expect(getSchedule()).toMatchObject({ slots: SAMPLE_SLOTS, deviceSlots: SAMPLE_SLOTS, hasUnsentChanges: false });
});

test('an unsent slot survives an app restart and stays off the device', async () => {
  const phone = await connectPhone();
  await phone.getSchedule().saveSlots([EARLY_SLOT]);
  phone.disconnect();

  const { getSchedule } = await connectPhone(phone.services);

  expect(getSchedule()).toMatchObject({ slots: [...SAMPLE_SLOTS, EARLY_SLOT], hasUnsentChanges: true });
  expect(getDevice().listSlots()).toEqual(SAMPLE_SLOTS);
});

test('concurrent and repeated saves keep each slot once', async () => {
  const { getSchedule } = await connectPhone();

  await Promise.all([EARLY_SLOT, DAWN_SLOT, EARLY_SLOT].map((slot) => getSchedule().saveSlots([slot])));

  expect(getSchedule().slots).toEqual([...SAMPLE_SLOTS, EARLY_SLOT, DAWN_SLOT]);
});

test('a save that cannot be stored rejects and does not show', async () => {
  const { getSchedule, services } = await connectPhone();
  services.storage.isWriteFailing = true;

  await expect(getSchedule().saveSlots([EARLY_SLOT])).rejects.toThrow(StorageWriteError);

  expect(getSchedule().slots).toEqual(SAMPLE_SLOTS);
});

test('an overlapping slot is refused', async () => {
  const { getSchedule } = await connectPhone();

  await expect(getSchedule().saveSlots([{ ...EARLY_SLOT, end: '09:01' }])).rejects.toMatchObject({ reason: 'overlap' });
});

test('slot 701 is refused', async () => {
  getDevice().seedContent({ slotCount: 700 });
  const { getSchedule } = await connectPhone();

  await expect(getSchedule().saveSlots([{ ...EARLY_SLOT, start: '23:30', end: '24:00' }])).rejects.toMatchObject({
    reason: 'tooManySlots',
  });
});

test('an edit of one day leaves the other days of the slot unchanged', async () => {
  const { getSchedule } = await connectPhone();
  const mondaySlot = { ...EARLY_SLOT, start: '08:00', end: '11:00' };

  await getSchedule().saveSlots([mondaySlot], { slotId: 'weekday-sale', day: 1 });

  expect(findSlot(getSchedule().slots, 'weekday-sale')).toMatchObject({ days: [2, 3, 4, 5], start: '09:00' });
  expect(getSchedule().slots).toContainEqual(mondaySlot);
});

test('undoing a deletion keeps a slot added since', async () => {
  const { getSchedule } = await connectPhone();
  const change = await getSchedule().deleteSlot({ slotId: 'weekday-sale', day: 3 });
  await getSchedule().saveSlots([EARLY_SLOT]);

  await getSchedule().undoChange(change);

  expect(new Set(getSchedule().slots)).toEqual(new Set([...SAMPLE_SLOTS, EARLY_SLOT]));
});

test('an undo into time that another slot has taken is refused', async () => {
  const { getSchedule } = await connectPhone();
  const change = await getSchedule().deleteSlot({ slotId: 'weekday-sale', day: null });
  await getSchedule().saveSlots([{ ...EARLY_SLOT, end: '10:00' }]);

  await expect(getSchedule().undoChange(change)).rejects.toMatchObject({ reason: 'overlap' });
});

test('deleting a program removes its sent and unsent slots on the phone and the device', async () => {
  const { getSchedule, programs } = await connectPhone();
  await getSchedule().saveSlots([EARLY_SLOT]);
  const expectedSlots = SAMPLE_SLOTS.filter(({ programId }) => programId !== 'happy-hour');

  await programs.getState().deleteProgram('happy-hour');

  await waitUntil(() => expect(getSchedule()).toMatchObject({ slots: expectedSlots, hasUnsentChanges: false }));
  expect(getDevice().listSlots()).toEqual(expectedSlots);
});

test('a version 1 record loads with its unsent slot', async () => {
  const services = createNodeServices(getNetwork());
  services.storage.entries.set(
    RECORD_KEY,
    '{"version":1,"data":{"slots":[{"id":"a","days":[6,7],"start":"22:00","end":"24:00","programId":"night-clock"}],' +
      '"baseSlots":[],"sentSlots":null,"storageId":"storage-1","isRestorePending":false}}',
  );

  const { getSchedule } = await connectPhone(services);

  expect(getSchedule().slots).toEqual([
    { id: 'a', days: [6, 7], start: '22:00', end: '24:00', programId: 'night-clock' },
  ]);
});

test('a record of a later release is never overwritten', async () => {
  const services = createNodeServices(getNetwork());
  const text = '{"version":2,"data":{}}';
  services.storage.entries.set(RECORD_KEY, text);
  const { getSchedule } = await connectPhone(services);

  await expect(getSchedule().saveSlots([EARLY_SLOT])).rejects.toThrow(StorageWriteError);

  expect(getSchedule()).toMatchObject({ slots: SAMPLE_SLOTS, isRecordUnreadable: true });
  expect(services.storage.entries.get(RECORD_KEY)).toBe(text);
});

test('unsent slots return once a failed read of the record succeeds', async () => {
  const phone = await connectPhone();
  await phone.getSchedule().saveSlots([EARLY_SLOT]);
  phone.disconnect();
  const { storage } = phone.services;
  const { getItem } = storage;
  storage.getItem = (key) => (key === RECORD_KEY ? Promise.reject(new Error('database is locked')) : getItem(key));
  const { getSchedule } = await connectPhone(phone.services);
  storage.getItem = getItem;

  await getSchedule().saveSlots([DAWN_SLOT]);

  expect(getSchedule().slots).toEqual([...SAMPLE_SLOTS, EARLY_SLOT, DAWN_SLOT]);
});
