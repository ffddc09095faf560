import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { SlotDraft } from '@/domain/schedule/slotDraft';
import { suggestSlotTimes } from '@/domain/schedule/slotForm';
import type { ScheduleSlot } from '@/domain/slot';
import { findActiveSlot } from '@/domain/slotRules';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import type { SlotFormRequest } from '@/hooks/schedule/useSlotForm';
import { useBackHandler } from '@/hooks/useBackHandler';
import { Sheet } from '../ui/Sheet';
import { DayTimeline } from './DayTimeline';
import { ScheduleHeader } from './ScheduleHeader';
import { ScheduleNotices } from './ScheduleNotices';
import { SendBar } from './SendBar';
import { SlotForm } from './SlotForm';
import { useProgramLabels } from './useProgramLabels';
import { WeekdayStrip } from './WeekdayStrip';
import { WeekGrid } from './WeekGrid';

/** In a shorter safe area, the header gives its room to the grid while the form is open. */
const MIN_HEIGHT_WITH_HEADER = 700;
const HEADER_HEIGHT = 72;
/** The weekday strip, about four hours of the grid, and the sheet's handle, title and padding. */
const FORM_CLEARANCE = 44 + 96 + 96;

export function WeekPlanner(): ReactNode {
  const { programs } = useWorkspace();
  const slots = useSchedule((state) => state.slots);
  const getProgramLabel = useProgramLabels(slots);
  const [dayView, setDayView] = useState<{ day: number; focusMinute?: number } | null>(null);
  const [formRequest, setFormRequest] = useState<SlotFormRequest | null>(null);
  const [lastDraft, setLastDraft] = useState<SlotDraft | null>(null);
  const draft = formRequest && lastDraft;
  useBackHandler(useIsFocused() && dayView !== null, () => setDayView(null));

  const { top, bottom } = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - top - bottom;
  const isHeaderShown = formRequest === null || safeHeight >= MIN_HEIGHT_WITH_HEADER;
  const maxFormHeight = safeHeight - FORM_CLEARANCE - (isHeaderShown ? HEADER_HEIGHT : 0);

  function openForm(request: SlotFormRequest): void {
    setLastDraft(null);
    setFormRequest(request);
  }

  function addSlot(day: number, minuteOfDay?: number): void {
    const programId = slots.at(-1)?.programId ?? programs.getState().programs[0]?.id ?? '';
    openForm({ initialValues: { ...suggestSlotTimes(slots, day, minuteOfDay), programId } });
  }

  function editSlot({ id, ...initialValues }: ScheduleSlot, day: number): void {
    openForm({ initialValues, edited: { slotId: id, day } });
  }

  function openTime(day: number, minuteOfDay: number): void {
    if (findActiveSlot(slots, { day, minuteOfDay })) setDayView({ day, focusMinute: minuteOfDay });
    else addSlot(day, minuteOfDay);
  }

  const closeForm = (): void => setFormRequest(null);
  const sharedProps = { slots, getProgramLabel, onPressSlot: editSlot };
  // A conflict can be on any day, so the week covers the day view while there is one.
  const isWeekShown = dayView === null || Boolean(draft?.conflicts.length);

  return (
    <>
      {isHeaderShown && <ScheduleHeader onAddSlot={(today) => addSlot(dayView?.day ?? today)} />}
      <WeekdayStrip
        slots={slots}
        openDay={dayView?.day ?? null}
        onOpenDay={(day) => setDayView(day === null ? null : { day })}
      />
      <View className="flex-1">
        {dayView && <DayTimeline key={dayView.day} {...dayView} {...sharedProps} onPressFreeTime={addSlot} />}
        {isWeekShown && (
          <View className="absolute inset-0">
            <WeekGrid {...sharedProps} draft={draft} onPressTime={openTime} />
          </View>
        )}
      </View>
      <ScheduleNotices />
      <SendBar />
      <Sheet isOpen={formRequest !== null} onClose={closeForm} hasClearBackdrop>
        {formRequest && (
          <SlotForm request={formRequest} maxHeight={maxFormHeight} onDraftChange={setLastDraft} onDone={closeForm} />
        )}
      </Sheet>
    </>
  );
}
