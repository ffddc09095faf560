import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import { Icon } from './Icon';
import { MAX_CHROME_FONT_SCALE, Text } from './Text';

export const TABS = [
  { name: 'home', icon: House },
  { name: 'media', icon: Images },
  { name: 'programs', icon: Layers },
  { name: 'schedule', icon: CalendarClock },
  { name: 'settings', icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="items-center border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full flex-row" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const tone = isSelected ? 'link' : 'secondary';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={t(`common.tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="min-h-14 flex-1 items-center justify-center gap-1 py-1.5 active:opacity-70"
            >
              <Icon icon={icon} size={22} tone={tone} />
              <Text
                variant="caption"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
