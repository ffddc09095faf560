import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useNextSlot } from '@/hooks/schedule/useNextSlot';

interface ScheduleOverrideRowProps {
  overridesSchedule: boolean;
  onChange: (overridesSchedule: boolean) => void;
}

/** Says when a slot will take over, and offers to hold it back. Renders nothing on a device without a schedule. */
export function ScheduleOverrideRow({ overridesSchedule, onChange }: ScheduleOverrideRowProps): ReactNode {
  const { t } = useTranslation();
  const nextSlot = useNextSlot();
  if (!nextSlot) return null;

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="strong">{t('media.play.untilStopped')}</Text>
        <Text variant="detail" tone="secondary" aria-live="polite">
          {overridesSchedule
            ? t('media.play.scheduleWaits')
            : t('media.play.takeover', { program: nextSlot.programName, time: nextSlot.timeText })}
        </Text>
      </View>
      <Switch label={t('media.play.untilStopped')} value={overridesSchedule} onChange={onChange} />
    </View>
  );
}
