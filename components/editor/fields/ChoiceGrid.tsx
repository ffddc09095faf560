import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceCard } from '@/components/ui/ChoiceCard';

interface ChoiceGridProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  renderPicture: (option: Value) => ReactNode;
  onChange: (option: Value) => void;
}

/** Pictures to choose from, four to a row. */
export function ChoiceGrid<Value extends string>(props: ChoiceGridProps<Value>): ReactNode {
  const { label, options, value, getLabel, renderPicture, onChange } = props;

  return (
    <View role="radiogroup" aria-label={label} className="-m-[3px] flex-row flex-wrap">
      {options.map((option) => (
        <View key={option} className="w-1/4 p-[3px]">
          <ChoiceCard
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
            className="grow"
          >
            {renderPicture(option)}
          </ChoiceCard>
        </View>
      ))}
    </View>
  );
}
