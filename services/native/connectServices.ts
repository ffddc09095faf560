import type { ConnectServices } from '@/services/connectServices';

export function createNativeConnectServices(): ConnectServices {
  return {};
}
