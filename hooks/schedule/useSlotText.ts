import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/FormatContext';
import type { SlotTimes } from '@/domain/schedule/slotForm';
import { toTimeOfDay } from '@/domain/timeOfDay';
import { DAYS_PER_WEEK } from '@/domain/timeUnits';

interface SlotText {
  /** "09:00", or "9 AM" on a 12-hour phone. */
  formatHour: (hour: number) => string;
  /** "09:00–12:00". */
  formatRange: (times: Pick<SlotTimes, 'start' | 'end'>) => string;
  /** "Mon, Tue 09:00–12:00". */
  formatTimes: (times: SlotTimes) => string;
  /** What a screen reader says of a slot on one day. */
  describeSlot: (name: string, day: number, times: Pick<SlotTimes, 'start' | 'end'>) => string;
}

export function useSlotText(): SlotText {
  const { t } = useTranslation();
  const { formatTime, formatWeekday, formatDate, uses24HourClock } = useFormat();

  return useMemo(() => {
    const formatRange: SlotText['formatRange'] = ({ start, end }) => `${formatTime(start)}–${formatTime(end)}`;
    return {
      formatHour: (hour) =>
        uses24HourClock ? toTimeOfDay(hour * 60) : formatDate(new Date(2024, 0, 1, hour), t('schedule.hourPattern')),
      formatRange,
      formatTimes: (times) => {
        const weekdays = times.days.map((day) => formatWeekday(day, 'short')).join(t('common.listSeparator'));
        return `${times.days.length === DAYS_PER_WEEK ? t('schedule.form.everyDay') : weekdays} ${formatRange(times)}`;
      },
      describeSlot: (name, day, { start, end }) =>
        t('schedule.slotLabel', {
          name,
          weekday: formatWeekday(day, 'long'),
          start: formatTime(start),
          end: formatTime(end),
        }),
    };
  }, [t, formatTime, formatWeekday, formatDate, uses24HourClock]);
}
