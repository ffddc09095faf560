import { useState } from 'react';
import { useStore } from 'zustand';
import { useConnection } from '@/context/ConnectionContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { MediaItem } from '@/domain/media';
import { findMediaItems } from '@/domain/mediaQuery';
import { createPlayDraft, type PlayOptions, type PlaySettings } from '@/domain/playDraft';
import { useAction } from '../useAction';
import { useMediaSelection, type MediaSelection } from './useMediaSelection';

interface PlayForm {
  settings: PlaySettings;
  list: MediaSelection;
  /** What the current mode plays. Media that leaves the device leaves this array. */
  items: MediaItem[];
  setMode: (mode: PlaySettings['mode']) => void;
  setOverridesSchedule: (overridesSchedule: boolean) => void;
  /** Also remembers the change for the device. */
  setOptions: (change: Partial<PlayOptions>) => void;
}

/** The state of the Play sheet, opened on `chosenIds`. */
export function usePlayForm(chosenIds: string[]): PlayForm {
  const { status, media } = useConnection();
  const { playOptions } = useWorkspace();
  const { run } = useAction();
  const itemsById = useStore(media, (state) => state.itemsById);
  const [draft] = useState(() =>
    createPlayDraft(chosenIds, status.getState().status.playback.source, playOptions.getState().options),
  );
  const [settings, setSettings] = useState(draft.settings);
  const [singleId, setSingleId] = useState(draft.singleId);
  const list = useMediaSelection(draft.listIds);

  return {
    settings,
    list,
    items: settings.mode === 'list' ? list.items : findMediaItems(singleId ? [singleId] : [], itemsById),
    setMode: (mode) => {
      const [firstItem] = list.items;
      if (firstItem && !list.items.some(({ id }) => id === singleId)) setSingleId(firstItem.id);
      setSettings({ ...settings, mode });
    },
    setOverridesSchedule: (overridesSchedule) => setSettings({ ...settings, overridesSchedule }),
    setOptions: (change) => {
      setSettings({ ...settings, ...change });
      const { options, saveOptions } = playOptions.getState();
      void run(() => saveOptions({ ...options, ...change }));
    },
  };
}
