import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormat } from '@/context/FormatContext';
import { MINUTES_PER_DAY, toMinuteOfDay, toTimeOfDay } from '@/domain/timeOfDay';
import { Button } from './Button';
import { Section } from './Section';
import { SegmentedControl } from './SegmentedControl';
import { SheetContent } from './SheetContent';
import { Stepper } from './Stepper';
import { MAX_CHROME_FONT_SCALE, Text } from './Text';

const createRange = (length: number): number[] => Array.from({ length }, (_, index) => index);
const padNumber = (value: number): string => String(value).padStart(2, '0');

const MINUTES = createRange(60);
const ROUND_MINUTES = MINUTES.filter((minute) => minute % 5 === 0);

interface NumberGridProps {
  label: string;
  options: number[];
  value: number;
  formatOption: (option: number) => string;
  onChange: (value: number) => void;
}

function NumberGrid({ label, options, value, formatOption, onChange }: NumberGridProps): ReactNode {
  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} className="-m-0.5 flex-row flex-wrap">
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className="h-11 w-[16.66%] p-0.5 active:opacity-70"
          >
            <View
              className={`flex-1 items-center justify-center rounded-field ${option === value ? 'bg-primary' : 'bg-surface'}`}
            >
              <Text variant="strong" isTabular maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
                {formatOption(option)}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </Section>
  );
}

interface TimePickerContentProps {
  title: string;
  initialTime: string;
  onConfirm: (time: string) => void;
}

export function TimePickerContent({ title, initialTime, onConfirm }: TimePickerContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, uses24HourClock } = useFormat();
  const [minuteOfDay, setMinuteOfDay] = useState(toMinuteOfDay(initialTime) % MINUTES_PER_DAY);
  const time = toTimeOfDay(minuteOfDay);
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;
  const periodStartHour = hour < 12 ? 0 : 12;

  const setHour = (value: number): void => setMinuteOfDay(value * 60 + minute);
  const setMinute = (value: number): void => setMinuteOfDay(hour * 60 + value);

  return (
    <SheetContent
      title={`${title} · ${formatTime(time)}`}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(time)} />}
    >
      {!uses24HourClock && (
        <SegmentedControl
          label={t('common.time.period')}
          options={(['am', 'pm'] as const).map((value) => ({ value, label: t(`common.time.${value}`) }))}
          value={hour < 12 ? 'am' : 'pm'}
          onChange={(period) => setHour((hour % 12) + (period === 'pm' ? 12 : 0))}
        />
      )}
      <NumberGrid
        label={t('common.time.hour')}
        options={uses24HourClock ? createRange(24) : createRange(12).map((offset) => periodStartHour + offset)}
        value={hour}
        formatOption={uses24HourClock ? padNumber : (option) => String(option % 12 || 12)}
        onChange={setHour}
      />
      <NumberGrid
        label={t('common.time.minute')}
        options={ROUND_MINUTES}
        value={minute}
        formatOption={padNumber}
        onChange={setMinute}
      />
      <Stepper
        label={t('common.time.exactMinute')}
        value={minute}
        valueText={padNumber(minute)}
        steps={MINUTES}
        onChange={setMinute}
      />
    </SheetContent>
  );
}
