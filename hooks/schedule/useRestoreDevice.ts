import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useConnection } from '@/context/ConnectionContext';
import { useDialog } from '@/context/DialogContext';
import { useToast } from '@/context/ToastContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { ProgramsState } from '@/stores/programs/programsState';
import {
  listLostMediaIds,
  listProgramsToRestore,
  restorePrograms,
  type MediaIndex,
} from '@/stores/schedule/restorePrograms';
import { useClockSync } from '../device/useClockSync';
import { playSuccessHaptic } from '../haptics';
import { usePrograms } from '../programs/usePrograms';
import { useSendPrograms } from '../programs/useSendPrograms';
import { useAction } from '../useAction';
import { useDeliverWeek } from './useDeliverWeek';
import { useSchedule } from './useSchedule';

interface DeviceRestore {
  /** A factory reset removed programs or the week that this phone still has. */
  isRestoreNeeded: boolean;
  /** The media that those programs use and the device lacks. */
  lostMediaNames: string[];
  /** Sends the programs and the week, then names the media to upload again. A repeat links that media. */
  restoreDevice: () => void;
  isBusy: boolean;
}

function listLostMediaNames(
  { programs, deviceSummary }: Pick<ProgramsState, 'programs' | 'deviceSummary'>,
  mediaById: MediaIndex,
  unknownName: string,
): string[] {
  const lostMediaIds = listLostMediaIds(listProgramsToRestore(programs, mediaById), mediaById);
  return lostMediaIds.map((mediaId) => deviceSummary?.mediaNames[mediaId] ?? unknownName);
}

export function useRestoreDevice(): DeviceRestore {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { device, media, status, signal } = useConnection();
  const showDialog = useDialog();
  const showToast = useToast();
  const { confirmDeviceClock } = useClockSync();
  const sendPrograms = useSendPrograms();
  const deliverWeek = useDeliverWeek();
  const { run, isBusy } = useAction();

  const programs = usePrograms((state) => state.programs);
  const deviceSummary = usePrograms((state) => state.deviceSummary);
  const isWeekLost = useSchedule((state) => state.isRestorePending);
  const mediaById = useStore(media, (state) => (state.items ? state.itemsById : null));
  const unknownName = t('schedule.restore.unknownMedia');
  const lostMediaNames = useMemo(
    () => (mediaById ? listLostMediaNames({ programs, deviceSummary }, mediaById, unknownName) : []),
    [programs, deviceSummary, mediaById, unknownName],
  );

  async function reportRestore(): Promise<void> {
    const names = listLostMediaNames(workspace.programs.getState(), media.getState().itemsById, unknownName);
    const title = t('schedule.restore.done', { device: device.name });
    playSuccessHaptic();
    if (names.length === 0) return showToast({ tone: 'success', title, signal });
    await showDialog({
      title: t('schedule.restore.uploadTitle'),
      message: [t('schedule.restore.uploadMessage'), '', ...names.map((name) => `• ${name}`)].join('\n'),
      actions: [],
      cancelLabel: t('common.ok'),
    });
  }

  async function restoreAll(): Promise<void> {
    await status.getState().refresh();
    await workspace.schedule.getState().reload();
    const { isRestorePending } = workspace.schedule.getState();
    if (isRestorePending && !(await confirmDeviceClock())) return;
    const { unsentIds } = await sendPrograms(await restorePrograms(workspace.programs, media));
    if (isRestorePending && !(await deliverWeek())) return;
    if (unsentIds.length === 0) void reportRestore();
  }

  return {
    isRestoreNeeded: isWeekLost || programs.some(({ isRestorable }) => isRestorable),
    lostMediaNames,
    restoreDevice: () => void run(restoreAll),
    isBusy,
  };
}
