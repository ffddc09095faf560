import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_CHROME_FONT_SCALE, Text } from '@/components/ui/Text';
import { useConnection } from '@/context/ConnectionContext';
import { useStatus } from '@/hooks/device/useStatus';
import { MediaPicture } from './MediaPicture';

/** Leads back to the list that is playing, and renders nothing when none is. `onEdit` receives its current item. */
export function PlayingListBar({ onEdit }: { onEdit: (mediaId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const source = useStatus((status) => status.playback.source);
  const itemsById = useStore(useConnection().media, (state) => state.itemsById);
  if (source.kind !== 'media' || source.request.mode !== 'list') return null;

  const { mediaIds } = source.request;
  const item = itemsById.get(mediaIds[source.currentIndex] ?? '');
  if (!item) return null;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };

  return (
    <Pressable
      role="button"
      onPress={() => onEdit(item.id)}
      className="flex-row items-center gap-3 border-t border-border bg-card px-4 py-2 active:opacity-70"
    >
      <MediaPicture item={item} className="w-14 rounded-md" />
      <View className="flex-1">
        <Text variant="detailStrong" {...textProps}>
          {item.name}
        </Text>
        <Text variant="detail" tone="secondary" isTabular {...textProps}>
          {t('media.play.listPlaying', { position: source.currentIndex + 1, total: mediaIds.length })}
        </Text>
      </View>
      <Text variant="strong" tone="link" {...textProps}>
        {t('media.play.editList')}
      </Text>
    </Pressable>
  );
}
