import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1, type ColorFormatsObject, type ColorPickerRef } from 'reanimated-color-picker';
import { SheetContent } from '@/components/ui/SheetContent';
import { TextField } from '@/components/ui/TextField';
import { radii } from '@/constants/theme';
import { parseHexColor } from '@/domain/typedValues';

/** The share of the window's height. The sheet leaves the canvas in view. */
const PANEL_HEIGHT_RATIO = 0.2;
const SLIDER_THICKNESS = 44;

interface ColorPickerFormProps {
  title: string;
  value: string;
  /** Receives lower-case `#rrggbb`. */
  onChange: (color: string) => void;
  onChangeEnd: () => void;
}

export function ColorPickerForm({ title, value, onChange, onChangeEnd }: ColorPickerFormProps): ReactNode {
  const { t } = useTranslation();
  const pickerRef = useRef<ColorPickerRef>(null);
  const [colorAtOpening] = useState(value);
  const [hexText, setHexText] = useState(value);
  const [isTyping, setIsTyping] = useState(false);
  const height = useWindowDimensions().height * PANEL_HEIGHT_RATIO;

  function applyPickedColor({ hex }: ColorFormatsObject): void {
    const color = parseHexColor(hex);
    if (!color) return;
    setHexText(color);
    onChange(color);
  }

  function applyTypedText(text: string): void {
    setHexText(text);
    const color = parseHexColor(text);
    if (!color) return;
    pickerRef.current?.setColor(color);
    onChange(color);
  }

  return (
    <SheetContent title={title}>
      <TextField
        label={t('editor.color.hex')}
        value={hexText}
        error={isTyping || parseHexColor(hexText) ? undefined : t('editor.color.invalidHex')}
        onChangeText={applyTypedText}
        onFocus={() => setIsTyping(true)}
        onBlur={() => {
          setIsTyping(false);
          onChangeEnd();
        }}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        trailing={
          <View className="mr-2 h-9 w-9 rounded-lg border border-foreground/20" style={{ backgroundColor: value }} />
        }
      />
      <ColorPicker
        ref={pickerRef}
        value={colorAtOpening}
        onChangeJS={applyPickedColor}
        onCompleteJS={(color) => {
          applyPickedColor(color);
          onChangeEnd();
        }}
        colorAnnouncementFormat="hex"
        sliderThickness={SLIDER_THICKNESS}
        thumbSize={28}
        boundedThumb
        style={styles.picker}
      >
        <Panel1
          accessibilityLabel={t('editor.color.shade')}
          accessibilityHint={t('editor.color.shadeHint')}
          style={{ height, borderRadius: radii.field }}
        />
        <HueSlider accessibilityLabel={t('editor.color.hue')} style={styles.slider} />
      </ColorPicker>
    </SheetContent>
  );
}

const styles = StyleSheet.create({ picker: { gap: 12 }, slider: { borderRadius: radii.field } });
