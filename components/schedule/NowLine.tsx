import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDeviceWeekTime } from '@/hooks/device/useDeviceWeekTime';

interface NowLineProps {
  day: number;
  hourHeight: number;
  /** The minutes of the day that the parent view spans. */
  startMinute: number;
  endMinute: number;
}

/** Marks the device's current time, if it falls in the parent view. */
export function NowLine({ day, hourHeight, startMinute, endMinute }: NowLineProps): ReactNode {
  const now = useDeviceWeekTime();
  if (now.day !== day || now.minuteOfDay < startMinute || now.minuteOfDay >= endMinute) return null;

  return (
    <View
      testID="schedule-now-line"
      className="pointer-events-none absolute inset-x-0 -mt-1 h-2 flex-row items-center"
      style={{ top: ((now.minuteOfDay - startMinute) / 60) * hourHeight }}
    >
      <View className="-ml-1 h-2 w-2 rounded-full bg-foreground" />
      <View className="h-0.5 flex-1 bg-foreground" />
    </View>
  );
}
