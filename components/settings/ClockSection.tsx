import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/context/FormatContext';
import { useToast } from '@/context/ToastContext';
import { MINUTES_PER_DAY } from '@/domain/timeOfDay';
import { useClockSync } from '@/hooks/device/useClockSync';
import { useAction } from '@/hooks/useAction';

export function ClockSection(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormat();
  const showToast = useToast();
  const { run, isBusy } = useAction();
  const { time, zone, aheadMinutes, isMismatched, setDeviceClock } = useClockSync();

  function describeDifference(): string {
    if (aheadMinutes === 0) return t(isMismatched ? 'settings.clock.otherZone' : 'settings.clock.matches');
    const minutes = Math.abs(aheadMinutes);
    const difference =
      minutes < 2 * MINUTES_PER_DAY
        ? formatDuration(minutes * 60)
        : t('settings.clock.severalDays', { value: formatNumber(Math.round(minutes / MINUTES_PER_DAY)) });
    return t(aheadMinutes > 0 ? 'settings.clock.ahead' : 'settings.clock.behind', { difference });
  }

  async function submitClock(): Promise<void> {
    await setDeviceClock();
    showToast({ tone: 'success', title: t('settings.clock.wasSet') });
  }

  return (
    <Section title={t('settings.clock.title')}>
      <Card className="flex-row flex-wrap items-center justify-end gap-3 px-4 py-3">
        <View className="min-w-[180px] flex-1 flex-row items-center gap-3">
          <IconTile icon={isMismatched ? ClockAlert : Clock} tone={isMismatched ? 'warning' : 'link'} />
          <View className="flex-1">
            <Text variant="strong" isTabular>
              {time}
            </Text>
            <Text variant="detail" tone="secondary">
              {zone}
            </Text>
            <Text variant="detail" tone={isMismatched ? 'warning' : 'secondary'}>
              {describeDifference()}
            </Text>
          </View>
        </View>
        <Button
          variant="secondary"
          shape="pill"
          label={t('settings.clock.set')}
          isBusy={isBusy}
          onPress={() => run(submitClock)}
        />
      </Card>
    </Section>
  );
}
