import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useConnection } from '@/context/ConnectionContext';
import { useDialog } from '@/context/DialogContext';
import { useFormat } from '@/context/FormatContext';
import { compareClocks, type ClockDifference } from '@/domain/deviceClock';
import { toTimeOfDay } from '@/domain/timeOfDay';
import { useDeviceWeekTime } from './useDeviceWeekTime';
import { useStatus } from './useStatus';

interface ClockSync extends ClockDifference {
  /** The device's weekday and time, such as "Wed 09:08". */
  time: string;
  zone: string;
  /** Gives the device this phone's time and zone. */
  setDeviceClock: () => Promise<void>;
  /** Offers to set a clock that differs from the phone's. Resolves to `false` when the operator cancels. */
  confirmDeviceClock: () => Promise<boolean>;
}

export function useClockSync(): ClockSync {
  const { t } = useTranslation();
  const { formatWeekdayTime } = useFormat();
  const showDialog = useDialog();
  const { status } = useConnection();
  const timeZone = useCalendars()[0].timeZone ?? 'UTC';
  const zone = useStatus(({ clock }) => clock.timeZone);
  const { day, minuteOfDay } = useDeviceWeekTime();
  const time = formatWeekdayTime(day, toTimeOfDay(minuteOfDay));

  const difference = useStore(
    status,
    useShallow(({ status: { clock }, receivedAtMs }) => {
      const utcOffsetMinutes = -new Date(receivedAtMs).getTimezoneOffset();
      return compareClocks(clock, { epochMs: receivedAtMs, timeZone, utcOffsetMinutes });
    }),
  );

  async function setDeviceClock(): Promise<void> {
    await status.getState().sendCommand((client) => client.setClock(Date.now(), timeZone));
  }

  async function confirmDeviceClock(): Promise<boolean> {
    if (!difference.isMismatched) return true;
    const choice = await showDialog({
      title: t('settings.clock.dialog.title'),
      message: t('settings.clock.dialog.message', { time, zone }),
      actions: [
        { value: 'set', label: t('settings.clock.dialog.set') },
        { value: 'keep', label: t('settings.clock.dialog.keep'), variant: 'secondary' },
      ],
    });
    if (choice === 'set') await setDeviceClock();
    return choice !== null;
  }

  return { ...difference, time, zone, setDeviceClock, confirmDeviceClock };
}
