import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { layerFonts } from '@/constants/layerFonts';
import { type Dial, DIAL_RADIUS, getDialPoint, type MarkGroup } from '@/domain/clock/dial';
import type { LayerFont } from '@/domain/layer';

export const DIAL_VIEW_BOX = `${-DIAL_RADIUS} ${-DIAL_RADIUS} ${2 * DIAL_RADIUS} ${2 * DIAL_RADIUS}`;

/** Half the height of a digit, in em: the distance from its centre down to the baseline. */
const DIGIT_BASELINE_EM = 0.36;
/** Android draws no cap on a stroke of zero length. */
const MIN_STROKE_LENGTH = 0.01;

function toMarksPath({ minutes, innerRadius, outerRadius }: MarkGroup): string {
  return minutes
    .map((minute) => {
      const start = getDialPoint(minute, innerRadius - MIN_STROKE_LENGTH);
      const end = getDialPoint(minute, outerRadius);
      return `M${start.x.toFixed(3)} ${start.y.toFixed(3)}L${end.x.toFixed(3)} ${end.y.toFixed(3)}`;
    })
    .join('');
}

interface ClockDialProps {
  dial: Dial;
  size: number;
  font: LayerFont;
  color: string;
  backgroundColor: string | null;
}

export const ClockDial = memo(function ClockDial(props: ClockDialProps): ReactElement {
  const { dial, size, font, color, backgroundColor } = props;
  const { hours, radius, fontSize } = dial.numerals;
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
      <Circle
        r={DIAL_RADIUS - dial.rimWidth / 2}
        fill={backgroundColor ?? 'none'}
        stroke={color}
        strokeOpacity={0.45}
        strokeWidth={dial.rimWidth}
      />
      {dial.markGroups.map((group, index) => (
        <Path
          key={index}
          d={toMarksPath(group)}
          stroke={color}
          strokeOpacity={group.opacity}
          strokeWidth={group.width}
          strokeLinecap="round"
        />
      ))}
      {hours.map((hour) => {
        const { x, y } = getDialPoint(hour * 5, radius);
        return (
          <Text
            key={hour}
            x={x}
            y={y + DIGIT_BASELINE_EM * fontSize}
            fill={color}
            fontFamily={layerFonts[font].regularFamily}
            fontSize={fontSize}
            fontFeatureSettings="'lnum'"
            textAnchor="middle"
          >
            {String(hour)}
          </Text>
        );
      })}
    </Svg>
  );
});
