import type { ReactElement } from 'react';
import type { ResolvedMedia } from '@/services/mediaSource';
import { SourceImage } from './media/SourceImage';

interface MediaThumbnailProps {
  media: ResolvedMedia;
  contentFit?: 'contain' | 'cover';
}

/** Fills its parent. Safe in a list that recycles its rows. */
export function MediaThumbnail({ media, contentFit = 'cover' }: MediaThumbnailProps): ReactElement {
  return (
    <SourceImage
      source={media.thumbnail}
      contentFit={contentFit}
      recyclingKey={media.thumbnail.cacheKey}
      testID={`media-thumbnail-${media.item.id}`}
    />
  );
}
