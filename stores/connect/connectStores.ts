import type { Services } from '@/services/services';
import type { SessionStore } from '../session/sessionStore';

export type ConnectStores = Record<string, never>;

export function createConnectStores(_options: { services: Services; session: SessionStore }): ConnectStores {
  return {};
}
