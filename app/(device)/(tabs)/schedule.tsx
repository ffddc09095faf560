import type { ReactNode } from 'react';
import { DeviceHeader } from '@/components/ui/DeviceHeader';
import { Screen } from '@/components/ui/Screen';

export default function ScheduleRoute(): ReactNode {
  return (
    <Screen>
      <DeviceHeader detail="" />
    </Screen>
  );
}
