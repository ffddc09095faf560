import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { EditOfflineLink } from './ConnectLinks';
import { TroubleshootingCard } from './TroubleshootingCard';
import { useProblemContent, type DiscoveryProblem } from './useProblemContent';

export function NoDevicesPage({ problem }: { problem: DiscoveryProblem }): ReactNode {
  const { action, ...content } = useProblemContent(problem);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <EmptyState {...content}>
        <View className="-mb-4 items-center gap-1">
          <Button variant="secondary" shape="pill" {...action} />
          <EditOfflineLink />
        </View>
      </EmptyState>
      {problem === 'noDevices' && (
        <View className="px-4 pb-4">
          <TroubleshootingCard />
        </View>
      )}
    </ScrollView>
  );
}
