import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View
      accessible
      className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-4 px-4 py-3"
    >
      <Text>{label}</Text>
      <Text tone="secondary" selectable className="shrink">
        {value}
      </Text>
    </View>
  );
}
