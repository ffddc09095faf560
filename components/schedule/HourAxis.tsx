import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { listOffRanges } from '@/domain/offHours';
import { useStatus } from '@/hooks/device/useStatus';
import { useSlotText } from '@/hooks/schedule/useSlotText';
import { Text } from '../ui/Text';
import { getBlockFrame, GUTTER_WIDTH } from './gridGeometry';

const LABELED_HOURS = Array.from({ length: 13 }, (_, index) => index * 2);

/** The ground of the week grid: hour labels and lines, and a shade over the hours in which the screen is off. */
export const HourAxis = memo(function HourAxis({ hourHeight }: { hourHeight: number }): ReactNode {
  const { formatHour } = useSlotText();
  const power = useStatus((status) => status.power);

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {listOffRanges(power).map((range) => (
        <View
          key={range.start}
          className="absolute right-0 bg-surface/70"
          style={{ left: GUTTER_WIDTH, ...getBlockFrame(range, hourHeight) }}
        />
      ))}
      {LABELED_HOURS.map((hour) => (
        <View
          key={hour}
          className="absolute inset-x-0 -mt-2 h-4 flex-row items-center"
          style={{ top: hour * hourHeight }}
        >
          <Text
            variant="caption"
            tone="secondary"
            isTabular
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            className="text-center"
            style={{ width: GUTTER_WIDTH, fontSize: 10 }}
          >
            {formatHour(hour)}
          </Text>
          <View className="h-px flex-1 bg-border/70" />
        </View>
      ))}
    </View>
  );
});
