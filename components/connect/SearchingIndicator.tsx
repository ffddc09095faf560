import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { MAX_CHROME_FONT_SCALE, Text } from '@/components/ui/Text';

const ROTATION = {
  animationName: { to: { transform: [{ rotate: '360deg' }] } },
  animationDuration: 3000,
  animationTimingFunction: 'linear',
  animationIterationCount: 'infinite',
} as const;

export function SearchingIndicator(): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();

  return (
    <View className="flex-row items-center gap-1.5">
      <Animated.View style={!isMotionReduced && ROTATION}>
        <Icon icon={Radar} size={14} tone="link" />
      </Animated.View>
      <Text variant="detail" tone="secondary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {t('connect.searching')}
      </Text>
    </View>
  );
}
