import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import { MediaPicture } from '@/components/media/MediaPicture';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SortableList } from '@/components/ui/SortableList';
import { Text } from '@/components/ui/Text';
import type { MediaLayer } from '@/domain/layer';
import { useMediaCatalog } from '@/hooks/editor/useMediaCatalog';
import { LAYER_ICONS } from '../layerIcons';

interface MediaItemListProps {
  layer: MediaLayer;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onChange: (mediaIds: string[]) => void;
}

/** A layer's items in playing order. */
export function MediaItemList({ layer, scrollRef, onChange }: MediaItemListProps): ReactNode {
  const { t } = useTranslation();
  const { getItem, getName, isMissing } = useMediaCatalog();
  // The protocol lets a layer list one item several times, so the id alone is no key.
  const rows = layer.mediaIds.map((mediaId, index) => ({
    mediaId,
    key: `${mediaId} ${layer.mediaIds.slice(0, index).filter((id) => id === mediaId).length}`,
    name: getName(mediaId) ?? t(`editor.types.${layer.type}.name`),
  }));
  const changeRows = (changedRows: typeof rows): void => onChange(changedRows.map(({ mediaId }) => mediaId));

  function renderRow({ mediaId, key, name }: (typeof rows)[number]): ReactNode {
    const item = getItem(mediaId);
    return (
      <>
        <View className="min-h-[52px] flex-1 flex-row items-center gap-3 pl-2">
          {item ? (
            <MediaPicture item={item} className="w-16 rounded-md" />
          ) : (
            <View className="h-10 w-16 items-center justify-center rounded-md bg-surface">
              {isMissing(mediaId) ? (
                <Icon icon={TriangleAlert} tone="warning" />
              ) : (
                <Icon icon={LAYER_ICONS[layer.type]} tone="muted" />
              )}
            </View>
          )}
          <View className="flex-1">
            <Text variant="strong" numberOfLines={1}>
              {name}
            </Text>
            {isMissing(mediaId) && (
              <Text variant="detail" tone="warning" numberOfLines={1}>
                {t('editor.media.notOnDevice')}
              </Text>
            )}
          </View>
        </View>
        <IconButton
          icon={X}
          tone="secondary"
          label={t('editor.media.remove', { name })}
          onPress={() => changeRows(rows.filter((row) => row.key !== key))}
        />
      </>
    );
  }

  return (
    <View className="-mx-2 -my-1">
      <SortableList
        items={rows}
        getKey={({ key }) => key}
        getLabel={({ name }) => name}
        renderItem={renderRow}
        onReorder={changeRows}
        scrollRef={scrollRef}
      />
    </View>
  );
}
