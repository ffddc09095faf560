import { router } from 'expo-router';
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

/** Shows a failed sign-in as a toast with the next step, until the next request begins or Connect is left. */
export function useSignInFailureToast(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const getMessage = useSignInErrorMessage();
  const failure = useStore(useAppStores().connect.signIn, (state) => state.failure);

  useEffect(() => {
    if (!failure) return;
    const controller = new AbortController();
    const { error, request, retry } = failure;
    // The phone keeps no hotspot password, so after a restart only the code on the box can join its network.
    const needsScan =
      request.origin === 'row' &&
      request.target.connectionKind === 'hotspot' &&
      error instanceof DeviceUnreachableError;
    const scanAction = { label: t('connect.scan.action'), onPress: () => router.navigate('/scan') };
    const nextStep = needsScan
      ? { description: t('connect.failure.hotspot'), action: scanAction }
      : { action: { label: t('common.retry'), onPress: retry } };
    showToast({ tone: 'error', ...getMessage(error, request.name), ...nextStep, signal: controller.signal });
    return () => controller.abort();
  }, [failure, t, showToast, getMessage]);
}
