import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { zhCN } from 'date-fns/locale/zh-CN';
import type { TFunction } from 'i18next';
import type { Language } from '@/domain/language';
import { END_OF_DAY, toMinuteOfDay } from '@/domain/timeOfDay';

const DATE_LOCALES = { en: enUS, es, zh: zhCN };
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const WEEKDAY_PATTERNS = { narrow: 'EEEEE', short: 'EEE', long: 'EEEE' };
const MAX_LISTED_NAME_COUNT = 5;

/** 1 January 2024 is a Monday, and no time zone changes its offset in that week. */
const toReferenceDate = (day: number, minuteOfDay = 0): Date => new Date(2024, 0, day, 0, minuteOfDay);

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(t: TFunction, language: Language, uses24HourClock: boolean) {
  const locale = DATE_LOCALES[language];
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const twelveHourPattern = language === 'zh' ? 'ah:mm' : 'h:mm a';

  /** Formats "HH:MM" with the phone's 12 or 24-hour setting. */
  function formatTime(time: string): string {
    if (uses24HourClock) return time;
    const minuteOfDay = time === END_OF_DAY ? 0 : toMinuteOfDay(time);
    return format(toReferenceDate(1, minuteOfDay), twelveHourPattern, { locale });
  }

  /** `day` runs from 1 (Monday) to 7 (Sunday). */
  function formatWeekday(day: number, width: keyof typeof WEEKDAY_PATTERNS): string {
    return format(toReferenceDate(day), WEEKDAY_PATTERNS[width], { locale });
  }

  return {
    language,
    uses24HourClock,

    formatNumber: (value: number): string => numberFormat.format(value),

    /** "420 KB", "5.8 GB". */
    formatBytes: (bytes: number): string => {
      const exponent = Math.min(Math.floor(Math.log2(Math.max(bytes, 1)) / 10), BYTE_UNITS.length - 1);
      const value = bytes / 1024 ** exponent;
      return `${numberFormat.format(value < 10 ? value : Math.round(value))} ${BYTE_UNITS[exponent]}`;
    },

    /** A video's length: "0:32", "1:02:05". */
    formatTimecode: (durationSec: number): string => {
      const totalSec = Math.round(durationSec);
      const hours = Math.floor(totalSec / 3600);
      const parts = [...(hours > 0 ? [hours] : []), Math.floor(totalSec / 60) % 60, totalSec % 60];
      return parts.map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0')).join(':');
    },

    /** A span in its two largest units: "52 s", "2 min 5 s", "1 h 30 min". */
    formatDuration: (durationSec: number): string => {
      const totalSec = Math.round(durationSec);
      const parts = [
        { unit: 'hours', value: Math.floor(totalSec / 3600) },
        { unit: 'minutes', value: Math.floor(totalSec / 60) % 60 },
        { unit: 'seconds', value: totalSec < 3600 ? totalSec % 60 : 0 },
      ] as const;
      const texts = parts
        .filter(({ value }) => value > 0)
        .map(({ unit, value }) => t(`common.units.${unit}`, { value }));
      return texts.join(' ') || t('common.units.seconds', { value: 0 });
    },

    formatTime,
    formatWeekday,

    /** "Wed 09:08". */
    formatWeekdayTime: (day: number, time: string): string =>
      t('common.time.weekdayTime', { weekday: formatWeekday(day, 'short'), time: formatTime(time) }),

    /** `pattern` is a date-fns pattern. */
    formatDate: (date: Date, pattern: string): string => format(date, pattern, { locale }),

    /** "2 days ago". */
    formatTimeAgo: (isoDate: string): string => formatDistanceToNowStrict(isoDate, { locale, addSuffix: true }),

    /** Quotes and joins users' names, and counts those past the fifth. */
    formatNames: (names: string[]): string => {
      const quotedNames = names.slice(0, MAX_LISTED_NAME_COUNT).map((name) => t('common.quoted', { name }));
      const list = quotedNames.join(t('common.listSeparator'));
      const remaining = names.length - quotedNames.length;
      return remaining > 0 ? t('common.truncatedList', { list, remaining }) : list;
    },
  };
}
