import Repeat from 'lucide-react-native/icons/repeat';
import Send from 'lucide-react-native/icons/send';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasTimeBetweenSlots } from '@/domain/schedule/weekLayout';
import { useStatus } from '@/hooks/device/useStatus';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useScheduleEdit } from '@/hooks/schedule/useScheduleEdit';
import { useSendSchedule } from '@/hooks/schedule/useSendSchedule';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { StatusDot } from '../ui/StatusDot';
import { MAX_CHROME_FONT_SCALE, Text } from '../ui/Text';

function BetweenSlotsLine(): ReactNode {
  const { t } = useTranslation();
  const name = useStatus(({ playback }) => playback.onDemandName);
  const hasGaps = useSchedule(({ slots }) => hasTimeBetweenSlots(slots));
  const isBlack = hasGaps && name === null;
  const tone = isBlack ? 'warning' : 'secondary';
  const gapText = name === null ? t('schedule.between.black') : t('schedule.between.plays', { name });

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={isBlack ? MonitorOff : Repeat} size={14} tone={tone} />
      <Text
        variant="detail"
        tone={tone}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        className="flex-1"
      >
        {hasGaps ? gapText : t('schedule.between.none')}
      </Text>
    </View>
  );
}

export function SendBar(): ReactNode {
  const { t } = useTranslation();
  const hasUnsentChanges = useSchedule((state) => state.hasUnsentChanges);
  const isRestorePending = useSchedule((state) => state.isRestorePending);
  const discardChanges = useSchedule((state) => state.discardChanges);
  const { sendSchedule, isBusy } = useSendSchedule();
  const edit = useScheduleEdit();

  return (
    <View className="gap-1.5 border-t border-border bg-card px-4 py-2">
      <BetweenSlotsLine />
      <View className="flex-row items-center">
        <View aria-live="polite" className="flex-1 flex-row items-center gap-[9px] pl-[3px] pr-1">
          <StatusDot tone={hasUnsentChanges ? 'warning' : 'success'} />
          <Text variant="detailStrong" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} className="flex-1">
            {t(hasUnsentChanges ? 'schedule.unsent' : 'schedule.upToDate')}
          </Text>
        </View>
        {/* After a reset the phone's week is the only copy, so it is not offered for discarding. */}
        {hasUnsentChanges && !isRestorePending && (
          <IconButton
            icon={Undo2}
            tone="secondary"
            label={t('schedule.discard')}
            isBusy={edit.isBusy}
            isDisabled={isBusy}
            onPress={() => void edit.runEdit(discardChanges, { undoTitle: t('schedule.discarded') })}
          />
        )}
        <Button
          shape="pill"
          variant={hasUnsentChanges ? 'primary' : 'secondary'}
          icon={Send}
          label={t('schedule.send')}
          isBusy={isBusy}
          onPress={sendSchedule}
          className="max-w-[60%]"
        />
      </View>
    </View>
  );
}
