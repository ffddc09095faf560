import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/context/ToastContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { MediaItem } from '@/domain/media';

/** Resolves to the ids that the picked files will have as media; to none if the picker is cancelled or fails. */
type PickAndUpload = (options?: { kind?: MediaItem['kind'] }) => Promise<string[]>;

/** Opens the photo library and queues the selection for the connected device. */
export function usePickAndUpload(): PickAndUpload {
  const { t } = useTranslation();
  const showToast = useToast();
  const { uploads } = useWorkspace();

  return useCallback(
    async ({ kind } = {}) => {
      try {
        return await uploads.getState().pickFiles(kind);
      } catch {
        showToast({
          tone: 'error',
          title: t('uploads.pickerFailed.title'),
          description: t('uploads.pickerFailed.description'),
        });
        return [];
      }
    },
    [t, showToast, uploads],
  );
}
