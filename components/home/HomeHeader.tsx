import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceHeader } from '@/components/ui/DeviceHeader';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { useAppStores } from '@/context/AppStoresContext';
import { useConnection } from '@/context/ConnectionContext';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { device } = useConnection();
  const { disconnect } = useAppStores().session.getState();

  return (
    <DeviceHeader detail={device.ip}>
      <HeaderButton variant="secondary" icon={Unplug} label={t('home.disconnect')} onPress={disconnect} />
    </DeviceHeader>
  );
}
