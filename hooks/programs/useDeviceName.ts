import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppStores } from '@/context/AppStoresContext';
import { getDeviceName } from '@/domain/network/deviceList';

/** The name under which the programs of `deviceId` are listed, also after the device is forgotten. */
export function useDeviceName(deviceId: string | null): string {
  const { t } = useTranslation();
  const { getWorkspace, connect } = useAppStores();
  const recentDevice = useStore(connect.recentDevices, ({ devices }) => devices.find(({ id }) => id === deviceId));
  const summaryName = useStore(getWorkspace(deviceId).programs, ({ deviceSummary }) => deviceSummary?.name);
  if (recentDevice) return getDeviceName(recentDevice);
  return summaryName ?? deviceId ?? t('programs.offline.noDevice');
}
