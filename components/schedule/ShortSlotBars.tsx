import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface SlotBar {
  color: string;
  top: number;
  height: number;
}

/** Draws slots too short for a label as one path per colour, so that their count adds no views. */
export function ShortSlotBars({ bars, dayHeight }: { bars: SlotBar[]; dayHeight: number }): ReactNode {
  const pathsByColor = new Map<string, string>();
  for (const { color, top, height } of bars) {
    pathsByColor.set(color, `${pathsByColor.get(color) ?? ''}M0 ${top}h1v${Math.max(height - 1, 1)}h-1z`);
  }

  return (
    <View aria-hidden testID="schedule-short-slots" className="pointer-events-none absolute inset-x-px inset-y-0">
      <Svg width="100%" height={dayHeight} viewBox={`0 0 1 ${dayHeight}`} preserveAspectRatio="none">
        {[...pathsByColor].map(([color, path]) => (
          <Path key={color} d={path} fill={color} fillOpacity={0.7} />
        ))}
      </Svg>
    </View>
  );
}
