import NativeSlider from '@react-native-community/slider';
import { useEffect, useState, type ReactNode } from 'react';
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
  const [drag, setDrag] = useState<{ heldValue: number; isEnded: boolean } | null>(null);

  // The native thumb moves only when its prop changes, so the dropped value is passed once before a rolled-back one.
  useEffect(() => {
    if (drag?.isEnded) setDrag(null);
  }, [drag]);

  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuenow={value}
      value={drag?.heldValue ?? value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      onSlidingStart={() => setDrag({ heldValue: value, isEnded: false })}
      onValueChange={onChange}
      onSlidingComplete={(finalValue) => {
        setDrag({ heldValue: finalValue, isEnded: true });
        onChangeEnd?.(finalValue);
      }}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.track}
      thumbTintColor={colors.foreground}
      style={{ minHeight: 44, flexGrow: 1 }}
    />
  );
}
