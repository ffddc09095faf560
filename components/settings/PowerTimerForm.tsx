import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TimeField } from '@/components/ui/TimeField';
import { useConnection } from '@/context/ConnectionContext';
import { useToast } from '@/context/ToastContext';
import { powerTimerSchema, type PowerTimer } from '@/domain/power';
import { useClockSync } from '@/hooks/device/useClockSync';
import { useStatus } from '@/hooks/device/useStatus';
import { playSuccessHaptic } from '@/hooks/haptics';
import { useAction } from '@/hooks/useAction';
import { setPowerTimer } from '@/stores/session/screenCommands';
import { PowerTimerNotices } from './PowerTimerNotices';

const DEFAULT_ON_TIME = '07:00';
const DEFAULT_OFF_TIME = '23:00';

export function PowerTimerForm(): ReactNode {
  const { t } = useTranslation();
  const { status } = useConnection();
  const showToast = useToast();
  const { run, isBusy } = useAction();
  const { confirmDeviceClock } = useClockSync();
  const power = useStatus((deviceStatus) => deviceStatus.power);
  const saved = {
    mode: power.mode,
    onTime: power.onTime ?? DEFAULT_ON_TIME,
    offTime: power.offTime ?? DEFAULT_OFF_TIME,
  };

  const { control, setValue, handleSubmit } = useForm({ resolver: zodResolver(powerTimerSchema), values: saved });
  const [mode, onTime, offTime] = useWatch({ control, name: ['mode', 'onTime', 'offTime'] });
  const isTimed = mode === 'timed';
  const isValid = powerTimerSchema.safeParse({ mode, onTime, offTime }).success;
  const isChanged = mode !== saved.mode || (isTimed && (onTime !== saved.onTime || offTime !== saved.offTime));

  async function submitTimer(timer: PowerTimer): Promise<void> {
    if (timer.mode === 'timed' && !(await confirmDeviceClock())) return;
    await setPowerTimer(status, timer);
    playSuccessHaptic();
    showToast({ tone: 'success', title: t(`settings.power.saved.${timer.mode}`) });
  }

  return (
    <View className="gap-3 px-3.5 pb-3.5">
      <SegmentedControl
        label={t('settings.power.mode')}
        options={(['manual', 'timed'] as const).map((value) => ({ value, label: t(`settings.power.${value}`) }))}
        value={mode}
        onChange={(value) => setValue('mode', value)}
      />
      {isTimed && (
        <View className="flex-row gap-2">
          <TimeField
            className="flex-1"
            label={t('settings.power.onTime')}
            value={onTime}
            isInvalid={!isValid}
            onChange={(time) => setValue('onTime', time)}
          />
          <TimeField
            className="flex-1"
            label={t('settings.power.offTime')}
            value={offTime}
            isInvalid={!isValid}
            onChange={(time) => setValue('offTime', time)}
          />
        </View>
      )}
      {!isValid && <Notice tone="error" message={t('settings.power.equalTimes')} />}
      {isTimed && isValid && <PowerTimerNotices onTime={onTime} offTime={offTime} />}
      {isChanged && (
        <Button
          label={t(`settings.power.save.${mode}`)}
          isBusy={isBusy}
          isDisabled={!isValid}
          onPress={handleSubmit((timer) => run(() => submitTimer(timer)))}
        />
      )}
    </View>
  );
}
