import Ban from 'lucide-react-native/icons/ban';
import Pipette from 'lucide-react-native/icons/pipette';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';
import type { LayerOf } from '@/domain/layer';
import { useLayerEditor } from '@/hooks/editor/useLayerEditor';
import { ColorPickerForm } from './ColorPickerForm';

const LIGHT_SWATCHES = {
  white: '#ffffff',
  yellow: '#fde047',
  orange: '#fb923c',
  red: '#ef4444',
  green: '#4ade80',
  cyan: '#67e8f9',
  blue: '#3b82f6',
  pink: '#f0abfc',
  black: '#000000',
};

const BACKGROUND_SWATCHES = {
  black: '#000000',
  navy: '#0f172a',
  red: '#b91c1c',
  green: '#047857',
  blue: '#1d4ed8',
  purple: '#6d28d9',
  yellow: '#fde047',
  white: '#ffffff',
};

interface SwatchProps {
  label: string;
  /** `null` is no colour. */
  color: string | null;
  isSelected: boolean;
  onPress: () => void;
}

function Swatch({ label, color, isSelected, onPress }: SwatchProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`h-11 w-11 rounded-full border-2 p-[3px] active:opacity-70 ${isSelected ? 'border-accent' : 'border-transparent'}`}
    >
      <View
        className="flex-1 items-center justify-center rounded-full border border-foreground/20"
        style={{ backgroundColor: color ?? colors.card }}
      >
        {color === null && <Icon icon={Ban} size={18} tone="secondary" />}
      </View>
    </Pressable>
  );
}

type ColorFieldProps = { label: string } & (
  | { layer: LayerOf<'text' | 'scroll' | 'clock'>; field: 'color' | 'backgroundColor' }
  | { layer: LayerOf<'clock'>; field: 'secondHandColor' }
);

/** Swatches and a picker for one colour of a layer. A colour from the picker shows as the first swatch. */
export function ColorField(props: ColorFieldProps): ReactNode {
  const { layer, field, label } = props;
  const { t } = useTranslation();
  const { setFields, adjustFields, endStep } = useLayerEditor(layer);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isBackground = field === 'backgroundColor';
  const storedColor = props.field === 'secondHandColor' ? props.layer.secondHandColor : props.layer[props.field];
  const value = storedColor?.toLowerCase() ?? null;

  const namedColors = isBackground ? { none: null, ...BACKGROUND_SWATCHES } : LIGHT_SWATCHES;
  const swatches = Object.entries<string | null>(namedColors).map(([name, color]) => ({
    label: t(`editor.color.names.${name as keyof typeof namedColors}`),
    color,
  }));
  if (value !== null && swatches.every(({ color }) => color !== value))
    swatches.unshift({ label: value, color: value });

  return (
    <Section title={label}>
      <View className="-mt-1 flex-row gap-1">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-ml-4 flex-1"
        >
          <View role="radiogroup" aria-label={label} className="flex-row gap-0.5 pl-3">
            {swatches.map((swatch) => (
              <Swatch
                key={swatch.color}
                {...swatch}
                isSelected={swatch.color === value}
                onPress={() => setFields({ [field]: swatch.color })}
              />
            ))}
          </View>
        </ScrollView>
        <IconButton
          variant="raised"
          icon={Pipette}
          label={t('editor.color.pick', { label })}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} hasClearBackdrop>
        <ColorPickerForm
          title={label}
          value={value ?? BACKGROUND_SWATCHES.black}
          onChange={(color) => adjustFields({ [field]: color })}
          onChangeEnd={endStep}
        />
      </Sheet>
    </Section>
  );
}
