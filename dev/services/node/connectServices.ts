import type { ConnectServices } from '@/services/connectServices';

export function createNodeConnectServices(_discoveryPort: number): ConnectServices {
  return {};
}
