import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SheetContent } from '@/components/ui/SheetContent';
import { MAX_CHROME_FONT_SCALE, Text } from '@/components/ui/Text';
import { useRemoteKey } from '@/hooks/device/useRemoteKey';

const DIRECTION_KEYS = [
  { key: 'up', icon: ChevronUp, positionClass: 'left-[78px] top-0 h-[76px] w-[90px]' },
  { key: 'left', icon: ChevronLeft, positionClass: 'left-0 top-[78px] h-[90px] w-[76px]' },
  { key: 'right', icon: ChevronRight, positionClass: 'right-0 top-[78px] h-[90px] w-[76px]' },
  { key: 'down', icon: ChevronDown, positionClass: 'bottom-0 left-[78px] h-[76px] w-[90px]' },
] as const;

const TRANSPORT_KEYS = [
  { key: 'previous', icon: SkipBack },
  { key: 'back', icon: Undo2 },
  { key: 'next', icon: SkipForward },
] as const;

export function RemotePad(): ReactNode {
  const { t } = useTranslation();
  const sendKey = useRemoteKey();

  return (
    <SheetContent title={t('home.remote.title')}>
      <View className="mb-2 h-[248px] w-[248px] items-center justify-center self-center overflow-hidden rounded-full border border-outline bg-surface">
        {DIRECTION_KEYS.map(({ key, icon, positionClass }) => (
          <Pressable
            key={key}
            role="button"
            aria-label={t(`home.remote.keys.${key}`)}
            onPress={() => sendKey(key)}
            className={`absolute items-center justify-center rounded-full active:bg-track ${positionClass}`}
          >
            <Icon icon={icon} size={28} />
          </Pressable>
        ))}
        <Pressable
          role="button"
          onPress={() => sendKey('ok')}
          className="h-[92px] w-[92px] items-center justify-center rounded-full bg-primary active:opacity-70"
        >
          <Text variant="heading" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {t('home.remote.keys.ok')}
          </Text>
        </Pressable>
      </View>
      <View className="flex-row gap-2">
        {TRANSPORT_KEYS.map(({ key, icon }) => (
          <Pressable
            key={key}
            role="button"
            onPress={() => sendKey(key)}
            className="flex-1 items-center gap-1 rounded-field border border-border bg-background py-2.5 active:bg-raised"
          >
            <Icon icon={icon} size={22} />
            <Text variant="detail" tone="secondary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {t(`home.remote.keys.${key}`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </SheetContent>
  );
}
