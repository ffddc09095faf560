import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

interface CameraUnavailableProps {
  cause: 'refused' | 'error';
  action: { label: string; onPress: () => void };
  onClose: () => void;
}

export function CameraUnavailable({ cause, action, onClose }: CameraUnavailableProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen hasBottomInset>
      <Header title={t('connect.scan.action')} onBack={onClose} />
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          icon={CameraOff}
          title={t(`connect.scan.${cause}.title`)}
          message={t(`connect.scan.${cause}.message`)}
        >
          <View className="items-center gap-1">
            <Button shape="pill" {...action} />
            <Button variant="link" label={t('connect.scan.typeAddress')} onPress={onClose} />
          </View>
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}
