import Moon from 'lucide-react-native/icons/moon';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { findSlotsInOffHours } from '@/domain/offHours';
import { useStatus } from '@/hooks/device/useStatus';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useSlotText } from '@/hooks/schedule/useSlotText';
import { useAction } from '@/hooks/useAction';
import { Notice } from '../ui/Notice';
import { RestoreNotice } from './RestoreNotice';

export function ScheduleNotices(): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useSlotText();
  const { slots, hasConflict, isRecordUnreadable, loadError, reload } = useSchedule((state) => state);
  const power = useStatus((status) => status.power);
  const offSlotCount = useMemo(() => findSlotsInOffHours(slots, power).length, [slots, power]);
  const { run, isBusy } = useAction();

  return (
    <ScrollView className="max-h-[30%] shrink-0 grow-0" contentContainerClassName="gap-1.5 px-2 py-1.5">
      <RestoreNotice />
      {loadError !== null && (
        <Notice
          tone="error"
          message={t('schedule.staleNotice')}
          action={{ label: t('common.retry'), onPress: () => void run(reload), isBusy }}
        />
      )}
      {isRecordUnreadable && <Notice tone="error" message={t('schedule.unreadableNotice')} />}
      {hasConflict && <Notice tone="warning" message={t('schedule.conflict.notice')} />}
      {offSlotCount > 0 && power.offTime && power.onTime && (
        <Notice
          tone="warning"
          icon={Moon}
          message={t('schedule.offHours', {
            count: offSlotCount,
            range: formatRange({ start: power.offTime, end: power.onTime }),
          })}
        />
      )}
      {slots.length === 0 && <Notice tone="link" message={t('schedule.noSlots')} />}
    </ScrollView>
  );
}
