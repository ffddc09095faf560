import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { MIN_RESOLUTION_PX } from '@/domain/limits';
import {
  canvasSizeSchema,
  COMMON_CANVAS_SIZES,
  MAX_CANVAS_SIDE_PX,
  toCanvasSizeInput,
  type CanvasSizeInput,
} from '@/domain/programs/newProgramForm';

interface CanvasSizeFieldsProps {
  value: CanvasSizeInput;
  onChange: (value: CanvasSizeInput) => void;
}

export function CanvasSizeFields({ value, onChange }: CanvasSizeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { data: size, error } = canvasSizeSchema.safeParse(value);

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        {(['width', 'height'] as const).map((side) => (
          <TextField
            key={side}
            label={t(`programs.create.${side}`)}
            value={value[side]}
            isInvalid={error?.issues.some(({ path }) => path[0] === side)}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={(text) => onChange({ ...value, [side]: text })}
            className="flex-1"
          />
        ))}
      </View>
      {error && (
        <Text role="alert" aria-live="polite" variant="detail" tone="error">
          {t('programs.create.sizeRange', { min: MIN_RESOLUTION_PX, max: MAX_CANVAS_SIDE_PX })}
        </Text>
      )}
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('programs.create.size')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {COMMON_CANVAS_SIZES.map((commonSize) => (
          <Chip
            key={t('programs.size', commonSize)}
            label={t('programs.size', commonSize)}
            isSelected={isEqual(commonSize, size)}
            onPress={() => onChange(toCanvasSizeInput(commonSize))}
          />
        ))}
      </ScrollView>
    </View>
  );
}
