import { createNodeServices } from '@/dev/services/node/createNodeServices';
import { createSimulatedNetwork, type SimulationOptions } from '@/dev/services/node/simulatedNetwork';
import { createDiscoveryStore } from '@/stores/connect/discoveryStore';
import { createRecentDevicesStore } from '@/stores/connect/recentDevicesStore';

/** The real discovery store of a phone at 127.0.0.2/24 on an in-memory network. It has not been started. */
export function createSimulatedDiscovery(options: SimulationOptions) {
  const network = createSimulatedNetwork(options);
  const services = createNodeServices({ discoveryPort: 0 });
  services.connect.datagram = network;
  services.connect.phone.setWifiNetwork({ ip: '127.0.0.2', prefixLength: 24 });
  const recentDevices = createRecentDevicesStore(services.storage);
  const discovery = createDiscoveryStore(services, recentDevices);
  const listOnlineIds = () =>
    discovery.getState().entries.flatMap(({ device, isOnline }) => (isOnline ? [device.id] : []));
  return { network, services, recentDevices, discovery, listOnlineIds };
}
