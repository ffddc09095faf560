import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/FormatContext';
import { useNextSlot } from '../schedule/useNextSlot';
import { useSchedule } from '../schedule/useSchedule';
import { useStatus } from './useStatus';

/** Says why the current content is on the screen, and until when. `null` when nothing is playing. */
export function usePlaybackOrigin(): string | null {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const source = useStatus((status) => status.playback.source);
  const deviceSlots = useSchedule((state) => state.deviceSlots);
  const nextSlot = useNextSlot();

  switch (source.kind) {
    case 'idle':
      return null;
    case 'preview':
    case 'testPattern':
      return t(`home.origin.${source.kind}`);
    case 'schedule': {
      const slot = deviceSlots.find(({ id }) => id === source.slotId);
      return slot ? t('home.origin.scheduledUntil', { time: formatTime(slot.end) }) : t('home.origin.scheduled');
    }
    case 'media':
    case 'program': {
      const { overridesSchedule } = source.kind === 'media' ? source.request : source;
      if (overridesSchedule) return t('home.origin.untilStopped');
      return nextSlot ? t('home.origin.playedUntil', { time: nextSlot.timeText }) : t('home.origin.playedNow');
    }
  }
}
