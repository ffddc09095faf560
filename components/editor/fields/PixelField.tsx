import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useEditorStore } from '@/context/EditorContext';
import { clampNumber } from '@/domain/clampNumber';
import { parseRoundedPixels } from '@/domain/typedValues';
import { PanelTextField } from './PanelTextField';

interface PixelFieldProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onCommit: (value: number) => void;
  className: string;
}

/** A length in LED pixels. What is typed applies, clamped, when the field is left or anything else is done. */
export function PixelField({ label, value, min, max, onCommit, className }: PixelFieldProps): ReactNode {
  const { t } = useTranslation();
  const { setPendingInput, commitPendingInput } = useEditorStore().getState();
  const [typedText, setTypedText] = useState<string | null>(null);
  /** Belongs to the `value` that the typed text left, and goes when that changes. */
  const [rejection, setRejection] = useState<{ value: number; message: string } | null>(null);

  // An input that unmounts reports no blur.
  useEffect(() => commitPendingInput, [commitPendingInput]);

  function commitText(text: string): void {
    setTypedText(null);
    const pixels = parseRoundedPixels(text);
    if (pixels === null) return setRejection(text.trim() ? { value, message: t('editor.pixels.notNumber') } : null);
    const clamped = clampNumber(pixels, min, max);
    if (clamped !== pixels) {
      setRejection({
        value: clamped,
        message: pixels < min ? t('editor.pixels.min', { min }) : t('editor.pixels.max', { max }),
      });
    }
    onCommit(clamped);
  }

  return (
    <View className={`gap-1 ${className}`}>
      <PanelTextField
        label={label}
        value={typedText ?? String(value)}
        onChangeText={(text) => {
          setTypedText(text);
          setRejection(null);
          setPendingInput(() => commitText(text));
        }}
        onSubmitEditing={commitPendingInput}
        onBlur={commitPendingInput}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        trailing={
          <Text aria-hidden variant="detail" tone="muted" className="pr-3 pt-4">
            {t('editor.pixels.unit')}
          </Text>
        }
      />
      {rejection?.value === value && (
        <Text role="alert" aria-live="polite" variant="detail" tone="warning">
          {rejection.message}
        </Text>
      )}
    </View>
  );
}
