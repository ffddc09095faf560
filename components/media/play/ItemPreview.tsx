import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MediaView } from '@/components/renderer/MediaView';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/context/FormatContext';
import type { MediaItem } from '@/domain/media';
import type { ScaleMode } from '@/domain/playRequest';
import { useResolveMedia } from '@/hooks/media/useResolveMedia';
import { OutputFrame } from './OutputFrame';

const MAX_WINDOW_HEIGHT_FRACTION = 0.22;

/** One item as the screen will show it. A video plays, muted. */
export function ItemPreview({ item, scale }: { item: MediaItem; scale: ScaleMode }): ReactNode {
  const { t } = useTranslation();
  const { formatBytes, formatTimecode } = useFormat();
  const media = useResolveMedia()(item.id);
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const isMotionReduced = useReducedMotion();
  const details = [
    t(`media.kind.${item.kind}`),
    ...(item.durationSec === null ? [] : [formatTimecode(item.durationSec)]),
    `${item.width} × ${item.height}`,
    formatBytes(item.bytes),
  ];

  return (
    <View className="min-h-24 justify-center gap-2 rounded-card bg-surface p-2">
      <View accessible role="img" aria-label={t('media.play.preview', { name: item.name })}>
        <OutputFrame testID="play-preview" maxHeight={maxHeight}>
          {media && <MediaView media={media} scale={scale} motion={isMotionReduced ? 'paused' : 'playing'} />}
        </OutputFrame>
      </View>
      <Text variant="detail" tone="secondary" isTabular className="text-center">
        {details.join(' · ')}
      </Text>
    </View>
  );
}
