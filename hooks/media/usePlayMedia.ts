import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/context/ConnectionContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { MediaItem } from '@/domain/media';
import type { PlaySettings } from '@/domain/playDraft';
import { useShowOnScreen } from '../device/useShowOnScreen';
import { useAction } from '../useAction';

/** Returns a function that sends `items` to the screen in one request, and rejects if that fails. */
export function useSendMedia(): (items: MediaItem[], settings: PlaySettings) => Promise<void> {
  const { t } = useTranslation();
  const show = useShowOnScreen();

  return (items, settings) => {
    const mediaIds = items.map(({ id }) => id);
    const name = items[0]?.name ?? '';
    return show.play(
      items.length > 1 ? t('media.play.listName', { name, remaining: items.length - 1 }) : name,
      (client, overridesSchedule) => client.playMedia({ ...settings, mediaIds, overridesSchedule }),
      settings.overridesSchedule,
    );
  };
}

interface QuickPlay {
  /** Loops one item with the scale last chosen for the device. */
  playItem: (mediaId: string) => void;
  /** The id of the item whose request is pending. */
  pendingId: string | null;
}

export function useQuickPlay(): QuickPlay {
  const { media } = useConnection();
  const { playOptions } = useWorkspace();
  const sendMedia = useSendMedia();
  const { run, isBusy } = useAction();
  const [lastId, setLastId] = useState<string | null>(null);

  function playItem(mediaId: string): void {
    const item = media.getState().itemsById.get(mediaId);
    if (!item) return;
    void run(() => {
      setLastId(mediaId);
      return sendMedia([item], { ...playOptions.getState().options, mode: 'single', overridesSchedule: false });
    });
  }

  return { playItem, pendingId: isBusy ? lastId : null };
}
