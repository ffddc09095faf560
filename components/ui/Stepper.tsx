import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  valueText: string;
  /** The values that the buttons step through, ascending. `value` need not be one of them. */
  steps: readonly number[];
  onChange: (value: number) => void;
}

export function Stepper({ label, value, valueText, steps, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const previousValue = steps.filter((step) => step < value).at(-1);
  const nextValue = steps.find((step) => step > value);

  return (
    <View className="flex-row items-center gap-2">
      <Text variant="strong" className="flex-1">
        {label}
      </Text>
      <IconButton
        icon={Minus}
        variant="raised"
        label={t('common.decrease', { label })}
        isDisabled={previousValue === undefined}
        onPress={() => onChange(previousValue ?? value)}
      />
      <Text variant="strong" isTabular aria-live="polite" className="min-w-12 text-center">
        {valueText}
      </Text>
      <IconButton
        icon={Plus}
        variant="raised"
        label={t('common.increase', { label })}
        isDisabled={nextValue === undefined}
        onPress={() => onChange(nextValue ?? value)}
      />
    </View>
  );
}
