import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useProblemContent, type DiscoveryProblem } from './useProblemContent';

/** The empty state as a card, so that recent devices stay in view. A long action wraps under the text. */
export function NearbyProblem({ problem }: { problem: DiscoveryProblem }): ReactNode {
  const { title, message, action } = useProblemContent(problem);

  return (
    <Card className="min-h-[74px] flex-row flex-wrap content-center items-center gap-x-2 gap-y-3 py-3 pl-4 pr-3">
      <View className="min-w-[55%] flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="detail" tone="secondary">
          {message}
        </Text>
      </View>
      <Button variant="secondary" shape="pill" {...action} />
    </Card>
  );
}
