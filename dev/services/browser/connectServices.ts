import type { ConnectServices } from '@/services/connectServices';

export function createBrowserConnectServices(): ConnectServices {
  return {};
}
