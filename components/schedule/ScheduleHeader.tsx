import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '@/context/FormatContext';
import { toTimeOfDay } from '@/domain/timeOfDay';
import { useDeviceWeekTime } from '@/hooks/useDeviceWeekTime';
import { Button } from '../ui/Button';
import { DeviceHeader } from '../ui/DeviceHeader';
import { IconButton } from '../ui/IconButton';

/** Under this width, a labelled button would cut off the device's time. */
const MIN_LABELLED_WIDTH = 360;

/** `onAddSlot` receives the device's weekday. Without it, the header has no button. */
export function ScheduleHeader({ onAddSlot }: { onAddSlot?: (today: number) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatWeekday } = useFormat();
  const { day, minuteOfDay } = useDeviceWeekTime();
  const isNarrow = useWindowDimensions().width < MIN_LABELLED_WIDTH;
  const time = formatTime(toTimeOfDay(minuteOfDay));
  const buttonProps = { icon: Plus, label: t('schedule.addSlot'), onPress: () => onAddSlot?.(day) };

  return (
    <DeviceHeader
      title={t('common.tabs.schedule')}
      detail={t('common.time.weekdayTime', { weekday: formatWeekday(day, 'short'), time })}
    >
      {onAddSlot &&
        (isNarrow ? <IconButton variant="primary" {...buttonProps} /> : <Button shape="pill" {...buttonProps} />)}
    </DeviceHeader>
  );
}
