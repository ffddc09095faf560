import { useTranslation } from 'react-i18next';
import { useDialog } from '@/context/DialogContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { MAX_PROGRAM_COUNT } from '@/domain/limits';

/** Returns a function that tells whether `addedCount` more programs fit, and names the limit if they do not. */
export function useProgramLimit(): (addedCount?: number) => boolean {
  const { t } = useTranslation();
  const { programs } = useWorkspace();
  const showDialog = useDialog();

  return (addedCount = 1) => {
    if (programs.getState().programs.length + addedCount <= MAX_PROGRAM_COUNT) return true;
    void showDialog({
      title: t('programs.limit.title'),
      message: t('programs.limit.message', { limit: MAX_PROGRAM_COUNT }),
      actions: [],
      cancelLabel: t('common.ok'),
    });
    return false;
  };
}
