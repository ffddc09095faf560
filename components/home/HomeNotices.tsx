import ClockAlert from 'lucide-react-native/icons/clock-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/components/ui/Notice';
import { useConnection } from '@/context/ConnectionContext';
import { useClockSync } from '@/hooks/device/useClockSync';
import { useAction } from '@/hooks/useAction';
import { ScreenOffNotice } from './ScreenOffNotice';

/** What needs the operator's attention: the link first, since nothing else can be fixed without it. */
export function HomeNotices(): ReactNode {
  const { t } = useTranslation();
  const phase = useStore(useConnection().link, (state) => state.phase);
  const { isMismatched, time, zone, setDeviceClock } = useClockSync();
  const { run, isBusy } = useAction();

  if (phase !== 'connected') return <Notice tone="warning" icon={RefreshCw} message={t(`home.${phase}`)} />;
  return (
    <>
      <ScreenOffNotice />
      {isMismatched && (
        <Notice
          tone="warning"
          icon={ClockAlert}
          message={t('settings.clock.notice', { time, zone })}
          action={{ label: t('settings.clock.set'), isBusy, onPress: () => run(setDeviceClock) }}
        />
      )}
    </>
  );
}
