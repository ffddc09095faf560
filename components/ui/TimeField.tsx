import { useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useFormat } from '@/context/FormatContext';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TimePickerContent } from './TimePickerContent';

interface TimeFieldProps {
  label: string;
  /** "HH:MM", up to "24:00". */
  value: string;
  /** Receives "00:00" to "23:59". */
  onChange: (value: string) => void;
  isInvalid?: boolean;
  className?: string;
}

export function TimeField({ label, value, onChange, isInvalid, className = '' }: TimeFieldProps): ReactNode {
  const { formatTime } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(time: string): void {
    setIsPickerOpen(false);
    onChange(time);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${formatTime(value)}`}
        onPress={() => setIsPickerOpen(true)}
        className={`min-h-[52px] justify-center rounded-field border bg-background px-3.5 py-1.5 active:opacity-70 ${isInvalid ? 'border-error' : 'border-outline'} ${className}`}
      >
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text variant="button" isTabular>
          {formatTime(value)}
        </Text>
      </Pressable>
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        <TimePickerContent title={label} initialTime={value} onConfirm={confirmTime} />
      </Sheet>
    </>
  );
}
