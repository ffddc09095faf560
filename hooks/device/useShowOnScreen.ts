import { useTranslation } from 'react-i18next';
import type { DeviceClient } from '@/api/deviceClient';
import { useConnection } from '@/context/ConnectionContext';
import { useToast, type ToastRequest } from '@/context/ToastContext';
import type { DeviceStatus } from '@/domain/deviceStatus';
import { getDarkReason } from '@/domain/screenLight';
import { turnScreenOn } from '@/stores/session/screenCommands';
import { playSuccessHaptic } from '../haptics';
import { useNextSlot } from '../schedule/useNextSlot';
import { useAction } from '../useAction';

type PlayCommand = (client: DeviceClient, overridesSchedule: boolean) => Promise<DeviceStatus>;

interface ShowOnScreen {
  /** Plays on demand. If a slot will take over, the toast says when and offers to override it. */
  play: (name: string, command: PlayCommand, overridesSchedule?: boolean) => Promise<void>;
  /** Shows a preview or a test pattern. The caller shows the control that stops it. */
  preview: (name: string, command: (client: DeviceClient) => Promise<DeviceStatus>) => Promise<void>;
}

/** Sends content to the screen and reports the result, with an offer to turn on a dark screen. Needs a connection. */
export function useShowOnScreen(): ShowOnScreen {
  const { t } = useTranslation();
  const { status, signal } = useConnection();
  const { run } = useAction();
  const showToast = useToast();
  const nextSlot = useNextSlot();
  const { sendCommand } = status.getState();

  function reportResult(reply: DeviceStatus, toast: Omit<ToastRequest, 'tone'>): void {
    playSuccessHaptic();
    const darkReason = getDarkReason(reply);
    if (!darkReason) return showToast({ tone: 'success', signal, ...toast });

    const action = { label: t('home.dark.action'), onPress: () => run(() => turnScreenOn(status)) };
    showToast({ tone: 'info', signal, title: toast.title, description: t(`home.dark.${darkReason}`), action });
  }

  async function play(name: string, command: PlayCommand, overridesSchedule = false): Promise<void> {
    const reply = await sendCommand((client) => command(client, overridesSchedule));
    const title = t('home.sent.playing', { name });
    if (!nextSlot) return reportResult(reply, { title });
    if (overridesSchedule) return reportResult(reply, { title, description: t('home.sent.untilStopped') });

    const action = { label: t('home.sent.keepPlaying'), onPress: () => run(() => play(name, command, true)) };
    reportResult(reply, { title, description: t('home.sent.until', { time: nextSlot.timeText }), action });
  }

  return {
    play,
    preview: async (name, command) =>
      reportResult(await sendCommand(command), { title: t('home.sent.previewing', { name }) }),
  };
}
