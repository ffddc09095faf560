import type { ReactElement } from 'react';
import { SourceImage } from './media/SourceImage';
import type { ResolvedMedia } from './types';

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
