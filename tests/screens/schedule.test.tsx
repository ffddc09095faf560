import { screen } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';
import { BAR_TICKER, BAR_TICKER_ID, SHOP_WINDOW, SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { SAMPLE_SLOTS } from '@/dev/sample-content/schedule';
import { setUpFakeNetwork } from '../support/fakeNetwork';
import { pressByLabel } from '../support/pressControls';
import { connectToDevice, openTab, renderApp } from '../support/renderApp';

const getNetwork = setUpFakeNetwork({ profiles: [SHOP_WINDOW, BAR_TICKER] });
const getDevice = () => getNetwork().getDevice(SHOP_WINDOW_ID);

const MONDAY_SALE = 'Summer sale, Monday 09:00 to 12:00';
const MONDAY_LUNCH = 'Lunch menu, Monday 12:00 to 15:00';

const setClockFormat = (uses24hourClock) =>
  jest.mocked(useCalendars).mockReturnValue([{ uses24hourClock, timeZone: 'UTC' }] as never);

async function openSchedule(deviceId = SHOP_WINDOW_ID) {
  await renderApp(getNetwork());
  await connectToDevice(getNetwork(), deviceId);
  openTab('Schedule');
}

async function replaceDeviceSlots(slots) {
  await getDevice().createClient().saveSchedule(slots, getDevice().getStatus().revisions.schedule);
}

async function deleteMondaySale() {
  await pressByLabel(MONDAY_SALE);
  await pressByLabel('Monday only');
  await pressByLabel('Delete');
  await screen.findByText('Changes not sent');
}

afterEach(() => setClockFormat(true));

test('a slot deleted for one day stays on the others, and Undo returns it', async () => {
  await openSchedule();

  await deleteMondaySale();
  expect(screen.queryByLabelText(MONDAY_SALE, { includeHiddenElements: true })).toBeNull();
  expect(await screen.findByLabelText('Summer sale, Tuesday 09:00 to 12:00')).toBeOnTheScreen();
  await pressByLabel('Undo');

  expect(await screen.findByLabelText(MONDAY_SALE)).toBeOnTheScreen();
});

test('a slot that touches the next one can be saved', async () => {
  await openSchedule();
  await pressByLabel(MONDAY_LUNCH);
  await pressByLabel('Monday only');

  await pressByLabel('Save');

  expect(await screen.findByText('Changes not sent')).toBeOnTheScreen();
});

test('a slot without days cannot be saved, and the form says why', async () => {
  await openSchedule();
  await pressByLabel('Summer sale, Saturday 10:00 to 17:00');

  await pressByLabel('Saturday');

  expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

test('00:30 and 12:30 reopen as 12:30 AM and 12:30 PM on a 12-hour phone', async () => {
  setClockFormat(false);
  await replaceDeviceSlots([{ id: 'night', days: [1], start: '00:30', end: '12:30', programId: 'night-clock' }]);
  await openSchedule();
  await pressByLabel('Monday, 1 slot');

  await pressByLabel('Night clock, Monday 12:30 AM to 12:30 PM');

  expect(await screen.findByLabelText('Start, 12:30 AM')).toBeOnTheScreen();
  expect(screen.getByLabelText('End, 12:30 PM')).toBeOnTheScreen();
});

test('the week of another phone is replaced only after the operator agrees', async () => {
  await openSchedule();
  await deleteMondaySale();
  await replaceDeviceSlots([]);

  await pressByLabel('Send to device');
  await screen.findByText('Another phone changed the schedule');
  expect(getDevice().listSlots()).toEqual([]);
  await pressByLabel('Replace it with mine');

  await screen.findByText('The box is up to date');
  expect(getDevice().listSlots()).toHaveLength(SAMPLE_SLOTS.length);
});

test('a send warns first when the screen would be black between slots', async () => {
  getNetwork().getDevice(BAR_TICKER_ID).seedContent({ programCount: 1 });
  await openSchedule(BAR_TICKER_ID);

  await pressByLabel('Send to device');

  expect(await screen.findByText('The screen will be black between slots')).toBeOnTheScreen();
});

test('a failure among the unsent programs says which reached the box, and sends no schedule', async () => {
  const device = getNetwork().getDevice(BAR_TICKER_ID);
  device.seedContent({ programCount: 2, slotCount: 2 });
  await openSchedule(BAR_TICKER_ID);
  await screen.findByLabelText(/^Program 1, Monday/);
  await screen.findByLabelText(/^Program 2, Tuesday/);
  device.factoryReset();
  device.replyWithCode(7, 'full', { method: 'PUT', path: '/programs/seed-program-2' });
  await screen.findByText('Changes not sent');

  await pressByLabel('Send to device');
  await pressByLabel('Send anyway');
  await pressByLabel('Send programs and schedule');

  expect(
    await screen.findByText('Only “Program 1” reached the box. It keeps its previous schedule.'),
  ).toBeOnTheScreen();
  expect(device.listSlots()).toEqual([]);
});

test('with no programs, the empty state leads to creating one', async () => {
  await openSchedule(BAR_TICKER_ID);

  await pressByLabel('Create a program');

  expect(await screen.findByText('New program')).toBeOnTheScreen();
});
