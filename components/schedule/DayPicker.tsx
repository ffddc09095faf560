import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useFormat } from '@/context/FormatContext';
import { WEEK_DAYS } from '@/domain/schedule/weekLayout';
import { Chip } from '../ui/Chip';
import { MAX_CHROME_FONT_SCALE, Text } from '../ui/Text';

const PRESETS = [
  { key: 'weekdays', days: [1, 2, 3, 4, 5] },
  { key: 'weekend', days: [6, 7] },
  { key: 'everyDay', days: WEEK_DAYS },
] as const;

export function DayPicker({ days, onChange }: { days: number[]; onChange: (days: number[]) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();

  return (
    <View role="group" aria-label={t('schedule.form.days')}>
      <View className="-mx-2.5 flex-row">
        {WEEK_DAYS.map((day) => {
          const isChecked = days.includes(day);
          return (
            <Pressable
              key={day}
              role="checkbox"
              aria-label={formatWeekday(day, 'long')}
              aria-checked={isChecked}
              onPress={() => onChange(WEEK_DAYS.filter((other) => (other === day ? !isChecked : days.includes(other))))}
              className="h-11 flex-1 items-center justify-center px-1 active:opacity-70"
            >
              <View
                className={`aspect-square max-h-11 w-full max-w-11 items-center justify-center rounded-full ${isChecked ? 'bg-primary' : 'bg-raised'}`}
              >
                <Text variant="strong" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} className="uppercase">
                  {formatWeekday(day, 'narrow')}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-1.5 px-4 pt-1"
      >
        {PRESETS.map((preset) => (
          <Chip
            key={preset.key}
            label={t(`schedule.form.${preset.key}`)}
            isSelected={isEqual(days, preset.days)}
            onPress={() => onChange([...preset.days])}
          />
        ))}
      </ScrollView>
    </View>
  );
}
