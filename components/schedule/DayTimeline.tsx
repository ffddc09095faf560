import { format } from 'date-fns/format';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
// The package's index would add its calendars, agenda and list engines to the bundle.
import Timeline, { type TimelineProps } from 'react-native-calendars/src/timeline/Timeline';
import { colors, MAX_CONTENT_WIDTH } from '@/constants/theme';
import { layOutDayRows, type DayRow } from '@/domain/schedule/dayRows';
import { listDaySlots } from '@/domain/schedule/weekLayout';
import type { ScheduleSlot } from '@/domain/slot';
import { useSlotText } from '@/hooks/schedule/useSlotText';
import { MenuSheet } from '../ui/MenuSheet';
import { DayRowView, TIMELINE_HOUR_HEIGHT } from './DayRowView';
import type { GetProgramLabel } from './useProgramLabels';

const MIN_ROW_HEIGHT = 44;
const MIN_ROW_MINUTES = Math.ceil((MIN_ROW_HEIGHT / TIMELINE_HOUR_HEIGHT) * 60);
/** Leaves room for a short slot just before midnight. */
const END_HOUR = 24.5;
const DEFAULT_FOCUS_MINUTE = 9 * 60;

/** Timeline needs a date; no time zone changes its offset on this one. */
const DATE = '2024-01-01';
const toEventTime = (minute: number): string => format(new Date(2024, 0, 1, 0, minute), 'yyyy-MM-dd HH:mm:ss');

/** Timeline's own hour labels are English and its clock is the phone's, so each row draws both. */
const THEME: TimelineProps['theme'] = {
  calendarBackground: colors.background,
  line: { backgroundColor: colors.surface, marginLeft: 16 },
  verticalLine: { display: 'none' },
  timeLabel: { display: 'none' },
  event: { borderWidth: 0, paddingLeft: 0, paddingTop: 0 },
};

interface DayTimelineProps {
  day: number;
  /** The time to scroll to; the first slot when omitted. */
  focusMinute?: number;
  slots: ScheduleSlot[];
  getProgramLabel: GetProgramLabel;
  onPressSlot: (slot: ScheduleSlot, day: number) => void;
  onPressFreeTime: (day: number, minuteOfDay: number) => void;
}

export function DayTimeline(props: DayTimelineProps): ReactNode {
  const { day, focusMinute, slots, getProgramLabel, onPressSlot, onPressFreeTime } = props;
  const { t } = useTranslation();
  const { formatRange } = useSlotText();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const [offeredSlots, setOfferedSlots] = useState<ScheduleSlot[]>([]);

  const rows = useMemo(() => layOutDayRows(listDaySlots(slots, day), MIN_ROW_MINUTES), [slots, day]);
  const events = useMemo(
    () =>
      rows.map(({ startMinute, endMinute }) => ({
        title: '',
        start: toEventTime(startMinute),
        end: toEventTime(endMinute),
        color: 'transparent',
      })),
    [rows],
  );
  const initialMinute = focusMinute ?? rows.find((row) => row.slots.length > 0)?.startMinute ?? DEFAULT_FOCUS_MINUTE;

  const findRow = (event: { start: string }): DayRow | undefined =>
    rows[events.findIndex(({ start }) => start === event.start)];

  function openRow({ startMinute, slots: rowSlots }: DayRow): void {
    const [firstSlot, secondSlot] = rowSlots;
    if (secondSlot) setOfferedSlots(rowSlots);
    else if (firstSlot) onPressSlot(firstSlot, day);
    else onPressFreeTime(day, startMinute);
  }

  return (
    <>
      <Timeline
        testID="schedule-day"
        date={DATE}
        end={END_HOUR}
        events={events}
        theme={THEME}
        initialTime={{ hour: 0, minutes: initialMinute }}
        renderEvent={(event) => {
          const row = findRow(event);
          return <>{row && <DayRowView row={row} day={day} width={width} getProgramLabel={getProgramLabel} />}</>;
        }}
        onEventPress={(event) => {
          const row = findRow(event);
          if (row) openRow(row);
        }}
      />
      <MenuSheet
        isOpen={offeredSlots.length > 0}
        onClose={() => setOfferedSlots([])}
        title={t('schedule.day.chooseSlot')}
        items={offeredSlots.map((slot) => ({
          label: `${formatRange(slot)} · ${getProgramLabel(slot.programId).name}`,
          icon: Clock,
          onPress: () => onPressSlot(slot, day),
        }))}
      />
    </>
  );
}
