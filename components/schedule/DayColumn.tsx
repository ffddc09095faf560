import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { colors } from '@/constants/theme';
import { clampNumber } from '@/domain/clampNumber';
import type { SlotDraft } from '@/domain/schedule/slotDraft';
import { listDaySlots } from '@/domain/schedule/weekLayout';
import type { ScheduleSlot } from '@/domain/slot';
import { MINUTES_PER_DAY } from '@/domain/timeOfDay';
import { useSlotText } from '@/hooks/schedule/useSlotText';
import { DraftBlock } from './DraftBlock';
import { getBlockFrame } from './gridGeometry';
import { NowLine } from './NowLine';
import { ShortSlotBars } from './ShortSlotBars';
import { MIN_BLOCK_HEIGHT, SlotBlock } from './SlotBlock';
import type { GetProgramLabel } from './useProgramLabels';

export interface DayColumnProps {
  day: number;
  slots: ScheduleSlot[];
  draft: SlotDraft | null;
  hourHeight: number;
  getProgramLabel: GetProgramLabel;
  onPressSlot: (slot: ScheduleSlot, day: number) => void;
  /** Reports a tap outside the labelled blocks: on free time, or on a short slot. */
  onPressTime: (day: number, minuteOfDay: number) => void;
}

function getBlockFontSize(windowWidth: number): number {
  if (windowWidth < 360) return 8;
  return windowWidth < 600 ? 10 : 12;
}

export function DayColumn(props: DayColumnProps): ReactNode {
  const { day, slots, draft, hourHeight, getProgramLabel, onPressSlot, onPressTime } = props;
  const { t } = useTranslation();
  const { describeSlot } = useSlotText();
  const fontSize = getBlockFontSize(useWindowDimensions().width);
  const columnRef = useRef<View>(null);
  const daySlots = useMemo(() => listDaySlots(slots, day), [slots, day]);

  const conflictIds = new Set(draft?.conflicts.filter(({ days }) => days.includes(day)).map(({ slot }) => slot.id));
  const blocks = daySlots.map((slot) => ({
    slot,
    isConflicting: conflictIds.has(slot.id),
    ...getProgramLabel(slot.programId),
    ...getBlockFrame(slot, hourHeight),
  }));
  const bars = blocks
    .filter(({ height }) => height < MIN_BLOCK_HEIGHT)
    .map((block) => (block.isConflicting ? { ...block, color: colors.error } : block));

  function reportPressedTime({ nativeEvent: { pageY } }: GestureResponderEvent): void {
    columnRef.current?.measure((_x, _y, _width, height, _pageX, columnPageY) => {
      const minuteOfDay = Math.floor(((pageY - columnPageY) / height) * MINUTES_PER_DAY);
      onPressTime(day, clampNumber(minuteOfDay, 0, MINUTES_PER_DAY - 1));
    });
  }

  return (
    <View className="flex-1 border-l border-border/70">
      {/* A screen reader reaches free time and short slots through the day view. */}
      <Pressable
        ref={columnRef}
        aria-hidden
        accessible={false}
        tabIndex={-1}
        testID={`schedule-column-${day}`}
        onPress={reportPressedTime}
        className="absolute inset-0 active:bg-foreground/5"
      />
      {bars.length > 0 && <ShortSlotBars bars={bars} dayHeight={24 * hourHeight} />}
      {blocks
        .filter(({ height }) => height >= MIN_BLOCK_HEIGHT)
        .map(({ slot, ...block }) => {
          const description = describeSlot(block.name, day, slot);
          const label = block.isConflicting ? t('schedule.conflictLabel', { slot: description }) : description;
          return (
            <SlotBlock
              key={slot.id}
              {...block}
              label={label}
              fontSize={fontSize}
              onPress={() => onPressSlot(slot, day)}
            />
          );
        })}
      {draft?.parts
        .filter(({ days }) => days.includes(day))
        .map((part) => (
          <DraftBlock key={part.start} {...getBlockFrame(part, hourHeight)} isConflicting={conflictIds.size > 0} />
        ))}
      <NowLine day={day} hourHeight={hourHeight} startMinute={0} endMinute={MINUTES_PER_DAY} />
    </View>
  );
}
