import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OfflineWorkspace } from '@/components/programs/OfflineWorkspace';
import { toDeviceId } from '@/hooks/programs/useProgramRoutes';

export default function OfflineDeviceLayout(): ReactNode {
  const { deviceKey } = useLocalSearchParams<{ deviceKey: string }>();

  return (
    <OfflineWorkspace deviceId={toDeviceId(deviceKey)}>
      <Stack screenOptions={{ headerShown: false }} />
    </OfflineWorkspace>
  );
}
