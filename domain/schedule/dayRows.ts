import type { ScheduleSlot } from '../slot';
import { MINUTES_PER_DAY, toMinuteOfDay } from '../timeOfDay';

/** A span of the day view. It holds no slot when it is free time, and several when they are too short for a row each. */
export interface DayRow {
  startMinute: number;
  endMinute: number;
  slots: ScheduleSlot[];
}

/** A shorter piece of free time gets no row. */
const MIN_FREE_ROW_MINUTES = 15;

function layOutSlotRows(daySlots: readonly ScheduleSlot[], minRowMinutes: number): DayRow[] {
  const rows: DayRow[] = [];
  for (const slot of daySlots) {
    const previous = rows.at(-1);
    const slotStartMinute = toMinuteOfDay(slot.start);
    const slotEndMinute = toMinuteOfDay(slot.end);
    const startMinute = Math.max(slotStartMinute, previous?.endMinute ?? 0);
    if (previous && startMinute > slotStartMinute && slotEndMinute - startMinute < minRowMinutes) {
      previous.slots.push(slot);
      previous.endMinute = Math.max(previous.endMinute, slotEndMinute);
    } else {
      rows.push({ startMinute, endMinute: Math.max(slotEndMinute, startMinute + minRowMinutes), slots: [slot] });
    }
  }
  return rows;
}

/** Cuts free time at each full hour. */
function layOutFreeRows(fromMinute: number, toMinute: number): DayRow[] {
  const rows: DayRow[] = [];
  for (let startMinute = fromMinute; startMinute < toMinute;) {
    const endMinute = Math.min((Math.floor(startMinute / 60) + 1) * 60, toMinute);
    if (endMinute - startMinute >= MIN_FREE_ROW_MINUTES) rows.push({ startMinute, endMinute, slots: [] });
    startMinute = endMinute;
  }
  return rows;
}

/**
 * Lays out `daySlots`, sorted by start, as rows that never overlap. A row with slots lasts at least `minRowMinutes`,
 * so the last one may end after midnight.
 */
export function layOutDayRows(daySlots: readonly ScheduleSlot[], minRowMinutes: number): DayRow[] {
  const slotRows = layOutSlotRows(daySlots, minRowMinutes);
  return [
    ...slotRows.flatMap((row, index) => [...layOutFreeRows(slotRows[index - 1]?.endMinute ?? 0, row.startMinute), row]),
    ...layOutFreeRows(slotRows.at(-1)?.endMinute ?? 0, MINUTES_PER_DAY),
  ];
}
