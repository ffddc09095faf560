import Play from 'lucide-react-native/icons/play';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { useStore } from 'zustand';
import { refreshControlColors } from '@/constants/theme';
import { useConnection } from '@/context/ConnectionContext';
import { getOnScreenProgramId } from '@/domain/programs/onScreen';
import type { StoredProgram } from '@/domain/programs/programRecord';
import { useStatus } from '@/hooks/device/useStatus';
import { useDeviceProgramActions } from '@/hooks/programs/useDeviceProgramActions';
import { useReloadPrograms } from '@/hooks/programs/useReloadPrograms';
import { DeviceProgramNotices } from './DeviceProgramNotices';
import { ProgramList } from './ProgramList';
import type { ProgramMenuItem } from './ProgramMenu';

/** The program list with what a connection adds to it. */
export function DeviceProgramList({ onCreate }: { onCreate: () => void }): ReactNode {
  const { t } = useTranslation();
  const onScreenId = useStatus(getOnScreenProgramId);
  const mediaById = useStore(useConnection().media, ({ items, itemsById }) => items && itemsById);
  const { playOnDevice, sendToDevice } = useDeviceProgramActions();
  const { reload, isReloading } = useReloadPrograms();

  function getDeviceMenuItems(program: StoredProgram): ProgramMenuItem[] {
    const playItem = { label: t('programs.menu.play'), icon: Play, onPress: () => playOnDevice(program) };
    const sendItem = { label: t('programs.menu.send'), icon: Send, onPress: () => sendToDevice([program.id]) };
    return program.hasUnsentEdits ? [playItem, sendItem] : [playItem];
  }

  return (
    <ProgramList
      onCreate={onCreate}
      onScreenId={onScreenId}
      mediaById={mediaById}
      getDeviceMenuItems={getDeviceMenuItems}
      notices={<DeviceProgramNotices />}
      refreshControl={<RefreshControl refreshing={isReloading} onRefresh={reload} {...refreshControlColors} />}
    />
  );
}
