import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getStillWallClockMs } from '@/domain/clock/clockTime';
import { type DigitCell, getHourStartMs, getTimeDigits, layOutDigitalClock } from '@/domain/clock/digitalLayout';
import type { LayerOf } from '@/domain/layer';
import { createLatinSpan, type MeasureSpan } from '@/domain/text/spans';
import { useMeasuredLayout } from '../text/useMeasuredLayout';
import { ClockText, LiveDigit } from './ClockText';
import { useWallClock } from './useWallClock';

interface DigitalClockProps {
  layer: LayerOf<'clock'>;
  scale: number;
}

interface DigitalFaceProps extends DigitalClockProps {
  hourStartMs: number;
  renderDigit: (cell: DigitCell) => ReactElement;
}

function DigitalFace({ layer, scale, hourStartMs, renderDigit }: DigitalFaceProps): ReactElement {
  const computeLayout = useCallback(
    (measure: MeasureSpan) => layOutDigitalClock(layer, hourStartMs, (text) => measure(createLatinSpan(text))),
    [layer, hourStartMs],
  );
  const { layout, probes } = useMeasuredLayout({ font: layer.font, italic: false }, computeLayout);
  return (
    <View style={StyleSheet.absoluteFill} testID="digital-clock">
      {layout.digitCells.map(renderDigit)}
      {layout.labels.map((label, index) => (
        <ClockText key={index} label={label} layer={layer} scale={scale} />
      ))}
      {probes}
    </View>
  );
}

export function StillDigitalClock(props: DigitalClockProps): ReactElement {
  const wallClockMs = getStillWallClockMs();
  const digits = getTimeDigits(wallClockMs, props.layer.hourFormat);
  return (
    <DigitalFace
      {...props}
      hourStartMs={getHourStartMs(wallClockMs)}
      renderDigit={(cell) => (
        <ClockText key={cell.digitIndex} label={{ ...cell, text: String(digits[cell.digitIndex]) }} {...props} />
      )}
    />
  );
}

interface LiveDigitalClockProps extends DigitalClockProps {
  getWallClockMs: () => number;
  isRunning: boolean;
}

/** Renders once an hour, when the date, AM or PM, or the number of digits can change. */
export function LiveDigitalClock({ getWallClockMs, isRunning, ...props }: LiveDigitalClockProps): ReactElement {
  const wallClockMs = useWallClock(getWallClockMs, isRunning);
  const secondStartMs = useDerivedValue(() => Math.floor(wallClockMs.get() / 1000) * 1000);
  const [hourStartMs, setHourStartMs] = useState(() => getHourStartMs(getWallClockMs()));

  useAnimatedReaction(
    () => getHourStartMs(secondStartMs.get()),
    (currentMs, previousMs) => {
      if (currentMs !== previousMs) scheduleOnRN(setHourStartMs, currentMs);
    },
  );

  return (
    <DigitalFace
      {...props}
      hourStartMs={hourStartMs}
      renderDigit={(cell) => <LiveDigit key={cell.digitIndex} cell={cell} wallClockMs={secondStartMs} {...props} />}
    />
  );
}
