import { useState, type ReactElement, type ReactNode } from 'react';
import { UploadQueuePanel } from '@/components/uploads/UploadQueuePanel';
import type { MediaItem } from '@/domain/media';
import { useDeleteMedia } from '@/hooks/media/useDeleteMedia';
import { useMediaSelection } from '@/hooks/media/useMediaSelection';
import { useOnScreenMediaIds } from '@/hooks/media/useOnScreenMediaIds';
import { useQuickPlay } from '@/hooks/media/usePlayMedia';
import { usePickAndUpload } from '@/hooks/uploads/usePickAndUpload';
import { MediaGrid } from './MediaGrid';
import { MediaHeader } from './MediaHeader';
import { MediaMenuSheet } from './MediaMenuSheet';
import { MediaTile } from './MediaTile';
import { PlaySheet } from './play/PlaySheet';
import { PlayingListBar } from './PlayingListBar';
import { SelectionHeader } from './SelectionHeader';

const MAX_COLUMN_COUNT = 4;

/** The Media tab: browse, select, play and delete. */
export function MediaLibrary(): ReactNode {
  const [isSelecting, setIsSelecting] = useState(false);
  const [menuItem, setMenuItem] = useState<MediaItem | null>(null);
  const [playSheetIds, setPlaySheetIds] = useState<string[] | null>(null);
  const selection = useMediaSelection();
  const onScreenIds = useOnScreenMediaIds();
  const { playItem, pendingId } = useQuickPlay();
  const { requestDeletion, pendingItems } = useDeleteMedia(() => setIsSelecting(false));
  const pickAndUpload = usePickAndUpload();

  const uploadMedia = (): void => void pickAndUpload();
  const openPlaySheet = (mediaId: string): void => setPlaySheetIds([mediaId]);

  function startSelection(mediaIds: string[]): void {
    selection.setIds(mediaIds);
    setIsSelecting(true);
  }

  function renderTile(item: MediaItem): ReactElement {
    const state = { item, isOnScreen: onScreenIds.includes(item.id), isDeleting: pendingItems.includes(item) };
    if (isSelecting) {
      const selectionNumber = selection.items.indexOf(item) + 1;
      return <MediaTile {...state} selectionNumber={selectionNumber} onPress={() => selection.toggleItem(item.id)} />;
    }
    return (
      <MediaTile
        {...state}
        onPress={() => openPlaySheet(item.id)}
        onLongPress={() => setMenuItem(item)}
        onPlay={() => playItem(item.id)}
        isPlayBusy={pendingId === item.id}
      />
    );
  }

  return (
    <>
      {isSelecting ? (
        <SelectionHeader
          selectedCount={selection.items.length}
          isDeleting={pendingItems.length > 0}
          onPlay={() => setPlaySheetIds(selection.items.map(({ id }) => id))}
          onDelete={() => requestDeletion(selection.items)}
          onCancel={() => setIsSelecting(false)}
        />
      ) : (
        <MediaHeader onSelect={() => startSelection([])} onUpload={uploadMedia} />
      )}
      <UploadQueuePanel onPlay={playItem} className="mx-4 mt-3" />
      <MediaGrid maxColumnCount={MAX_COLUMN_COUNT} renderTile={renderTile} onUpload={uploadMedia} />
      <PlayingListBar onEdit={openPlaySheet} />
      <MediaMenuSheet
        item={menuItem}
        onClose={() => setMenuItem(null)}
        onSelect={({ id }) => startSelection([id])}
        onDelete={(item) => requestDeletion([item])}
      />
      <PlaySheet
        mediaIds={playSheetIds}
        onClose={() => setPlaySheetIds(null)}
        onPlayed={() => {
          setPlaySheetIds(null);
          setIsSelecting(false);
        }}
      />
    </>
  );
}
