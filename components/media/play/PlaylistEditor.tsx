import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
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
import type { MediaSelection } from '@/hooks/useMediaSelection';
import { MediaPickerSheet } from '../MediaPickerSheet';
import { MediaPicture } from '../MediaPicture';

/** Four rows and a half: a longer list scrolls by itself, so the options under it stay near. */
const MAX_LIST_HEIGHT = 240;

interface PlaylistEditorProps {
  list: MediaSelection;
  imageDurationSec: number;
}

export function PlaylistEditor({ list, imageDurationSec }: PlaylistEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const renderRow = (item: MediaItem): ReactNode => (
    <>
      <MediaPicture item={item} className="my-1.5 ml-1.5 w-16 rounded-md" />
      <View className="flex-1 py-1 pl-3">
        <Text variant="detailStrong" numberOfLines={1} ellipsizeMode="middle">
          {item.name}
        </Text>
        <Text variant="detail" tone="secondary" isTabular>
          {`${t(`media.kind.${item.kind}`)} · ${formatDuration(getItemDurationSec(item, imageDurationSec))}`}
        </Text>
      </View>
      <IconButton
        icon={X}
        tone="muted"
        label={t('media.play.remove', { name: item.name })}
        onPress={() => list.toggleItem(item.id)}
      />
    </>
  );

  return (
    <View className="overflow-hidden rounded-card border border-border bg-background">
      <Animated.ScrollView testID="playlist" ref={scrollRef} nestedScrollEnabled style={{ maxHeight: MAX_LIST_HEIGHT }}>
        <View className={list.items.length > 0 ? 'p-1' : ''}>
          <SortableList
            items={list.items}
            getKey={(item) => item.id}
            getLabel={(item) => item.name}
            renderItem={renderRow}
            onReorder={(items) => list.setIds(items.map(({ id }) => id))}
            scrollRef={scrollRef}
          />
        </View>
      </Animated.ScrollView>
      {list.items.length > 0 && <Divider />}
      <Button variant="link" icon={Plus} label={t('media.play.add')} onPress={() => setIsPickerOpen(true)} />
      <MediaPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        initialIds={list.items.map(({ id }) => id)}
        onConfirm={list.setIds}
      />
    </View>
  );
}
