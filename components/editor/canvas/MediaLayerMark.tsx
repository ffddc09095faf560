import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import type { MediaLayer } from '@/domain/layer';
import { useMediaCatalog } from '@/hooks/editor/useMediaCatalog';
import { LAYER_ICONS } from '../layerIcons';

/** In points. A smaller layer shows only the icon. */
const MIN_LABELED_SIZE = { width: 130, height: 32 };

interface MediaLayerMarkProps {
  layer: MediaLayer;
  width: number;
  height: number;
}

/** Says why a layer shows no picture, or not all of its pictures. */
export function MediaLayerMark({ layer, width, height }: MediaLayerMarkProps): ReactNode {
  const { t } = useTranslation();
  const { getItem, isMissing } = useMediaCatalog();
  const hasMissingMedia = layer.mediaIds.some(isMissing);
  if (!hasMissingMedia && layer.mediaIds.some(getItem)) return null;

  const count = layer.mediaIds.length;
  const itemsLabel = count === 0 ? t('editor.media.none') : t('editor.media.itemCount', { count });
  const mark = hasMissingMedia
    ? ({ icon: TriangleAlert, tone: 'warning', label: t('editor.media.missingMark') } as const)
    : ({ icon: LAYER_ICONS[layer.type], tone: 'secondary', label: itemsLabel } as const);
  const hasLabel = width >= MIN_LABELED_SIZE.width && height >= MIN_LABELED_SIZE.height;

  return (
    <View
      className={`absolute inset-0 items-center justify-center ${hasMissingMedia ? 'border border-dashed border-warning' : ''}`}
    >
      <View>
        {hasLabel ? <Badge ground="scrim" {...mark} /> : <Icon icon={mark.icon} tone={mark.tone} size={16} />}
      </View>
    </View>
  );
}
