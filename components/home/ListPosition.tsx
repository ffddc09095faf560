import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useRemoteKey } from '@/hooks/device/useRemoteKey';

export function ListPosition({ index, itemCount }: { index: number; itemCount: number }): ReactNode {
  const { t } = useTranslation();
  const sendKey = useRemoteKey();

  return (
    <View className="flex-row items-center rounded-full bg-background/60 px-1">
      <IconButton icon={SkipBack} label={t('home.previousItem')} onPress={() => sendKey('previous')} />
      <Text variant="strong" isTabular className="flex-1 text-center">
        {t('home.listPosition', { position: index + 1, total: itemCount })}
      </Text>
      <IconButton icon={SkipForward} label={t('home.nextItem')} onPress={() => sendKey('next')} />
    </View>
  );
}
