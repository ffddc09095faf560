import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scaling from 'lucide-react-native/icons/scaling';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RestoreNotice } from '@/components/schedule/RestoreNotice';
import { Notice } from '@/components/ui/Notice';
import { useAppStores } from '@/context/AppStoresContext';
import { useFormat } from '@/context/FormatContext';
import { listRescaleCandidates } from '@/domain/programs/rescale';
import { useStatus } from '@/hooks/device/useStatus';
import { useDeviceProgramActions } from '@/hooks/programs/useDeviceProgramActions';
import { usePrograms } from '@/hooks/programs/usePrograms';
import { useRescalePrograms } from '@/hooks/programs/useRescalePrograms';

function RescaleNotice(): ReactNode {
  const { t } = useTranslation();
  const resolution = useStatus((status) => status.resolution);
  const count = usePrograms(({ programs }) => listRescaleCandidates(programs, resolution).length);
  const { offerRescale, isBusy } = useRescalePrograms();
  if (count === 0) return null;

  const action = { label: t('programs.rescale.action'), onPress: offerRescale, isBusy };
  return <Notice tone="warning" icon={Scaling} message={t('programs.rescale.notice', { count })} action={action} />;
}

function UnassignedNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatNames } = useFormat();
  const programs = useStore(useAppStores().getWorkspace(null).programs, (state) => state.programs);
  const { moveToDevice, isBusy } = useDeviceProgramActions();
  if (programs.length === 0) return null;

  const names = formatNames(programs.map(({ name }) => name));
  return (
    <Notice
      tone="link"
      icon={Smartphone}
      message={t('programs.send.unassigned', { count: programs.length, names })}
      action={{ label: t('programs.send.action'), onPress: () => moveToDevice(programs.map(({ id }) => id)), isBusy }}
    />
  );
}

function UnsentNotice(): ReactNode {
  const { t } = useTranslation();
  const programs = usePrograms((state) => state.programs);
  const { sendToDevice, isBusy } = useDeviceProgramActions();
  const unsentIds = programs.filter((program) => program.hasUnsentEdits && !program.isRestorable).map(({ id }) => id);
  if (unsentIds.length === 0) return null;

  return (
    <Notice
      tone="link"
      icon={RefreshCw}
      message={t('programs.send.pending', { count: unsentIds.length })}
      action={{ label: t('programs.send.action'), onPress: () => sendToDevice(unsentIds), isBusy }}
    />
  );
}

/** What the operator can do, with one tap, to bring the connected device up to date. */
export function DeviceProgramNotices(): ReactNode {
  return (
    <>
      <RestoreNotice />
      <RescaleNotice />
      <UnassignedNotice />
      <UnsentNotice />
    </>
  );
}
