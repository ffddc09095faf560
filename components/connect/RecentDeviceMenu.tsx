import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useAppStores } from '@/context/AppStoresContext';
import { useDialog } from '@/context/DialogContext';
import type { Device } from '@/domain/device';
import { getDeviceName } from '@/domain/network/deviceList';
import { useAction } from '@/hooks/useAction';
import { openOfflinePrograms } from './openOfflinePrograms';

interface RecentDeviceMenuProps {
  /** `null` closes the menu. */
  device: Device | null;
  onClose: () => void;
}

export function RecentDeviceMenu({ device, onClose }: RecentDeviceMenuProps): ReactNode {
  const { t } = useTranslation();
  const { run } = useAction();
  const showDialog = useDialog();
  const { forgetDevice } = useAppStores().connect;

  async function confirmForget(target: Device): Promise<void> {
    const choice = await showDialog({
      title: t('connect.forget.title', { device: getDeviceName(target) }),
      message: t('connect.forget.message'),
      actions: [{ value: 'forget', label: t('connect.forget.confirm'), variant: 'danger' }],
    });
    if (choice) await run(() => forgetDevice(target.id));
  }

  const items = device && [
    {
      label: t('connect.row.editPrograms'),
      icon: Pencil,
      onPress: () => openOfflinePrograms(device.id),
    },
    { label: t('connect.forget.action'), icon: Trash2, isDestructive: true, onPress: () => confirmForget(device) },
  ];

  return (
    <MenuSheet
      isOpen={device !== null}
      onClose={onClose}
      title={device ? getDeviceName(device) : ''}
      subtitle={device ? `${device.model} · ${device.ip}` : undefined}
      items={items ?? []}
    />
  );
}
