import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '@/context/useRequiredContext';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { IconButton } from './IconButton';
import { SheetCloseContext } from './SheetSurface';
import { MAX_CHROME_FONT_SCALE, Text } from './Text';

/** The handle, and a strip of backdrop that stays tappable. */
const TOP_CLEARANCE = 48;

interface SheetContentProps {
  title: string;
  subtitle?: string;
  /** Stays visible under the scrolling body. */
  footer?: ReactNode;
  /** Set when `children` is a virtualized list: the sheet takes its full height and adds no scroll view. */
  isFullHeight?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function SheetContent({
  title,
  subtitle,
  footer,
  isFullHeight,
  scrollRef,
  children,
}: SheetContentProps): ReactNode {
  const { t } = useTranslation();
  const onClose = useRequiredContext(SheetCloseContext, 'SheetCloseContext');
  const { top, bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - top - TOP_CLEARANCE;
  // The library's own lift follows React Native's events, which miss a change of the keyboard's height on Android.
  const paddingBottom = Math.max(useKeyboardHeight(), bottom);

  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={{ maxHeight, height: isFullHeight ? maxHeight : undefined, paddingBottom }}
    >
      <View className="flex-row items-center gap-2 pb-2 pl-4 pr-1.5">
        <View className="flex-1">
          <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="detail" tone="secondary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </View>
        <IconButton icon={X} tone="secondary" label={t('common.close')} onPress={onClose} />
      </View>
      {isFullHeight ? (
        <View className="flex-1">{children}</View>
      ) : (
        <Animated.ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" style={{ flexGrow: 0, flexShrink: 1 }}>
          <View className={`gap-3 px-4 pt-1 ${footer ? 'pb-1' : 'pb-4'}`}>{children}</View>
        </Animated.ScrollView>
      )}
      {footer && <View className="gap-2 px-4 pb-4 pt-3">{footer}</View>}
    </View>
  );
}
