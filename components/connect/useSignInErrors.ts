import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DeviceUnreachableError } from '@/api/errors';
import { useAppStores } from '@/context/AppStoresContext';
import { useToast } from '@/context/ToastContext';
import { useErrorMessage, type ErrorMessage } from '@/hooks/useErrorMessage';
import { IdentityMismatchError } from '@/stores/connect/locateDevice';

/** Like `useErrorMessage`, with the next steps that apply before a session exists. */
export function useSignInErrorMessage(): (error: unknown, deviceName: string) => ErrorMessage {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return useCallback(
    (error, deviceName) => {
      if (error instanceof IdentityMismatchError) {
        return {
          title: t('errors.wrongDevice.title'),
          description: t('connect.failure.mismatch', { device: deviceName }),
        };
      }
      const message = getErrorMessage(error, deviceName);
      return error instanceof DeviceUnreachableError
        ? { ...message, description: t('connect.failure.unreachable') }
        : message;
    },
    [t, getErrorMessage],
  );
}

/** Shows a failed sign-in as a toast with Retry, until the next request begins or Connect is left. */
export function useSignInFailureToast(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const getMessage = useSignInErrorMessage();
  const failure = useStore(useAppStores().connect.signIn, (state) => state.failure);

  useEffect(() => {
    if (!failure) return;
    const controller = new AbortController();
    const action = { label: t('common.retry'), onPress: failure.retry };
    showToast({ tone: 'error', ...getMessage(failure.error, failure.name), action, signal: controller.signal });
    return () => controller.abort();
  }, [failure, t, showToast, getMessage]);
}
