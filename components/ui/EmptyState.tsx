import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  /** The next step. */
  children?: ReactNode;
}

/** Fills its parent. Put it in a scroll view with `flexGrow: 1`, so that large text stays reachable. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-4 px-6 py-6">
      <View className="rounded-full bg-accent/5 p-4">
        <View className="rounded-full bg-accent/10 p-3">
          <View className="h-20 w-20 items-center justify-center rounded-full border border-border bg-card">
            <Icon icon={icon} size={32} tone="link" />
          </View>
        </View>
      </View>
      <View className="max-w-[360px] gap-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
