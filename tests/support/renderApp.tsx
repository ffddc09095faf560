import { fireEvent, render, screen } from '@testing-library/react-native';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import path from 'node:path';
import { AppRoot } from '@/context/AppRoot';
import type { FakeNetwork } from '@/dev/fake-device/fakeNetwork';
import { createNodeServices } from '@/dev/services/node/createNodeServices';

const createRouteContext = () => requireContext(path.resolve(__dirname, '../../app'), true, /\.tsx$/);

// Transforming the app is slow on a cold cache, so it happens here and not within the first test's timeout.
const preloadContext = createRouteContext();
preloadContext.keys().forEach(preloadContext);

/** Renders the real app on fake services. Pass the `services` of an earlier render to model a restart. */
export async function renderApp(network: FakeNetwork, services = createNodeServices(network)) {
  // Replies and timers update the stores at any moment, as they do on a phone, and not only inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // On Android, expo-router restores the previous route when it is given the same context again.
  render(<AppRoot services={services} routeContext={createRouteContext()} />);
  await screen.findByTestId('manual-address');
  return services;
}

/** Signs in, by address, to a device without a password. */
export async function connectToDevice(network: FakeNetwork, deviceId: string) {
  const { ip, port } = network.getDevice(deviceId).address;
  fireEvent.changeText(screen.getByTestId('manual-address'), `${ip}:${port}`);
  fireEvent(screen.getByTestId('manual-address'), 'submitEditing');
  await screen.findByRole('tab', { name: 'Home' });
}

export function openTab(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
}
