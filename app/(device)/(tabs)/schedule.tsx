import type { ReactNode } from 'react';
import { ScheduleContent } from '@/components/schedule/ScheduleContent';
import { Screen } from '@/components/ui/Screen';

export default function ScheduleRoute(): ReactNode {
  return (
    <Screen>
      <ScheduleContent />
    </Screen>
  );
}
