import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/context/FormatContext';
import type { MediaItem } from '@/domain/media';
import { MediaPicture } from './MediaPicture';

interface MediaTileProps {
  item: MediaItem;
  isOnScreen?: boolean;
  /** Makes the tile a checkbox: its position in the selection, from 1, or 0 when it is not selected. */
  selectionNumber?: number;
  onPress: () => void;
  onLongPress?: () => void;
  /** Adds a play button. */
  onPlay?: () => void;
  isPlayBusy?: boolean;
  isDeleting?: boolean;
}

export function MediaTile(props: MediaTileProps): ReactNode {
  const { item, isOnScreen, selectionNumber, onPress, onLongPress, onPlay, isPlayBusy = false } = props;
  const { t } = useTranslation();
  const { formatBytes, formatTimecode } = useFormat();
  const isCheckbox = selectionNumber !== undefined;
  const isSelected = isCheckbox && selectionNumber > 0;
  const details = [t(`media.kind.${item.kind}`), formatBytes(item.bytes)];
  const timecode = item.durationSec === null ? null : formatTimecode(item.durationSec);
  const labelParts = [
    item.name,
    ...details,
    timecode,
    isOnScreen && t('media.onScreen'),
    isSelected && t('media.tile.position', { position: selectionNumber }),
  ];
  const idleBorderClass = isOnScreen && !isCheckbox ? 'border border-accent' : 'border border-foreground/10';

  return (
    <View className={`mx-1.5 mb-4 ${props.isDeleting ? 'pointer-events-none opacity-40' : 'opacity-100'}`}>
      <Pressable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-label={labelParts.filter(Boolean).join(t('common.listSeparator'))}
        aria-checked={isCheckbox ? isSelected : undefined}
        accessibilityActions={onLongPress && [{ name: 'longpress', label: t('media.tile.moreActions') }]}
        onAccessibilityAction={onLongPress}
        onPress={onPress}
        onLongPress={onLongPress}
        className="active:opacity-70"
      >
        <MediaPicture item={item} className="w-full rounded-field">
          <View
            className={`absolute inset-0 justify-between rounded-field ${isSelected ? 'border-[3px] border-accent p-1' : `p-1.5 ${idleBorderClass}`}`}
          >
            <View className={isCheckbox ? 'pr-8' : ''}>
              {isOnScreen && <Badge ground="primary" icon={AudioLines} label={t('media.onScreen')} />}
            </View>
            {timecode !== null && <Badge ground="scrim" label={timecode} />}
          </View>
          {isCheckbox && <SelectionMark selectionNumber={selectionNumber} />}
        </MediaPicture>
        <Text variant="detailStrong" numberOfLines={1} ellipsizeMode="middle" className="mt-2 px-0.5">
          {item.name}
        </Text>
        <Text variant="detail" tone="secondary" className="px-0.5">
          {details.join(' · ')}
        </Text>
      </Pressable>
      {onPlay && (
        <View style={styles.playOverlay}>
          <Pressable
            role="button"
            aria-label={t('media.tile.play', { name: item.name })}
            aria-busy={isPlayBusy}
            disabled={isPlayBusy}
            onPress={onPlay}
            className="h-12 w-12 items-center justify-center active:opacity-70"
          >
            <View className="h-9 w-9 items-center justify-center rounded-full border border-foreground/20 bg-background/70">
              {isPlayBusy ? <Spinner tone="foreground" /> : <Icon icon={Play} size={15} isFilled />}
            </View>
          </Pressable>
        </View>
      )}
    </View>
  );
}

function SelectionMark({ selectionNumber }: { selectionNumber: number }): ReactNode {
  return (
    <View
      className={`absolute right-2 top-2 h-7 min-w-7 items-center justify-center rounded-full border-2 border-foreground px-1 ${selectionNumber > 0 ? 'bg-primary' : 'bg-background/40'}`}
    >
      {selectionNumber > 0 && (
        <Text variant="detailStrong" isTabular maxFontSizeMultiplier={1.2}>
          {selectionNumber}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The play button is a sibling of the tile's own button, so that a screen reader reaches both.
  playOverlay: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 16 / 10,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
