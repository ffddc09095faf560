import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '@/constants/theme';

interface ScreenProps {
  /** Set on a screen without a tab bar, which must clear the home bar itself. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

/** The root of a screen: inside the safe area, and centred on a tablet. */
export function Screen({ hasBottomInset, children }: ScreenProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();

  return (
    <View
      className="flex-1 items-center bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: hasBottomInset ? bottom : 0 }}
    >
      <View className="w-full flex-1" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
        {children}
      </View>
    </View>
  );
}
