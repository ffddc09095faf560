import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { useWorkspace } from '@/context/WorkspaceContext';
import { WEEK_DAYS } from '@/domain/schedule/weekLayout';
import { useAction } from '@/hooks/useAction';
import { NewProgramSheet } from '../programs/NewProgramSheet';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';

export function ScheduleSkeleton(): ReactNode {
  const { t } = useTranslation();

  return (
    <View role="progressbar" aria-label={t('common.loading')} className="flex-1 flex-row gap-1 py-2 pl-11 pr-2">
      {WEEK_DAYS.map((day) => (
        <View key={day} className="flex-1 gap-1">
          <Skeleton className="mb-16 h-7 rounded-full" />
          <Skeleton className={`rounded-md ${day > 5 ? 'mt-8 h-48' : 'h-24'}`} />
          {day <= 5 && <Skeleton className="h-24 rounded-md" />}
        </View>
      ))}
    </View>
  );
}

export function ScheduleLoadError({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const { schedule, programs } = useWorkspace();
  const { run, isBusy } = useAction();
  const reloadAll = (): Promise<unknown> => Promise.all([schedule.getState().reload(), programs.getState().reload()]);

  return (
    <ScrollView contentContainerClassName="grow">
      <LoadErrorState
        title={t('schedule.loadFailed')}
        error={error}
        isRetrying={isBusy}
        onRetry={() => run(reloadAll)}
      />
    </ScrollView>
  );
}

export function NoProgramsState(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon={CalendarClock}
        title={t('schedule.noPrograms.title')}
        message={t('schedule.noPrograms.message')}
      >
        <Button icon={Plus} label={t('schedule.noPrograms.action')} onPress={() => setIsSheetOpen(true)} />
      </EmptyState>
      <NewProgramSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </ScrollView>
  );
}
