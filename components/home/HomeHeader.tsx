import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/ui/Button';
import { DeviceHeader } from '@/components/ui/DeviceHeader';
import { IconButton } from '@/components/ui/IconButton';
import { useAppStores } from '@/context/AppStoresContext';
import { useConnection } from '@/context/ConnectionContext';

/** Below this width, in units of the font scale, the label would cut off the device's name. */
const MIN_LABELLED_WIDTH = 360;

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { device } = useConnection();
  const { disconnect } = useAppStores().session.getState();
  const buttonProps = { icon: Unplug, label: t('home.disconnect'), onPress: disconnect };

  return (
    <DeviceHeader detail={device.ip}>
      {width / fontScale < MIN_LABELLED_WIDTH ? (
        <IconButton variant="raised" {...buttonProps} />
      ) : (
        <Button variant="secondary" shape="pill" {...buttonProps} />
      )}
    </DeviceHeader>
  );
}
