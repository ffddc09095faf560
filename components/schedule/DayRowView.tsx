import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/context/FormatContext';
import type { DayRow } from '@/domain/schedule/dayRows';
import { toTimeOfDay } from '@/domain/timeOfDay';
import { useSlotText } from '@/hooks/schedule/useSlotText';
import { Icon } from '../ui/Icon';
import { MAX_CHROME_FONT_SCALE, Text } from '../ui/Text';
import { BLOCK_FILL_ALPHA } from './gridGeometry';
import { NowLine } from './NowLine';
import type { GetProgramLabel } from './useProgramLabels';

/** Timeline's fixed scale. */
export const TIMELINE_HOUR_HEIGHT = 100;
const TIMELINE_GUTTER_WIDTH = 60;
/** An hour label needs this much of its row below it. */
const LABEL_MINUTES = 12;
const MAX_LINE_COUNT = 2;
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };

interface DayRowViewProps {
  row: DayRow;
  day: number;
  width: number;
  getProgramLabel: GetProgramLabel;
}

function listLabeledHours({ startMinute, endMinute }: DayRow): number[] {
  const hours = Array.from({ length: 24 }, (_, hour) => hour);
  return hours.filter((hour) => hour * 60 >= startMinute && hour * 60 + LABEL_MINUTES <= endMinute);
}

function RowSlots({ row: { slots }, getProgramLabel }: DayRowViewProps): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useSlotText();
  const listedSlots = slots.length > MAX_LINE_COUNT ? slots.slice(0, 1) : slots;

  return (
    <View className="mb-px flex-1 overflow-hidden rounded-lg">
      {listedSlots.map((slot) => {
        const { name, color } = getProgramLabel(slot.programId);
        return (
          <View
            key={slot.id}
            className={`flex-1 border-l-4 px-2.5 ${slots.length > 1 ? 'flex-row items-center justify-between gap-2' : 'pt-0.5'}`}
            style={{ borderColor: color, backgroundColor: color + BLOCK_FILL_ALPHA }}
          >
            <Text
              variant={slots.length > 1 ? 'detailStrong' : 'strong'}
              className="shrink"
              style={{ color }}
              {...LINE_PROPS}
            >
              {name}
            </Text>
            <Text variant="detail" isTabular {...LINE_PROPS}>
              {formatRange(slot)}
            </Text>
          </View>
        );
      })}
      {slots.length > listedSlots.length && (
        <View className="flex-1 justify-center border-l-4 border-track bg-raised px-2.5">
          <Text variant="detailStrong" tone="secondary" {...LINE_PROPS}>
            {t('schedule.day.moreSlots', { count: slots.length - listedSlots.length })}
          </Text>
        </View>
      )}
    </View>
  );
}

/** One event of the day's Timeline, with the hour labels and the current time that fall in it. */
export function DayRowView(props: DayRowViewProps): ReactNode {
  const { row, day, width, getProgramLabel } = props;
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { describeSlot, formatHour } = useSlotText();
  const isFree = row.slots.length === 0;
  const label = isFree
    ? t('schedule.day.addAt', { time: formatTime(toTimeOfDay(row.startMinute)) })
    : row.slots.map((slot) => describeSlot(getProgramLabel(slot.programId).name, day, slot)).join('; ');

  return (
    <View role="button" aria-label={label} className="flex-1 flex-row pr-4" style={{ width }}>
      <View style={{ width: TIMELINE_GUTTER_WIDTH }}>
        {listLabeledHours(row).map((hour) => (
          <Text
            key={hour}
            variant="caption"
            tone="secondary"
            isTabular
            className="absolute left-3 pt-1"
            style={{ top: (hour - row.startMinute / 60) * TIMELINE_HOUR_HEIGHT }}
            {...LINE_PROPS}
          >
            {formatHour(hour)}
          </Text>
        ))}
      </View>
      <View className="flex-1">
        {isFree ? (
          <View className="items-end pt-1.5">
            <Icon icon={Plus} size={16} tone="muted" />
          </View>
        ) : (
          <RowSlots {...props} />
        )}
        <NowLine day={day} hourHeight={TIMELINE_HOUR_HEIGHT} startMinute={row.startMinute} endMinute={row.endMinute} />
      </View>
    </View>
  );
}
