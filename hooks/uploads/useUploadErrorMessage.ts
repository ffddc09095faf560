import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/FormatContext';
import { MAX_FILE_BYTES } from '@/domain/limits';
import { UploadRefusedError, type UploadRefusal } from '@/domain/upload/refusal';
import type { Formatters } from '@/locales/formatters';
import { useErrorMessage, type ErrorMessage } from '../useErrorMessage';

function formatValues(refusal: UploadRefusal, { formatBytes }: Formatters): Record<string, string> {
  switch (refusal.reason) {
    case 'tooLarge':
      return { size: formatBytes(refusal.bytes), limit: formatBytes(MAX_FILE_BYTES) };
    case 'storageFull':
      return { size: formatBytes(refusal.neededBytes) };
    case 'unsupportedCodec':
      return { codec: refusal.codec.toUpperCase() };
    default:
      return {};
  }
}

/** Returns a function that translates the error of a failed upload into its cause and the next step. */
export function useUploadErrorMessage(): (error: unknown) => ErrorMessage {
  const { t } = useTranslation();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();

  return useCallback(
    (error) => {
      if (!(error instanceof UploadRefusedError)) return getErrorMessage(error);
      const { reason } = error.refusal;
      const replace = formatValues(error.refusal, format);
      return {
        title: t(`uploads.refusal.${reason}.title`, { replace }),
        description: t(`uploads.refusal.${reason}.description`, { replace }),
      };
    },
    [t, format, getErrorMessage],
  );
}
