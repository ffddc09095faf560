import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { MAX_CHROME_FONT_SCALE } from '@/components/ui/Text';

/** The window width, in points at the normal text size, from which four labels fit in a row. */
const MIN_FOUR_COLUMN_WIDTH = 310;

interface ChoiceGridProps<Value extends string> {
  label: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  renderPicture: (option: Value) => ReactNode;
  onChange: (option: Value) => void;
}

/** Pictures to choose from, four to a row, or two with large text. */
export function ChoiceGrid<Value extends string>(props: ChoiceGridProps<Value>): ReactNode {
  const { label, options, value, getLabel, renderPicture, onChange } = props;
  const { width, fontScale } = useWindowDimensions();
  const hasFourColumns = width / Math.min(fontScale, MAX_CHROME_FONT_SCALE) >= MIN_FOUR_COLUMN_WIDTH;

  return (
    <View role="radiogroup" aria-label={label} className="-m-[3px] flex-row flex-wrap">
      {options.map((option) => (
        <View key={option} className={`p-[3px] ${hasFourColumns ? 'w-1/4' : 'w-1/2'}`}>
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
