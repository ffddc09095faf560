import { useCallback, type ReactNode } from 'react';
import { ToastContext, useToast, type ShowToast } from '@/context/ToastContext';

/** Keeps the toasts of `children` off the header, for a screen whose header is in constant use. */
export function ToastsBelowHeader({ children }: { children: ReactNode }): ReactNode {
  const showToast = useToast();
  const showBelowHeader = useCallback<ShowToast>(
    (request) => showToast({ ...request, isBelowHeader: true }),
    [showToast],
  );

  return <ToastContext value={showBelowHeader}>{children}</ToastContext>;
}
