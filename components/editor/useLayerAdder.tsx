import { useState, type ReactNode } from 'react';
import { MediaPickerSheet } from '@/components/media/MediaPickerSheet';
import { useOptionalConnection } from '@/context/ConnectionContext';
import type { LayerType, MediaLayer } from '@/domain/layer';
import { useLayerActions } from '@/hooks/editor/useLayerActions';

/** Adds a layer, after asking for its media if it takes any. Offline, a media layer starts empty. */
export function useLayerAdder(): { startAdding: (type: LayerType) => void; mediaPicker: ReactNode } {
  const connection = useOptionalConnection();
  const { addLayer } = useLayerActions();
  const [pickedKind, setPickedKind] = useState<MediaLayer['type'] | null>(null);

  return {
    startAdding: (type) =>
      connection && (type === 'image' || type === 'video') ? setPickedKind(type) : addLayer(type),
    mediaPicker: (
      <MediaPickerSheet
        isOpen={pickedKind !== null}
        kind={pickedKind ?? undefined}
        onClose={() => setPickedKind(null)}
        onConfirm={(mediaIds) => pickedKind && addLayer(pickedKind, mediaIds)}
      />
    ),
  };
}
