import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { LOGO_DOTS, LOGO_GROUND_COLOR } from '@/constants/logo';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={24} fill={LOGO_GROUND_COLOR} />
        {LOGO_DOTS.map(({ cx, cy, r, fill }) => (
          <Circle key={`${cx},${cy}`} cx={cx} cy={cy} r={r} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}
