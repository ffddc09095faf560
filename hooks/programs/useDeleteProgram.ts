import { useTranslation } from 'react-i18next';
import { useOptionalConnection } from '@/context/ConnectionContext';
import { useDialog } from '@/context/DialogContext';
import { useToast } from '@/context/ToastContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { getOnScreenProgramId } from '@/domain/programs/onScreen';
import type { StoredProgram } from '@/domain/programs/programRecord';
import { useSlotText } from '../schedule/useSlotText';

const MAX_LISTED_SLOT_COUNT = 6;

/** Returns a function that asks, names the program's slots, and deletes. It resolves to whether the program is gone. */
export function useDeleteProgram(): (programId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatTimes } = useSlotText();
  const { programs, schedule } = useWorkspace();
  const connection = useOptionalConnection();
  const showDialog = useDialog();
  const showToast = useToast();

  function describeEffects({ id, isOnDevice }: StoredProgram): string {
    const paragraphs: string[] = [t(isOnDevice ? 'programs.delete.fromBoth' : 'programs.delete.fromPhone')];
    if (connection && getOnScreenProgramId(connection.status.getState().status) === id) {
      paragraphs.push(t('programs.delete.onScreen'));
    }
    const { slots, deviceSlots } = schedule.getState();
    const lines = [...new Set([...slots, ...deviceSlots].filter((slot) => slot.programId === id).map(formatTimes))];
    if (lines.length > 0) {
      const heading = t('programs.delete.slots', { count: lines.length });
      const ellipsis = lines.length > MAX_LISTED_SLOT_COUNT ? ['…'] : [];
      paragraphs.push([heading, ...lines.slice(0, MAX_LISTED_SLOT_COUNT), ...ellipsis].join('\n'));
    }
    return paragraphs.join('\n\n');
  }

  async function confirmDeletion(title: string, message: string, label: string): Promise<boolean> {
    return (await showDialog({ title, message, actions: [{ value: 'delete', label, variant: 'danger' }] })) !== null;
  }

  return async (programId) => {
    const program = programs.getState().programsById.get(programId);
    if (!program) return true;
    const { name } = program;
    if (program.isOnDevice && !connection) {
      showToast({ tone: 'info', title: t('programs.menu.needsConnection') });
      return false;
    }

    const title = t('programs.delete.title', { name });
    if (!(await confirmDeletion(title, describeEffects(program), t('common.delete')))) return false;
    while ((await programs.getState().deleteProgram(programId)) === 'conflict') {
      const changedTitle = t('programs.delete.changedTitle', { name });
      if (!(await confirmDeletion(changedTitle, t('programs.delete.changedMessage'), t('programs.delete.anyway')))) {
        return false;
      }
    }
    showToast({ tone: 'success', title: t('programs.delete.done', { name }) });
    return true;
  };
}
