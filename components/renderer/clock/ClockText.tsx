import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import { type ClockLabel, type DigitCell, getTimeDigits } from '@/domain/clock/digitalLayout';
import type { LayerOf } from '@/domain/layer';
import { createLatinSpan } from '@/domain/text/spans';
import { SpanText } from '../text/SpanText';

interface ClockTextProps {
  label: ClockLabel;
  layer: LayerOf<'clock'>;
  scale: number;
}

export function ClockText({ label, layer: { font, color }, scale }: ClockTextProps): ReactElement {
  return (
    <SpanText
      span={{ ...createLatinSpan(label.text), width: label.width / label.fontSize }}
      appearance={{ font, color, italic: false, fontSize: label.fontSize * scale }}
      centerX={label.centerX * scale}
      centerY={label.centerY * scale}
    />
  );
}

/** The height of one value in a digit's column, in em. */
const ROW_HEIGHT_EM = 1.4;

interface LiveDigitProps extends Omit<ClockTextProps, 'label'> {
  cell: DigitCell;
  wallClockMs: DerivedValue<number>;
}

/** A column of every value of one digit, moved behind a one-row clip, so that the time changes without a React render. */
export function LiveDigit({ cell, wallClockMs, layer, scale }: LiveDigitProps): ReactElement {
  const { digitIndex } = cell;
  const { hourFormat } = layer;
  const rowHeightPx = ROW_HEIGHT_EM * cell.fontSize;
  const rowHeight = rowHeightPx * scale;
  const columnStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -(getTimeDigits(wallClockMs.get(), hourFormat)[digitIndex] ?? 0) * rowHeight }],
  }));
  return (
    <View style={[styles.row, { top: cell.centerY * scale - rowHeight / 2, height: rowHeight }]} testID="clock-digit">
      <Animated.View style={[{ height: cell.text.length * rowHeight }, columnStyle]}>
        {[...cell.text].map((text, row) => (
          <ClockText
            key={text}
            label={{ ...cell, text, centerY: (row + 0.5) * rowHeightPx }}
            layer={layer}
            scale={scale}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { position: 'absolute', left: 0, right: 0, overflow: 'hidden' } });
