import { type ReactElement, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import type { MediaLayer } from '@/domain/layer';
import { DEFAULT_IMAGE_DURATION_SEC } from '@/domain/playRequest';
import { MediaView } from '../MediaView';
import type { PlaybackProps } from '../types';
import { usePausableTimeout } from './usePausableTimeout';

interface MediaLayerViewProps extends PlaybackProps {
  layer: MediaLayer;
}

/** Shows the layer's items in turn and skips those that the device does not have. */
export function MediaLayerView(props: MediaLayerViewProps): ReactElement {
  const { layer, resolveMedia, motion, usesThumbnails, volume } = props;
  const [advanceCount, advanceItem] = useReducer((count: number) => count + 1, 0);
  const items = layer.mediaIds.flatMap((mediaId) => resolveMedia(mediaId) ?? []);
  const media = items[advanceCount % items.length];
  const isList = items.length > 1;
  const hasPlayer = media?.item.kind === 'video' && !usesThumbnails;
  const durationSec = layer.type === 'image' ? layer.imageDurationSec : media?.item.durationSec;

  usePausableTimeout({
    resetKey: advanceCount,
    durationMs: (durationSec || DEFAULT_IMAGE_DURATION_SEC) * 1000,
    isRunning: motion === 'playing' && isList && !hasPlayer,
    onTimeout: advanceItem,
  });

  if (!media) return <View style={styles.placeholder} testID="media-placeholder" />;
  return (
    <MediaView
      // A new key restarts a video that is listed twice in a row.
      key={hasPlayer ? advanceCount : 'image'}
      media={media}
      scale={layer.scale}
      motion={motion}
      usesThumbnails={usesThumbnails}
      volume={volume}
      onVideoEnd={isList ? advanceItem : undefined}
    />
  );
}

const styles = StyleSheet.create({ placeholder: { flex: 1, backgroundColor: colors.surface } });
