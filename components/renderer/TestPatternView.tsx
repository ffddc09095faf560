import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { TestPattern } from '@/domain/deviceStatus';
import type { Resolution } from '@/domain/resolution';

const SOLID_COLORS = { red: '#ff0000', green: '#00ff00', blue: '#0000ff', white: '#ffffff' };
/** The side of a common LED module, so grid lines fall on module seams. */
const GRID_CELL_PX = 32;
/** Keeps the lines visible in a preview that is much smaller than the output. */
const MIN_LINE_WIDTH_PT = 0.5;

function listGridOffsets(length: number): number[] {
  return Array.from({ length: Math.ceil(length / GRID_CELL_PX) }, (_, index) => index * GRID_CELL_PX + 0.5);
}

interface TestPatternViewProps {
  pattern: TestPattern;
  resolution: Resolution;
  /** Points per LED pixel. */
  scale?: number;
}

/** Fills its parent. The grid's one-pixel border is visible on all four sides only when the output is point-to-point. */
export function TestPatternView({
  pattern,
  resolution: { width, height },
  scale = 1,
}: TestPatternViewProps): ReactElement {
  const testID = `test-pattern-${pattern}`;
  if (pattern !== 'grid') {
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: SOLID_COLORS[pattern] }]} testID={testID} />;
  }
  const columnLines = listGridOffsets(width).map((x) => `M${x} 0V${height}`);
  const rowLines = listGridOffsets(height).map((y) => `M0 ${y}H${width}`);
  const strokeWidth = Math.max(1, MIN_LINE_WIDTH_PT / scale);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} testID={testID}>
      <Path d={[...columnLines, ...rowLines].join('')} strokeWidth={strokeWidth} stroke="#808080" />
      <Circle
        cx={width / 2}
        cy={height / 2}
        r={Math.min(width, height) * 0.4}
        strokeWidth={strokeWidth}
        stroke="#00ff00"
        fill="none"
      />
      <Rect
        x={0.5}
        y={0.5}
        width={width - 1}
        height={height - 1}
        strokeWidth={strokeWidth}
        stroke="#ffffff"
        fill="none"
      />
    </Svg>
  );
}
