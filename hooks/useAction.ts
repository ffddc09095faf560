import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceRefusedError, RequestCancelledError } from '@/api/errors';
import { useOptionalConnection } from '@/context/ConnectionContext';
import { useToast } from '@/context/ToastContext';
import { useErrorMessage } from './useErrorMessage';

interface Action {
  /** Runs `task` and never rejects: a failure shows a toast whose Retry runs all of `task` again. */
  run: (task: () => Promise<unknown>) => Promise<void>;
  isBusy: boolean;
}

/** Runs what the operator asked for, with a busy flag for the control that was pressed. */
export function useAction(): Action {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const signal = useOptionalConnection()?.signal;
  const [pendingCount, setPendingCount] = useState(0);

  const run = useCallback(
    async function runTask(task: () => Promise<unknown>): Promise<void> {
      setPendingCount((count) => count + 1);
      try {
        await task();
      } catch (error) {
        if (error instanceof RequestCancelledError) return;
        const retryAction = { label: t('common.retry'), onPress: () => void runTask(task) };
        const action = error instanceof DeviceRefusedError ? undefined : retryAction;
        showToast({ tone: 'error', ...getErrorMessage(error), action, signal });
      } finally {
        setPendingCount((count) => count - 1);
      }
    },
    [t, showToast, getErrorMessage, signal],
  );

  return { run, isBusy: pendingCount > 0 };
}
