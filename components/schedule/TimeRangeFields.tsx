import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getEndForStart, toEndTime } from '@/domain/schedule/slotForm';
import { END_OF_DAY, START_OF_DAY } from '@/domain/timeOfDay';
import { MAX_CHROME_FONT_SCALE, Text } from '../ui/Text';
import { TimeField } from '../ui/TimeField';

const ALL_DAY = { start: START_OF_DAY, end: END_OF_DAY };
const OFFICE_HOURS = { start: '09:00', end: '17:00' };

interface TimeRangeFieldsProps {
  start: string;
  end: string;
  isInvalid: boolean;
  onChange: (range: { start: string; end: string }) => void;
}

export function TimeRangeFields({ start, end, isInvalid, onChange }: TimeRangeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [rangeBeforeAllDay, setRangeBeforeAllDay] = useState(OFFICE_HOURS);
  const isAllDay = start === ALL_DAY.start && end === ALL_DAY.end;

  function toggleAllDay(): void {
    if (!isAllDay) setRangeBeforeAllDay({ start, end });
    onChange(isAllDay ? rangeBeforeAllDay : ALL_DAY);
  }

  return (
    <View className="flex-row gap-2">
      <TimeField
        label={t('schedule.form.start')}
        value={start}
        isInvalid={isInvalid}
        onChange={(time) => onChange({ start: time, end: getEndForStart({ start, end }, time) })}
        className="flex-1"
      />
      <TimeField
        label={t('schedule.form.end')}
        value={end}
        isInvalid={isInvalid}
        onChange={(time) => onChange({ start, end: toEndTime(time) })}
        className="flex-1"
      />
      <Pressable
        role="checkbox"
        aria-label={t('schedule.form.allDay')}
        aria-checked={isAllDay}
        onPress={toggleAllDay}
        className={`w-16 items-center justify-center rounded-field border px-1 active:opacity-70 ${isAllDay ? 'border-accent bg-accent/15' : 'border-border'}`}
      >
        <Text
          variant="detailStrong"
          tone={isAllDay ? 'foreground' : 'secondary'}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          className="text-center"
        >
          {t('schedule.form.allDay')}
        </Text>
      </Pressable>
    </View>
  );
}
