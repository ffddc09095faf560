import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SortableList } from '@/components/ui/SortableList';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/context/FormatContext';
import type { MediaItem } from '@/domain/media';
import { getItemDurationSec } from '@/domain/playDraft';
import { MediaPickerSheet } from '../MediaPickerSheet';
import { MediaPicture } from '../MediaPicture';

/** Four rows and a half: a longer list scrolls by itself, so the options under it stay near. */
const MAX_LIST_HEIGHT = 256;

interface PlaylistEditorProps {
  items: MediaItem[];
  imageDurationSec: number;
  onChange: (mediaIds: string[]) => void;
}

/** Memoized, because a list has up to 200 rows and the sheet renders for each of its other options. */
export const PlaylistEditor = memo(function PlaylistEditor({
  items,
  imageDurationSec,
  onChange,
}: PlaylistEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const mediaIds = items.map(({ id }) => id);

  const renderRow = (item: MediaItem): ReactNode => (
    <>
      <MediaPicture item={item} className="my-1.5 ml-1.5 w-16 rounded-md" />
      <View className="flex-1 py-1 pl-3">
        <Text variant="detailStrong" numberOfLines={1} ellipsizeMode="middle">
          {item.name}
        </Text>
        <Text variant="detail" tone="secondary" isTabular numberOfLines={1}>
          {`${t(`media.kind.${item.kind}`)} · ${formatDuration(getItemDurationSec(item, imageDurationSec))}`}
        </Text>
      </View>
      <IconButton
        icon={X}
        tone="muted"
        label={t('media.play.remove', { name: item.name })}
        onPress={() => onChange(mediaIds.filter((id) => id !== item.id))}
      />
    </>
  );

  return (
    <View className="overflow-hidden rounded-card border border-border bg-background">
      <Animated.ScrollView testID="playlist" ref={scrollRef} nestedScrollEnabled style={{ maxHeight: MAX_LIST_HEIGHT }}>
        <View className={items.length > 0 ? 'p-1' : ''}>
          <SortableList
            items={items}
            getKey={(item) => item.id}
            getLabel={(item) => item.name}
            renderItem={renderRow}
            onReorder={(reorderedItems) => onChange(reorderedItems.map(({ id }) => id))}
            scrollRef={scrollRef}
          />
        </View>
      </Animated.ScrollView>
      {items.length > 0 && <Divider />}
      <Button variant="link" icon={Plus} label={t('media.play.add')} onPress={() => setIsPickerOpen(true)} />
      <MediaPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        initialIds={mediaIds}
        onConfirm={onChange}
      />
    </View>
  );
});
