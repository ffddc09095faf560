import MapPin from 'lucide-react-native/icons/map-pin';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SheetContent } from '@/components/ui/SheetContent';

interface PermissionExplanationProps {
  ssid: string;
  onContinue: () => void;
  onJoinManually: () => void;
}

export function PermissionExplanation({ ssid, onContinue, onJoinManually }: PermissionExplanationProps): ReactNode {
  const { t } = useTranslation();

  return (
    <SheetContent
      title={t('connect.hotspot.title', { ssid })}
      subtitle={t('connect.hotspot.subtitle')}
      footer={
        <>
          <Button label={t('connect.hotspot.continue')} onPress={onContinue} />
          <Button variant="link" label={t('connect.hotspot.manual.title')} onPress={onJoinManually} />
        </>
      }
    >
      <View className="-mx-4">
        <ListRow
          title={t('connect.hotspot.permission.title')}
          subtitle={t('connect.hotspot.permission.message')}
          leading={<IconTile icon={MapPin} />}
        />
        <ListRow
          title={t('connect.hotspot.internet.title')}
          subtitle={t('connect.hotspot.internet.message')}
          leading={<IconTile icon={Wifi} />}
        />
      </View>
    </SheetContent>
  );
}
