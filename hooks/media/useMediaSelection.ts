import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useConnection } from '@/context/ConnectionContext';
import { useToast } from '@/context/ToastContext';
import { MAX_LIST_ITEM_COUNT } from '@/domain/limits';
import type { MediaItem } from '@/domain/media';
import { findMediaItems } from '@/domain/mediaQuery';

export interface MediaSelection {
  /** In selection order. An id counts only while the device has it: after its upload, and until its deletion. */
  items: MediaItem[];
  /** Also the ids that `items` lacks. */
  ids: string[];
  toggleItem: (mediaId: string) => void;
  /** Selects media that is still uploading. */
  appendIds: (mediaIds: string[]) => void;
  setIds: (mediaIds: string[]) => void;
}

/** An ordered selection of the connected device's media, no longer than a list may be. */
export function useMediaSelection(initialIds: string[] = []): MediaSelection {
  const { t } = useTranslation();
  const showToast = useToast();
  const itemsById = useStore(useConnection().media, (state) => state.itemsById);
  const [ids, setIds] = useState(initialIds);
  // A list from another controller may repeat an id, and rows are keyed by id.
  const items = useMemo(
    () => findMediaItems([...new Set(ids)], itemsById).slice(0, MAX_LIST_ITEM_COUNT),
    [ids, itemsById],
  );

  function refuseOverLimit(addedCount: number): boolean {
    if (items.length + addedCount <= MAX_LIST_ITEM_COUNT) return false;
    const title = t('media.selection.limitTitle', { max: MAX_LIST_ITEM_COUNT });
    showToast({ tone: 'error', title, description: t('media.selection.limitMessage') });
    return true;
  }

  return {
    items,
    ids,
    setIds,
    appendIds: (mediaIds) => {
      if (!refuseOverLimit(mediaIds.length)) setIds((current) => [...current, ...mediaIds]);
    },
    toggleItem: (mediaId) => {
      if (ids.includes(mediaId)) setIds((current) => current.filter((id) => id !== mediaId));
      else if (!refuseOverLimit(1)) setIds((current) => [...current, mediaId]);
    },
  };
}
