import { fireEvent, render, screen } from '@testing-library/react-native';
import requireContext from 'expo-router/build/testing-library/require-context-ponyfill';
import path from 'node:path';
import { AppRoot } from '@/context/AppRoot';
import type { FakeNetwork } from '@/dev/fake-device/fakeNetwork';
import { createNodeServices } from '@/dev/services/node/createNodeServices';

const routeContext = requireContext(path.resolve(__dirname, '../../app'), true, /\.tsx$/);
// Transforming the app is slow on a cold cache, so it happens here and not within the first test's timeout.
routeContext.keys().forEach(routeContext);

/** Renders the real app on fake services. Pass the `services` of an earlier render to model a restart. */
export async function renderApp(network: FakeNetwork, services = createNodeServices(network)) {
  render(<AppRoot services={services} routeContext={routeContext} />);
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
