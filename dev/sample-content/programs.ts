import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import type { ProgramContent } from '@/domain/program';

const CANVAS = { canvasW: 640, canvasH: 360 };

const getPastTimestamp = (dayCount: number): string => subDays(startOfDay(Date.now()), dayCount).toISOString();

const ANALOG_CLOCK = {
  type: 'clock',
  clockStyle: 'analog',
  clockFace: 'numerals',
  font: 'inter',
  color: '#ffffff',
  backgroundColor: null,
  secondHandColor: '#f59e0b',
  showSeconds: true,
  hourFormat: '24',
  showDate: false,
} as const;

const TICKER = {
  type: 'scroll',
  font: 'barlow-condensed',
  italic: false,
  backgroundColor: null,
  scrollPath: 'left',
} as const;

export const SUMMER_SALE_PROGRAM: ProgramContent = {
  id: 'summer-sale',
  name: 'Summer sale',
  ...CANVAS,
  updatedAt: getPastTimestamp(1),
  layers: [
    {
      id: 'summer-sale-video',
      type: 'video',
      x: 0,
      y: 0,
      w: 420,
      h: 280,
      z: 0,
      mediaIds: ['sunset-loop'],
      scale: 'fill',
    },
    { ...ANALOG_CLOCK, id: 'summer-sale-clock', x: 435, y: 45, w: 190, h: 190, z: 1 },
    {
      ...TICKER,
      id: 'summer-sale-ticker',
      x: 0,
      y: 280,
      w: 640,
      h: 80,
      z: 2,
      text: 'SUMMER SALE · 30% OFF EVERYTHING IN STORE',
      fontSize: 56,
      color: '#fbbf24',
      speed: 4,
    },
  ],
};

export const LUNCH_MENU_PROGRAM: ProgramContent = {
  id: 'lunch-menu',
  name: 'Lunch menu',
  ...CANVAS,
  updatedAt: getPastTimestamp(2),
  layers: [
    {
      id: 'lunch-menu-image',
      type: 'image',
      x: 0,
      y: 0,
      w: 640,
      h: 360,
      z: 0,
      mediaIds: ['lunch'],
      scale: 'fill',
      imageDurationSec: 10,
    },
    {
      ...TICKER,
      id: 'lunch-menu-ticker',
      x: 0,
      y: 308,
      w: 640,
      h: 52,
      z: 1,
      text: 'TOMATO SOUP 5.50 · GARDEN SALAD 7.00 · PASTA OF THE DAY 9.50',
      fontSize: 34,
      color: '#d1fae5',
      backgroundColor: '#022c22',
      speed: 4,
    },
  ],
};

export const NIGHT_CLOCK_PROGRAM: ProgramContent = {
  id: 'night-clock',
  name: 'Night clock',
  ...CANVAS,
  updatedAt: getPastTimestamp(4),
  layers: [
    { ...ANALOG_CLOCK, id: 'night-clock-analog', x: 30, y: 40, w: 280, h: 280, z: 0, clockFace: 'ticks' },
    {
      ...ANALOG_CLOCK,
      id: 'night-clock-digital',
      x: 335,
      y: 100,
      w: 280,
      h: 160,
      z: 1,
      clockStyle: 'digital',
      font: 'barlow-condensed',
      color: '#67e8f9',
      showSeconds: false,
    },
  ],
};

export const HAPPY_HOUR_PROGRAM: ProgramContent = {
  id: 'happy-hour',
  name: 'Happy hour',
  ...CANVAS,
  updatedAt: getPastTimestamp(9),
  layers: [
    {
      ...TICKER,
      id: 'happy-hour-ticker',
      x: 0,
      y: 80,
      w: 640,
      h: 200,
      z: 0,
      text: 'HAPPY HOUR · TWO FOR ONE',
      fontSize: 136,
      color: '#f0abfc',
      speed: 3,
    },
  ],
};

export const SAMPLE_PROGRAMS = [SUMMER_SALE_PROGRAM, LUNCH_MENU_PROGRAM, NIGHT_CLOCK_PROGRAM, HAPPY_HOUR_PROGRAM];
