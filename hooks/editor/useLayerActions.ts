import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppStores } from '@/context/AppStoresContext';
import { useOptionalConnection } from '@/context/ConnectionContext';
import { useEditorState, useEditorStore } from '@/context/EditorContext';
import { useFormat } from '@/context/FormatContext';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import {
  addLayer,
  duplicateLayer,
  findExceededLimit,
  removeLayer,
  reorderLayers,
  type Design,
} from '@/domain/editor/design';
import type { Layer, LayerType } from '@/domain/layer';
import { createDefaultLayer } from '@/domain/layerDefaults';
import { MAX_LAYER_COUNT } from '@/domain/limits';

export interface LayerActions {
  /** Returns why no more layers of `type` can be added. */
  getRefusal: (type: LayerType) => string | undefined;
  addLayer: (type: LayerType, mediaIds?: string[]) => void;
  duplicateLayer: (layer: Layer) => void;
  deleteLayer: (layer: Layer) => void;
  /** `layerIds` runs from back to front. */
  reorderLayers: (layerIds: string[]) => void;
}

/** Offline, the limit is the one that the device last reported. */
function useMaxVideoLayers(): number | null {
  const { deviceId } = useWorkspace();
  const { recentDevices } = useAppStores().connect;
  const recentDevice = useStore(recentDevices, ({ devices }) => devices.find(({ id }) => id === deviceId));
  return (useOptionalConnection()?.device ?? recentDevice)?.maxVideoLayers ?? null;
}

export function useLayerActions(): LayerActions {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { uses24HourClock } = useFormat();
  const showToast = useToast();
  const currentDesign = useEditorState((state) => state.history.present);
  const maxVideoLayers = useMaxVideoLayers();
  const { editDesign, selectLayer } = useEditorStore().getState();

  function getRefusal(type: LayerType): string | undefined {
    const limit = findExceededLimit(currentDesign, type, maxVideoLayers);
    if (limit === 'layerCount') return t('editor.limits.layerCount', { max: MAX_LAYER_COUNT });
    return limit ? t('editor.limits.videoLayerCount', { count: maxVideoLayers ?? 0 }) : undefined;
  }

  function insertLayer(type: LayerType, insert: (design: Design, layerId: string) => Design): void {
    const refusal = getRefusal(type);
    if (refusal) return showToast({ tone: 'error', title: t('editor.limits.title'), description: refusal });
    const layerId = createId();
    editDesign((design) => insert(design, layerId));
    selectLayer(layerId);
  }

  function createLayer(type: LayerType, id: string, canvas: Design, mediaIds?: string[]): Layer {
    const text = t(type === 'scroll' ? 'editor.text.defaultScroll' : 'editor.text.defaultText');
    const layer = createDefaultLayer(type, { id, z: 0, canvas, text, mediaIds });
    return layer.type === 'clock' ? { ...layer, hourFormat: uses24HourClock ? '24' : '12' } : layer;
  }

  return {
    getRefusal,
    addLayer: (type, mediaIds) =>
      insertLayer(type, (design, id) => addLayer(design, createLayer(type, id, design, mediaIds))),
    duplicateLayer: (layer) => insertLayer(layer.type, (design, id) => duplicateLayer(design, layer.id, id)),
    deleteLayer: (layer) => editDesign((design) => removeLayer(design, layer.id)),
    reorderLayers: (layerIds) => editDesign((design) => reorderLayers(design, layerIds)),
  };
}
