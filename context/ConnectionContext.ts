import { createContext, useContext } from 'react';
import type { Connection } from '@/stores/session/connection';
import { useRequiredContext } from './useRequiredContext';

export const ConnectionContext = createContext<Connection | null>(null);

export function useConnection(): Connection {
  return useRequiredContext(ConnectionContext, 'ConnectionContext');
}

/** For components that also work offline. */
export function useOptionalConnection(): Connection | null {
  return useContext(ConnectionContext);
}
