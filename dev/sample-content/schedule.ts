import type { ScheduleSlot } from '@/domain/slot';
import { HAPPY_HOUR_PROGRAM, LUNCH_MENU_PROGRAM, NIGHT_CLOCK_PROGRAM, SUMMER_SALE_PROGRAM } from './programs';

const WEEKDAYS = [1, 2, 3, 4, 5];

export const SAMPLE_SLOTS: ScheduleSlot[] = [
  { id: 'weekday-sale', days: WEEKDAYS, start: '09:00', end: '12:00', programId: SUMMER_SALE_PROGRAM.id },
  { id: 'saturday-sale', days: [6], start: '10:00', end: '17:00', programId: SUMMER_SALE_PROGRAM.id },
  { id: 'sunday-sale', days: [7], start: '11:00', end: '16:00', programId: SUMMER_SALE_PROGRAM.id },
  { id: 'weekday-lunch', days: WEEKDAYS, start: '12:00', end: '15:00', programId: LUNCH_MENU_PROGRAM.id },
  { id: 'weekday-happy-hour', days: [4, 5], start: '17:00', end: '19:00', programId: HAPPY_HOUR_PROGRAM.id },
  { id: 'saturday-happy-hour', days: [6], start: '17:00', end: '21:00', programId: HAPPY_HOUR_PROGRAM.id },
  { id: 'weekday-night', days: WEEKDAYS, start: '20:00', end: '23:00', programId: NIGHT_CLOCK_PROGRAM.id },
];
