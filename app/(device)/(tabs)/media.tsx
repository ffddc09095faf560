import type { ReactNode } from 'react';
import { DeviceHeader } from '@/components/ui/DeviceHeader';
import { Screen } from '@/components/ui/Screen';

export default function MediaRoute(): ReactNode {
  return (
    <Screen>
      <DeviceHeader detail="" />
    </Screen>
  );
}
