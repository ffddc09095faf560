import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BAR_TICKER, LOBBY_WALL } from '@/dev/fake-device/profiles';
import { createNodeServices } from '@/dev/services/node/createNodeServices';
import { createReply, createSimulatedNetwork } from '@/dev/services/node/simulatedNetwork';
import { HOTSPOT_PASSWORD, LOBBY_WALL_PASSWORD } from '@/dev/testPasswords';
import { setUpFakeNetwork } from '../support/fakeNetwork';
import { pressButton } from '../support/pressControls';
import { renderApp } from '../support/renderApp';

const getNetwork = setUpFakeNetwork({ profiles: [BAR_TICKER, LOBBY_WALL] });

const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });

async function scanCode(text: string) {
  await pressButton('Scan');
  fireEvent(await screen.findByTestId('scanner-view'), 'code', text);
}

async function renderOnSimulatedNetwork(options: Parameters<typeof createSimulatedNetwork>[0]) {
  const network = createSimulatedNetwork(options);
  const services = createNodeServices(getNetwork());
  services.connect.datagram = network;
  await renderApp(getNetwork(), services);
  return { network, services };
}

test('a locked box refuses a wrong password beside the field, then accepts the right one', async () => {
  await renderApp(getNetwork());
  await pressButton(/^Lobby wall, Online, .*Needs a password$/);

  fireEvent.changeText(await screen.findByLabelText('Password'), 'wrong');
  await pressButton('Sign in');
  expect(await screen.findByText('Wrong password. Check it and try again.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Password'), LOBBY_WALL_PASSWORD);
  await pressButton('Sign in');

  expect(await findHomeTab()).toBeOnTheScreen();
});

test('a malformed address shows what one looks like, keeps the text and sends nothing', async () => {
  await renderApp(getNetwork());

  fireEvent.changeText(screen.getByLabelText('Manual IP'), '127.0.1');
  await pressButton('Connect');

  expect(screen.getByText(/^An address looks like 192\.168\.1\.50/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Manual IP')).toHaveDisplayValue('127.0.1');
  expect(getNetwork().devices.flatMap(({ requests }) => requests)).toEqual([]);
});

test('with no box on the Wi-Fi, the empty state offers Retry and offline editing', async () => {
  await renderOnSimulatedNetwork({});

  expect(await screen.findByText('No devices found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit programs offline' })).toBeOnTheScreen();
});

test('rows that change while the list is touched stay as they are until the finger lifts', async () => {
  const { network, services } = await renderOnSimulatedNetwork({ replies: [createReply(3)] });
  const row = await screen.findByTestId('device-row-SN3');
  fireEvent(row, 'touchStart');

  network.repliesByIp.clear();
  network.repliesByIp.set('127.0.1.4', createReply(4).text);
  await act(async () => services.connect.phone.setWifiNetwork({ ip: '127.0.1.6', prefixLength: 29 }));
  expect(screen.getByTestId('device-row-SN3')).toBeOnTheScreen();
  fireEvent(row, 'touchEnd');

  expect(screen.queryByTestId('device-row-SN3')).not.toBeOnTheScreen();
  expect(await screen.findByTestId('device-row-SN4')).toBeOnTheScreen();
});

test('discovery has no socket while the scanner is open, and resumes when it closes', async () => {
  const { network } = await renderOnSimulatedNetwork({ replies: [createReply(3)] });
  await screen.findByTestId('device-row-SN3');

  await pressButton('Scan');
  await screen.findByTestId('scanner-view');
  expect(network.countOpenSockets()).toBe(0);
  await pressButton('Close');

  await waitFor(() => expect(network.countOpenSockets()).toBeGreaterThan(0));
});

test('a blocked camera starts once it has been allowed in the settings', async () => {
  const { connect, lifecycle } = await renderApp(getNetwork());
  connect.phone.state.cameraPermission = 'blocked';
  await pressButton('Scan');
  await pressButton('Open settings');
  expect(connect.phone.state.openedSettings).toBe('app');

  connect.phone.state.cameraPermission = 'granted';
  await act(async () => lifecycle.setForeground(true));

  expect(await screen.findByTestId('scanner-view')).toBeOnTheScreen();
  await pressButton('Close');
});

test('a hotspot code with permission refused shows the SSID and password to join manually', async () => {
  const { connect } = await renderApp(getNetwork());
  connect.phone.state.joinPermission = 'refused';

  await scanCode(getNetwork().getDevice(BAR_TICKER.id).hotspotCode);
  await pressButton('Continue');

  expect(await screen.findByText(HOTSPOT_PASSWORD)).toBeOnTheScreen();
  expect(screen.getByText('LED-2B88')).toBeOnTheScreen();
  expect(screen.getByText('Join manually')).toBeOnTheScreen();
});
