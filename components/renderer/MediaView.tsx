import type { ReactElement } from 'react';
import type { ScaleMode } from '@/domain/playRequest';
import type { ResolvedMedia } from '@/services/mediaSource';
import { SourceImage } from './media/SourceImage';
import { SourceVideo } from './media/SourceVideo';
import { MediaThumbnail } from './MediaThumbnail';
import type { PlaybackProps } from './types';

interface MediaViewProps extends Pick<PlaybackProps, 'motion' | 'usesThumbnails' | 'volume'> {
  media: ResolvedMedia;
  scale: ScaleMode;
  /** Called when a video ends. Without it, the video loops. */
  onVideoEnd?: () => void;
}

/** One media item, fitted to its parent or filling it. */
export function MediaView({ media, scale, motion, usesThumbnails, volume, onVideoEnd }: MediaViewProps): ReactElement {
  const contentFit = scale === 'fit' ? 'contain' : 'cover';
  const { id, kind } = media.item;

  if (motion === 'still' || usesThumbnails) return <MediaThumbnail media={media} contentFit={contentFit} />;
  if (kind === 'image') return <SourceImage source={media.file} contentFit={contentFit} testID={`media-image-${id}`} />;
  return (
    <SourceVideo
      key={id}
      source={media.file}
      poster={media.thumbnail}
      contentFit={contentFit}
      isPlaying={motion === 'playing'}
      volume={volume}
      onEnd={onVideoEnd}
      testID={`media-video-${id}`}
    />
  );
}
