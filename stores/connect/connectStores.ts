import type { Services } from '@/services/services';
import type { SessionStore } from '../session/sessionStore';
import { createRecentDevicesStore, type RecentDevicesStore } from './recentDevicesStore';

export interface ConnectStores {
  recentDevices: RecentDevicesStore;
}

export function createConnectStores({
  services,
  session,
}: {
  services: Services;
  session: SessionStore;
}): ConnectStores {
  const recentDevices = createRecentDevicesStore(services.storage);
  session.subscribe(({ connection }) => {
    if (connection) recentDevices.getState().rememberDevice(connection.device);
  });
  return { recentDevices };
}
