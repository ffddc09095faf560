import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppStores } from '@/context/AppStoresContext';

/** The name under which the programs of `deviceId` are listed, also after the device is forgotten. */
export function useDeviceName(deviceId: string | null): string {
  const { t } = useTranslation();
  const { getWorkspace, connect } = useAppStores();
  const recentName = useStore(connect.recentDevices, ({ devices }) => devices.find(({ id }) => id === deviceId)?.name);
  const summaryName = useStore(getWorkspace(deviceId).programs, ({ deviceSummary }) => deviceSummary?.name);
  return recentName ?? summaryName ?? deviceId ?? t('programs.offline.noDevice');
}
