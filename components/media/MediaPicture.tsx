import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MediaThumbnail } from '@/components/renderer/MediaThumbnail';
import { Icon } from '@/components/ui/Icon';
import type { MediaItem } from '@/domain/media';
import { useResolveMedia } from '@/hooks/media/useResolveMedia';

interface MediaPictureProps {
  item: MediaItem;
  /** Gives the width and the corners. */
  className: string;
  /** Drawn over the thumbnail. */
  children?: ReactNode;
}

/** A 16:10 thumbnail. An icon of the item's kind shows until it has loaded. */
export function MediaPicture({ item, className, children }: MediaPictureProps): ReactNode {
  const media = useResolveMedia()(item.id);

  return (
    <View className={`aspect-[16/10] items-center justify-center overflow-hidden bg-surface ${className}`}>
      <Icon icon={item.kind === 'video' ? Film : ImageIcon} tone="muted" />
      {media && <MediaThumbnail media={media} />}
      {children}
    </View>
  );
}
