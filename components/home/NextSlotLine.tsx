import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useNextSlot } from '@/hooks/schedule/useNextSlot';

export function NextSlotLine(): ReactNode {
  const { t } = useTranslation();
  const nextSlot = useNextSlot();
  if (!nextSlot) return null;

  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={CalendarClock} size={16} tone="secondary" />
      <Text variant="detail" tone="secondary" className="flex-1">
        {t('home.next', { name: nextSlot.programName, time: nextSlot.timeText })}
      </Text>
    </View>
  );
}
