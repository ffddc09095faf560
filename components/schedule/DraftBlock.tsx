import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/constants/theme';

const STRIPE_SPACING = 10;
/** Wider than a day column on a tablet. */
const STRIPE_SPAN = 100;
const MIN_HEIGHT = 6;

interface DraftBlockProps {
  top: number;
  height: number;
  isConflicting: boolean;
}

/** Outlines the slot that the form describes. Stripes mark a conflict without relying on colour. */
export function DraftBlock({ top, height, isConflicting }: DraftBlockProps): ReactNode {
  const stripes = Array.from(
    { length: Math.ceil((height + STRIPE_SPAN) / STRIPE_SPACING) },
    (_, index) => `M-5 ${index * STRIPE_SPACING - STRIPE_SPAN}l${STRIPE_SPAN} ${STRIPE_SPAN}`,
  );

  return (
    <View
      aria-hidden
      testID="schedule-draft"
      className={`pointer-events-none absolute inset-x-px overflow-hidden rounded-md border-2 border-dashed ${isConflicting ? 'border-error' : 'border-foreground bg-foreground/10'}`}
      style={{ top, height: Math.max(height, MIN_HEIGHT) }}
    >
      {isConflicting && (
        <Svg width="100%" height={height}>
          <Path d={stripes.join('')} stroke={colors.error} strokeOpacity={0.4} strokeWidth={3} />
        </Svg>
      )}
    </View>
  );
}
