import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceRefusedError, DeviceUnreachableError, NotPlayerError } from '@/api/errors';
import { useOptionalConnection } from '@/context/ConnectionContext';
import { getReplyCodeName, type ReplyCodeName } from '@/domain/replyCode';
import { StorageWriteError } from '@/storage/recordStorage';

export interface ErrorMessage {
  title: string;
  description: string;
}

function getErrorKey(error: unknown): ReplyCodeName | 'unreachable' | 'notPlayer' | 'storageWrite' | 'unknown' {
  if (error instanceof DeviceRefusedError) return getReplyCodeName(error.code) ?? 'unknown';
  if (error instanceof DeviceUnreachableError) return 'unreachable';
  if (error instanceof NotPlayerError) return 'notPlayer';
  return error instanceof StorageWriteError ? 'storageWrite' : 'unknown';
}

/** Returns a function that translates an error into its cause and the next step. */
export function useErrorMessage(): (error: unknown, deviceName?: string) => ErrorMessage {
  const { t } = useTranslation();
  const connectedName = useOptionalConnection()?.device.name;

  return useCallback(
    (error, deviceName) => {
      const key = getErrorKey(error);
      if (key === 'unknown' && error instanceof DeviceRefusedError) {
        return { title: t('errors.refused'), description: error.deviceMessage };
      }
      const device = deviceName ?? connectedName ?? t('errors.unnamedDevice');
      return { title: t(`errors.${key}.title`, { device }), description: t(`errors.${key}.description`) };
    },
    [t, connectedName],
  );
}
