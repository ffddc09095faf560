import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown at the end of the label's line. */
  trailing?: ReactNode;
  children?: ReactNode;
}

/** An uppercase label over its content. */
export function Section({ title, trailing, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="label" tone="secondary" className="shrink">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}
