import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isThisYear } from 'date-fns/isThisYear';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/FormatContext';
import type { ProgramContent } from '@/domain/program';
import { DAYS_PER_WEEK } from '@/domain/timeUnits';

/** "3 layers · edited Monday". */
export function useProgramSummary({ layers, updatedAt }: ProgramContent): string {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  function describeEditDate(date: Date): string {
    const dayCount = differenceInCalendarDays(Date.now(), date);
    if (dayCount === 0) return t('programs.edited.today');
    if (dayCount === 1) return t('programs.edited.yesterday');
    if (dayCount > 0 && dayCount < DAYS_PER_WEEK)
      return t('programs.edited.onDate', { date: formatDate(date, 'EEEE') });
    return isThisYear(date)
      ? t('programs.edited.onDate', { date: formatDate(date, t('programs.edited.dayPattern')) })
      : t('programs.edited.inMonth', { month: formatDate(date, t('programs.edited.monthPattern')) });
  }

  return `${t('programs.layerCount', { count: layers.length })} · ${describeEditDate(new Date(updatedAt))}`;
}
