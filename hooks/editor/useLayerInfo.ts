import { useTranslation } from 'react-i18next';
import { useEditorState } from '@/context/EditorContext';
import { getExcerpt } from '@/domain/editor/excerpt';
import { isMediaLayer, type Layer } from '@/domain/layer';
import { useMediaCatalog } from './useMediaCatalog';

export interface LayerInfo {
  layer: Layer;
  /** The layer's text, first media name or clock style, on one line. */
  name: string;
  /** What needs the operator's attention. */
  warning: string | undefined;
}

const MAX_NAME_LENGTH = 60;

/** Describes the layers of the open editor, from front to back. */
export function useLayerInfo(): LayerInfo[] {
  const { t } = useTranslation();
  const { getName, isMissing } = useMediaCatalog();
  const layers = useEditorState((state) => state.history.present.layers);
  const overflowingLayerIds = useEditorState((state) => state.overflowingLayerIds);

  function getLayerName(layer: Layer): string | undefined {
    if (layer.type === 'clock') return t(`editor.clock.names.${layer.clockStyle}`);
    if (isMediaLayer(layer)) return layer.mediaIds.map(getName).find(Boolean);
    return getExcerpt(layer.text, MAX_NAME_LENGTH);
  }

  function getWarning(layer: Layer): string | undefined {
    if (isMediaLayer(layer) && layer.mediaIds.some(isMissing)) return t('editor.media.missingMark');
    return overflowingLayerIds.includes(layer.id) ? t('editor.text.overflowMark') : undefined;
  }

  return [...layers].reverse().map((layer) => ({
    layer,
    name: getLayerName(layer) || t(`editor.types.${layer.type}.name`),
    warning: getWarning(layer),
  }));
}
