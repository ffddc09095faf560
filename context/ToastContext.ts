import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ToastRequest {
  tone: 'success' | 'error' | 'info';
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
  /** Removes the toast when it aborts, so that its action cannot outlive a connection. */
  signal?: AbortSignal;
  /** By default a toast covers the header. */
  isBelowHeader?: boolean;
}

/** Shows a toast, replacing the one on screen. */
export type ShowToast = (request: ToastRequest) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
