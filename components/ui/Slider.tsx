import NativeSlider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { colors } from '@/constants/theme';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Called when the finger lifts. */
  onChangeEnd?: (value: number) => void;
}

/** An integer slider. A new `value` does not move the thumb while a finger holds it. */
export function Slider({ label, value, min, max, onChange, onChangeEnd }: SliderProps): ReactNode {
  const [valueAtDragStart, setValueAtDragStart] = useState<number | null>(null);

  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuenow={value}
      value={valueAtDragStart ?? value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      onSlidingStart={() => setValueAtDragStart(value)}
      onValueChange={onChange}
      onSlidingComplete={(finalValue) => {
        setValueAtDragStart(null);
        onChangeEnd?.(finalValue);
      }}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.foreground}
      style={{ minHeight: 44, flexGrow: 1 }}
    />
  );
}
