import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { useFormat } from '@/context/FormatContext';
import { toTimeOfDay } from '@/domain/timeOfDay';
import { useDeviceWeekTime } from '@/hooks/device/useDeviceWeekTime';
import { DeviceHeader } from '../ui/DeviceHeader';

/** `onAddSlot` receives the device's weekday. Without it, the header has no button. */
export function ScheduleHeader({ onAddSlot }: { onAddSlot?: (today: number) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayTime } = useFormat();
  const { day, minuteOfDay } = useDeviceWeekTime();

  return (
    <DeviceHeader title={t('common.tabs.schedule')} detail={formatWeekdayTime(day, toTimeOfDay(minuteOfDay))}>
      {onAddSlot && <HeaderButton icon={Plus} label={t('schedule.addSlot')} onPress={() => onAddSlot(day)} />}
    </DeviceHeader>
  );
}
