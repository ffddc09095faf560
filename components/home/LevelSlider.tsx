import Sun from 'lucide-react-native/icons/sun';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { useLevel } from '@/hooks/device/useLevel';
import type { Level } from '@/stores/session/screenCommands';

const LEVEL_ICONS = { brightness: Sun, volume: Volume2 };

export function LevelSlider({ level }: { level: Level }): ReactNode {
  const { t } = useTranslation();
  const [value, requestValue] = useLevel(level);
  const label = t(`home.${level}`);

  return (
    <View className="px-3.5 pb-0.5 pt-3">
      <View className="flex-row items-center gap-2">
        <Icon icon={LEVEL_ICONS[level]} size={18} tone="secondary" />
        <Text variant="strong" className="flex-1">
          {label}
        </Text>
        <Text variant="detail" tone="secondary" isTabular>
          {t('home.percent', { value })}
        </Text>
      </View>
      <Slider label={label} value={value} min={0} max={100} onChange={requestValue} />
    </View>
  );
}
