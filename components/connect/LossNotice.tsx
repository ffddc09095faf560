import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { useAppStores } from '@/context/AppStoresContext';
import { getDeviceName } from '@/domain/network/deviceList';
import { DraftNotice } from './DraftNotice';

/** Says why the last session ended, and offers the way back. */
export function LossNotice(): ReactNode {
  const { t } = useTranslation();
  const { session, connect } = useAppStores();
  const { device, lastError } = useStore(session);
  if (!device || !lastError) return null;

  const hotspotCode = connect.findHotspotCode(device);
  const name = getDeviceName(device);
  const message = hotspotCode
    ? t('connect.loss.hotspot', { device: name, ssid: hotspotCode.ssid })
    : t(`connect.loss.${lastError}`, { device: name });
  const action = hotspotCode
    ? { label: t('connect.loss.joinAgain'), onPress: () => connect.connectToCode(hotspotCode) }
    : { label: t('connect.loss.reconnect'), onPress: () => connect.connectToDevice(device) };

  return (
    <View className="gap-2 pt-3">
      <Notice tone="error" icon={Unplug} message={message} action={action} />
      <DraftNotice deviceId={device.id} />
    </View>
  );
}
