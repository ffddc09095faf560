import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormat } from '@/context/FormatContext';
import { WEEK_DAYS } from '@/domain/schedule/weekLayout';
import type { ScheduleSlot } from '@/domain/slot';
import { useDeviceWeekTime } from '@/hooks/device/useDeviceWeekTime';
import { IconButton } from '../ui/IconButton';
import { MAX_CHROME_FONT_SCALE, Text } from '../ui/Text';
import { GUTTER_WIDTH } from './gridGeometry';

interface WeekdayStripProps {
  slots: ScheduleSlot[];
  /** `null` while the whole week shows. */
  openDay: number | null;
  onOpenDay: (day: number | null) => void;
}

/** Heads the columns of the week, and switches between the week and one day. */
export function WeekdayStrip({ slots, openDay, onOpenDay }: WeekdayStripProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const today = useDeviceWeekTime().day;

  return (
    <View className="flex-row items-center pr-2">
      <View style={{ width: GUTTER_WIDTH }}>
        {openDay !== null && (
          <IconButton icon={CalendarRange} tone="link" label={t('schedule.showWeek')} onPress={() => onOpenDay(null)} />
        )}
      </View>
      {WEEK_DAYS.map((day) => {
        const isHighlighted = day === (openDay ?? today);
        const plainTone = day === today ? 'link' : 'secondary';
        const count = slots.filter(({ days }) => days.includes(day)).length;
        return (
          <Pressable
            key={day}
            role="button"
            aria-label={t('schedule.dayLabel', { weekday: formatWeekday(day, 'long'), count })}
            aria-expanded={day === openDay}
            testID={`schedule-weekday-${day}`}
            onPress={() => onOpenDay(day === openDay ? null : day)}
            className="min-h-11 flex-1 justify-center active:opacity-70"
          >
            <View
              // Android drops the radius of a flattened view that gains a background.
              collapsable={false}
              className={`items-center rounded-full py-1 ${isHighlighted ? 'bg-primary' : ''}`}
            >
              <Text
                variant="detailStrong"
                tone={isHighlighted ? 'foreground' : plainTone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                className="capitalize"
              >
                {formatWeekday(day, 'short')}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
