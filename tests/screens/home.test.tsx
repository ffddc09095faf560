import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SHOP_WINDOW_ID } from '@/dev/fake-device/profiles';
import { HAPPY_HOUR_PROGRAM } from '@/dev/sample-content/programs';
import { createNodeServices } from '@/dev/services/node/createNodeServices';
import { pressBack, setUpBackButton } from '../support/backButton';
import { setUpFakeNetwork } from '../support/fakeNetwork';
import { setUpPhones } from '../support/programs';
import { connectToDevice, renderApp } from '../support/renderApp';

const getNetwork = setUpFakeNetwork();
const startPhone = setUpPhones(getNetwork);
setUpBackButton();

async function openHome() {
  await renderApp(getNetwork());
  await connectToDevice(getNetwork(), SHOP_WINDOW_ID);
  return getNetwork().getDevice(SHOP_WINDOW_ID);
}

test('an unknown code shows the message of the box as plain text', async () => {
  const device = await openHome();
  device.replyWithCode(99, '<b>Panel too hot</b>', { path: '/playback/pause' });
  fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
  expect(await screen.findByText('<b>Panel too hot</b>')).toBeOnTheScreen();
});

test('a screen that is off can be turned on from Home', async () => {
  const device = getNetwork().getDevice(SHOP_WINDOW_ID);
  await device.createClient().setPower({ mode: 'manual', on: false, onTime: null, offTime: null });
  await openHome();
  fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));
  await waitFor(() => expect(device.getStatus().power.on).toBe(true));
});

test('Stop returns the screen to the schedule', async () => {
  const device = getNetwork().getDevice(SHOP_WINDOW_ID);
  device.setClock(Date.UTC(2027, 0, 13, 10), 'UTC');
  await device.createClient().showTestPattern('red');
  await openHome();
  fireEvent.press(screen.getByRole('button', { name: 'Stop' }));
  expect(await screen.findByText('Scheduled until 12:00')).toBeOnTheScreen();
});

test('the preview shows the box’s version of a program, not the edits that the phone has not sent', async () => {
  const services = createNodeServices(getNetwork());
  const phone = await startPhone(SHOP_WINDOW_ID, services);
  await phone.connect();
  await phone.getState().saveProgram({ ...HAPPY_HOUR_PROGRAM, layers: [] });
  phone.disconnect();
  await getNetwork().getDevice(SHOP_WINDOW_ID).createClient().playProgram(HAPPY_HOUR_PROGRAM.id, true);

  await renderApp(getNetwork(), services);
  await connectToDevice(getNetwork(), SHOP_WINDOW_ID);
  fireEvent(screen.getByTestId('fitted-box'), 'layout', { nativeEvent: { layout: { width: 320 } } });

  expect(await screen.findByTestId('layer-scroll', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('Back closes the remote and stays on Home', async () => {
  await openHome();
  fireEvent.press(screen.getByRole('button', { name: 'Remote' }));
  await screen.findByRole('button', { name: 'OK' });
  act(pressBack);
  await waitFor(() => expect(screen.queryByText('OK')).toBeNull());
  expect(screen.getByRole('button', { name: 'Disconnect' })).toBeOnTheScreen();
});

test('Disconnect returns to Connect', async () => {
  await openHome();
  fireEvent.press(screen.getByRole('button', { name: 'Disconnect' }));
  expect(await screen.findByTestId('manual-address')).toBeOnTheScreen();
});
