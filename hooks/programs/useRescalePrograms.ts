import { useTranslation } from 'react-i18next';
import { useConnection } from '@/context/ConnectionContext';
import { useDialog } from '@/context/DialogContext';
import { useFormat } from '@/context/FormatContext';
import { useToast } from '@/context/ToastContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { listRescaleCandidates } from '@/domain/programs/rescale';
import type { Resolution } from '@/domain/resolution';
import { createRescaleBatch } from '@/stores/programs/rescaleBatch';
import { playSuccessHaptic } from '../haptics';
import { useAction } from '../useAction';
import { useSendPrograms } from './useSendPrograms';

interface RescalePrograms {
  /** Asks whether to rescale and send the programs of another size. Resolves once the operator has answered. */
  offerRescale: () => Promise<void>;
  isBusy: boolean;
}

export function useRescalePrograms(): RescalePrograms {
  const { t } = useTranslation();
  const { formatNames } = useFormat();
  const { status, signal } = useConnection();
  const { programs } = useWorkspace();
  const showDialog = useDialog();
  const showToast = useToast();
  const sendPrograms = useSendPrograms();
  const { run, isBusy } = useAction();

  function rescaleAndSend(resolution: Resolution): Promise<void> {
    const programIds = listRescaleCandidates(programs.getState().programs, resolution).map(({ id }) => id);
    const batch = createRescaleBatch(programs, programIds, resolution);

    async function undoRescale(): Promise<void> {
      await batch.undo();
      await sendPrograms(programIds);
      showToast({ tone: 'success', title: t('programs.rescale.undone'), signal });
    }

    return run(async () => {
      if (programIds.length === 0) return;
      await batch.apply();
      await sendPrograms(programIds);
      playSuccessHaptic();
      showToast({
        tone: 'success',
        title: t('programs.rescale.done', { count: programIds.length, size: t('programs.size', resolution) }),
        action: { label: t('common.undo'), onPress: () => run(undoRescale) },
        signal,
      });
    });
  }

  async function offerRescale(): Promise<void> {
    const { resolution } = status.getState().status;
    const names = listRescaleCandidates(programs.getState().programs, resolution).map(({ name }) => name);
    const choice = await showDialog({
      title: t('programs.rescale.title', { size: t('programs.size', resolution) }),
      message: t('programs.rescale.message', { count: names.length, names: formatNames(names) }),
      actions: [{ value: 'rescale', label: t('programs.rescale.confirm') }],
      cancelLabel: t('programs.rescale.later'),
    });
    // The answer does not apply to a resolution that another phone set meanwhile.
    if (status.getState().status.resolution !== resolution) return;
    programs.getState().markRescaleAnswered();
    if (choice) void rescaleAndSend(resolution);
  }

  return { offerRescale, isBusy };
}
