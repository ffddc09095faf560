import { useTranslation } from 'react-i18next';
import { useConnection } from '@/context/ConnectionContext';
import { useDialog } from '@/context/DialogContext';
import { useFormat } from '@/context/FormatContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ScheduleSlot } from '@/domain/slot';
import { useSendPrograms } from '../programs/useSendPrograms';
import { useScheduleEdit } from './useScheduleEdit';

/** Told the ids of the programs that are about to be sent ahead of the week. */
type OnSendPrograms = (programIds: string[]) => void;

/**
 * Returns a function that sends the week, and asks about another phone's changes and about unsent programs on the
 * way. It resolves to `true` once the device has the week, and is safe to repeat after it rejects.
 */
export function useDeliverWeek(): (onSendPrograms?: OnSendPrograms) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatNames } = useFormat();
  const { schedule, programs } = useWorkspace();
  const { status } = useConnection();
  const showDialog = useDialog();
  const sendPrograms = useSendPrograms();
  const { runEdit } = useScheduleEdit();

  async function confirmReplace(deviceSlots: ScheduleSlot[]): Promise<boolean> {
    const choice = await showDialog({
      title: t('schedule.conflict.title'),
      message: t('schedule.conflict.message', { count: deviceSlots.length }),
      actions: [
        { value: 'device', label: t('schedule.conflict.useDevice') },
        { value: 'phone', label: t('schedule.conflict.replace'), variant: 'danger' },
      ],
    });
    if (choice === 'device') await runEdit(schedule.getState().discardChanges, { undoTitle: t('schedule.discarded') });
    return choice === 'phone';
  }

  async function removeOrphanSlots(programIds: string[]): Promise<boolean> {
    const choice = await showDialog({
      title: t('schedule.orphans.title'),
      message: t('schedule.orphans.message'),
      actions: [{ value: 'remove', label: t('schedule.orphans.remove'), variant: 'danger' }],
    });
    if (choice) await schedule.getState().deleteProgramSlots(programIds);
    return choice !== null;
  }

  async function sendProgramsFirst(programIds: string[], onSendPrograms?: OnSendPrograms): Promise<boolean> {
    // The send may have met a reset or a deletion that the programs store has yet to see.
    await status.getState().refresh();
    await programs.getState().reload();
    const { programsById } = programs.getState();
    const deletedIds = programIds.filter((id) => !programsById.has(id));
    if (deletedIds.length > 0) return removeOrphanSlots(deletedIds);

    const count = programIds.length;
    const names = formatNames(programIds.flatMap((id) => programsById.get(id)?.name ?? []));
    const choice = await showDialog({
      title: t('schedule.programsFirst.title', { count }),
      message: t('schedule.programsFirst.message', { count, names }),
      actions: [{ value: 'send', label: t('schedule.programsFirst.send', { count }) }],
    });
    if (!choice) return false;
    onSendPrograms?.(programIds);
    return (await sendPrograms(programIds)).unsentIds.length === 0;
  }

  return async (onSendPrograms) => {
    let replacedSlots: ScheduleSlot[] | undefined;
    for (;;) {
      const result = await schedule.getState().sendSchedule(replacedSlots);
      if (result.kind === 'sent') return true;
      if (result.kind === 'conflict') {
        if (!(await confirmReplace(result.deviceSlots))) return false;
        replacedSlots = result.deviceSlots;
      } else if (!(await sendProgramsFirst(result.programIds, onSendPrograms))) return false;
    }
  };
}
