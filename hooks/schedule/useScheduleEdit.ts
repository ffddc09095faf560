import { useTranslation } from 'react-i18next';
import { useConnection } from '@/context/ConnectionContext';
import { useToast } from '@/context/ToastContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { MAX_SLOT_COUNT } from '@/domain/limits';
import { InvalidWeekError, type WeekChange } from '@/domain/schedule/weekEdits';
import { useAction } from '../useAction';

interface ScheduleEdit {
  /** Runs `edit` and never rejects. With `undoTitle`, a toast of that title then offers Undo. */
  runEdit: (edit: () => Promise<WeekChange>, options?: { undoTitle?: string; onDone?: () => void }) => Promise<void>;
  isBusy: boolean;
}

export function useScheduleEdit(): ScheduleEdit {
  const { t } = useTranslation();
  const { schedule } = useWorkspace();
  const { signal } = useConnection();
  const showToast = useToast();
  const { run, isBusy } = useAction();

  const runEdit: ScheduleEdit['runEdit'] = (edit, { undoTitle, onDone } = {}) =>
    run(async () => {
      try {
        const change = await edit();
        onDone?.();
        if (undoTitle === undefined) return;
        const undoChange = (): void => void runEdit(() => schedule.getState().undoChange(change));
        showToast({ tone: 'info', title: undoTitle, action: { label: t('common.undo'), onPress: undoChange }, signal });
      } catch (error) {
        if (!(error instanceof InvalidWeekError)) throw error;
        const description = t(`schedule.invalid.${error.reason}`, { limit: MAX_SLOT_COUNT });
        showToast({ tone: 'error', title: t('schedule.invalid.title'), description, signal });
      }
    });

  return { runEdit, isBusy };
}
