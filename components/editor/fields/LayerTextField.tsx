import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/FormatContext';
import { MAX_LAYER_TEXT_LENGTH } from '@/domain/limits';
import { PanelTextField } from './PanelTextField';

/** In points. Longer text scrolls inside the field, which has to fit between the canvas and the keyboard. */
const MAX_FIELD_HEIGHT = 96;

interface LayerTextFieldProps {
  value: string;
  onChange: (text: string) => void;
  onChangeEnd: () => void;
}

/** Refuses an input past the limit as a whole. `maxLength` would cut pasted text without a word. */
export function LayerTextField({ value, onChange, onChangeEnd }: LayerTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [refusedLength, setRefusedLength] = useState<number | null>(null);

  function changeText(text: string): void {
    const isTooLong = text.length > MAX_LAYER_TEXT_LENGTH;
    setRefusedLength(isTooLong ? text.length : null);
    if (!isTooLong) onChange(text);
  }

  const error =
    refusedLength === null
      ? undefined
      : t('editor.limits.textLength', {
          max: formatNumber(MAX_LAYER_TEXT_LENGTH),
          length: formatNumber(refusedLength),
        });

  return (
    <PanelTextField
      multiline
      label={t('editor.text.label')}
      placeholder={t('editor.text.placeholder')}
      value={value}
      error={error}
      onChangeText={changeText}
      onBlur={onChangeEnd}
      textAlignVertical="top"
      style={{ maxHeight: MAX_FIELD_HEIGHT }}
    />
  );
}
