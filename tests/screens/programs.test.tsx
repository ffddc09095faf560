import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { createNodeServices } from '@/dev/services/node/createNodeServices';
import { setUpFakeNetwork } from '../support/fakeNetwork';
import { pressButton } from '../support/pressControls';
import { findDeviceProgram } from '../support/programs';
import { connectToDevice, openTab, renderApp } from '../support/renderApp';

const getNetwork = setUpFakeNetwork();

async function openPrograms(services = createNodeServices(getNetwork())) {
  await renderApp(getNetwork(), services);
  await connectToDevice(getNetwork(), SHOP_WINDOW_ID);
  openTab('Programs');
  await screen.findByTestId('program-row-happy-hour');
  return { services, device: getNetwork().getDevice(SHOP_WINDOW_ID) };
}

async function renameHappyHour(name: string) {
  await pressButton('Actions for Happy hour');
  await pressButton('Rename');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton('Save');
}

test('a rename of a synced program reaches the box, trimmed', async () => {
  const { device } = await openPrograms();
  await renameHappyHour('  Late offers ');
  await waitFor(() => expect(findDeviceProgram(device, 'happy-hour')?.name).toBe('Late offers'));
});

test('a name of 41 characters is refused with the limit', async () => {
  await openPrograms();
  await renameHappyHour('x'.repeat(41));
  expect(await screen.findByText('Use at most 40 characters.')).toBeOnTheScreen();
});

test('a failed write is shown, and the typed name stays', async () => {
  const { services } = await openPrograms();
  services.storage.isWriteFailing = true;
  await renameHappyHour('Late offers');
  expect(await screen.findByText('Couldn’t save on this phone')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Late offers');
});

test('a duplicate is listed as on this phone only', async () => {
  await openPrograms();
  await pressButton('Actions for Happy hour');
  await pressButton('Duplicate');
  expect(await screen.findByText('Happy hour (2)')).toBeOnTheScreen();
  expect(screen.getByText('On this phone only')).toBeOnTheScreen();
});

test('Delete names the slots, then removes the program and its slots', async () => {
  const { device } = await openPrograms();
  await pressButton('Actions for Summer sale');
  await pressButton('Delete');
  await screen.findByText(/Its 3 slots will be removed from the schedule:\s+Mon, Tue, Wed, Thu, Fri/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)!);
  await screen.findByText('Deleted “Summer sale”');
  expect(device.listSlots().map(({ programId }) => programId)).not.toContain('summer-sale');
});

test('an unreadable record is reported beside the other programs', async () => {
  const services = createNodeServices(getNetwork());
  services.storage.entries.set(`dotcast/programs/device/${SHOP_WINDOW_ID}/broken`, '{');
  await openPrograms(services);
  expect(screen.getByText(/1 saved program can’t be read/)).toBeOnTheScreen();
});

test('offline, a program that is on the box cannot be deleted', async () => {
  await openPrograms();
  openTab('Home');
  await pressButton('Disconnect');
  await pressButton('Edit programs offline');
  await pressButton(/4 programs/);
  await pressButton('Actions for Happy hour');
  expect(await screen.findByRole('button', { name: /Connect to delete it/ })).toBeDisabled();
});
