import { useTranslation } from 'react-i18next';
import { useAppStores } from '@/context/AppStoresContext';
import { useConnection } from '@/context/ConnectionContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { StoredProgram } from '@/domain/programs/programRecord';
import { copyProgram, moveProgram } from '@/stores/programs/transferPrograms';
import { useShowOnScreen } from '../device/useShowOnScreen';
import { playSuccessHaptic } from '../haptics';
import { useAction } from '../useAction';
import { useProgramLimit } from './useProgramLimit';
import { useSendPrograms } from './useSendPrograms';

/** What the operator does with programs on the connected device. Each reports its own result. */
interface DeviceProgramActions {
  /** Sends unsent edits first. */
  playOnDevice: (program: Pick<StoredProgram, 'id' | 'name'>) => Promise<void>;
  sendToDevice: (programIds: string[]) => Promise<void>;
  /** Gives programs that were made without a device to this one, and sends them. */
  moveToDevice: (programIds: string[]) => Promise<void>;
  /** Copies a program of another device to this one, and sends it. */
  copyToDevice: (program: StoredProgram) => Promise<void>;
  isBusy: boolean;
}

export function useDeviceProgramActions(): DeviceProgramActions {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { getWorkspace } = useAppStores();
  const { device, status, signal } = useConnection();
  const target = useWorkspace();
  const showToast = useToast();
  const showOnScreen = useShowOnScreen();
  const sendPrograms = useSendPrograms();
  const checkLimit = useProgramLimit();
  const { run, isBusy } = useAction();

  async function sendAndReport(programIds: string[], getTitle: (count: number) => string): Promise<void> {
    const { sentIds } = await sendPrograms(programIds, { canOpenEditor: true });
    if (sentIds.length === 0) return;
    playSuccessHaptic();
    showToast({ tone: 'success', title: getTitle(sentIds.length), signal });
  }

  const getSentTitle = (count: number): string => t('programs.send.done', { count, device: device.name });
  const findProgram = (programId: string): StoredProgram | undefined =>
    target.programs.getState().programsById.get(programId);

  return {
    isBusy,

    playOnDevice: ({ id, name }) =>
      run(async () => {
        const idsToSend = findProgram(id)?.hasUnsentEdits ? [id] : [];
        if ((await sendPrograms(idsToSend, { canOpenEditor: true })).unsentIds.length > 0) return;
        await showOnScreen.play(findProgram(id)?.name ?? name, (client, overridesSchedule) =>
          client.playProgram(id, overridesSchedule),
        );
      }),

    sendToDevice: (programIds) => run(() => sendAndReport(programIds, getSentTitle)),

    moveToDevice: async (programIds) => {
      if (!checkLimit(programIds.length)) return;
      await run(async () => {
        const { resolution } = status.getState().status;
        for (const programId of programIds) {
          await moveProgram({ source: getWorkspace(null), target, programId, resolution });
        }
        await sendAndReport(programIds, getSentTitle);
      });
    },

    copyToDevice: async ({ id: programId, deviceId }) => {
      if (!checkLimit()) return;
      // Chosen outside the task, so that Retry makes no second copy.
      const copyId = createId();
      await run(async () => {
        const { resolution } = status.getState().status;
        const name = await copyProgram({ source: getWorkspace(deviceId), target, programId, resolution }, copyId);
        await sendAndReport([copyId], () => t('programs.copy.done', { name, device: device.name }));
      });
    },
  };
}
