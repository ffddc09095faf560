import { useTranslation } from 'react-i18next';
import { RequestCancelledError } from '@/api/errors';
import { useConnection } from '@/context/ConnectionContext';
import { useDialog } from '@/context/DialogContext';
import { useFormat } from '@/context/FormatContext';
import { useToast } from '@/context/ToastContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { hasTimeBetweenSlots } from '@/domain/schedule/weekLayout';
import { useClockSync } from '../device/useClockSync';
import { playSuccessHaptic } from '../haptics';
import { useAction } from '../useAction';
import { useErrorMessage } from '../useErrorMessage';
import { useDeliverWeek } from './useDeliverWeek';

/** "Send to device": the warnings before it, the send, and the report of how far it got. */
export function useSendSchedule(): { sendSchedule: () => void; isBusy: boolean } {
  const { t } = useTranslation();
  const { formatNames } = useFormat();
  const { schedule, programs } = useWorkspace();
  const { device, status, signal } = useConnection();
  const showDialog = useDialog();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { confirmDeviceClock } = useClockSync();
  const deliverWeek = useDeliverWeek();
  const { run, isBusy } = useAction();

  async function confirmBlackScreen(): Promise<boolean> {
    const { onDemandName } = status.getState().status.playback;
    if (onDemandName !== null || !hasTimeBetweenSlots(schedule.getState().slots)) return true;
    const choice = await showDialog({
      title: t('schedule.blackScreen.title'),
      message: t('schedule.blackScreen.message'),
      actions: [{ value: 'send', label: t('schedule.blackScreen.send') }],
    });
    return choice !== null;
  }

  function describeProgress(programIds: string[]): string {
    const { programsById } = programs.getState();
    const sentNames = programIds.flatMap((id) => {
      const program = programsById.get(id);
      return program?.syncState === 'synced' ? [program.name] : [];
    });
    if (sentNames.length === 0) return t('schedule.partial.nothingSent');
    const key = sentNames.length < programIds.length ? 'somePrograms' : 'allPrograms';
    return t(`schedule.partial.${key}`, { names: formatNames(sentNames) });
  }

  async function deliverAndReport(): Promise<void> {
    const programIds: string[] = [];
    try {
      if (await deliverWeek((ids) => programIds.push(...ids))) {
        playSuccessHaptic();
        showToast({ tone: 'success', title: t('schedule.sent', { device: device.name }), signal });
      } else if (programIds.length > 0) {
        showToast({
          tone: 'info',
          title: t('schedule.partial.title'),
          description: describeProgress(programIds),
          signal,
        });
      }
    } catch (error) {
      if (programIds.length === 0 || error instanceof RequestCancelledError) throw error;
      showToast({
        tone: 'error',
        title: getErrorMessage(error).title,
        description: describeProgress(programIds),
        action: { label: t('common.retry'), onPress: () => void run(deliverAndReport) },
        signal,
      });
    }
  }

  function sendSchedule(): void {
    void run(async () => {
      if ((await confirmDeviceClock()) && (await confirmBlackScreen())) await run(deliverAndReport);
    });
  }

  return { sendSchedule, isBusy };
}
