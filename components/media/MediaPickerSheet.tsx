import Unplug from 'lucide-react-native/icons/unplug';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { UploadQueuePanel } from '@/components/uploads/UploadQueuePanel';
import { useOptionalConnection } from '@/context/ConnectionContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { MediaItem } from '@/domain/media';
import { isActive } from '@/domain/upload/upload';
import { useMediaSelection } from '@/hooks/media/useMediaSelection';
import { usePickAndUpload } from '@/hooks/uploads/usePickAndUpload';
import { MediaGrid } from './MediaGrid';
import { MediaTile } from './MediaTile';

const MAX_COLUMN_COUNT = 3;

interface MediaPickerSheetProps {
  isOpen: boolean;
  /** Also called before `onConfirm`. */
  onClose: () => void;
  /** Offers only images or only videos. */
  kind?: MediaItem['kind'];
  /** Selected when the sheet opens. */
  initialIds?: string[];
  /** Receives the whole selection in order: at least one id, and only media that the device has. */
  onConfirm: (mediaIds: string[]) => void;
}

/** Chooses among the device's media, or uploads more. Without a connection it says to connect. */
export function MediaPickerSheet(props: MediaPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const connection = useOptionalConnection();
  const title = t(`media.picker.title.${props.kind ?? 'all'}`);

  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose}>
      {connection ? (
        <MediaPicker title={title} {...props} />
      ) : (
        <SheetContent title={title}>
          <EmptyState icon={Unplug} title={t('media.picker.offlineTitle')} message={t('media.picker.offlineMessage')} />
        </SheetContent>
      )}
    </Sheet>
  );
}

function MediaPicker({
  title,
  kind,
  initialIds,
  onConfirm,
  onClose,
}: MediaPickerSheetProps & { title: string }): ReactNode {
  const { t } = useTranslation();
  const pickAndUpload = usePickAndUpload();
  const { items, ids, toggleItem, appendIds } = useMediaSelection(initialIds);
  // Confirming now would leave out the files that were picked here and have not arrived yet.
  const isUploading = useStore(useWorkspace().uploads, ({ uploads }) =>
    uploads.some((upload) => isActive(upload) && ids.includes(upload.id)),
  );
  const count = items.length;
  const confirmLabel = count === 0 ? t('media.picker.nothingChosen') : t('media.picker.confirm', { count });

  const uploadAndSelect = (): void => void pickAndUpload({ kind }).then(appendIds);

  function confirmSelection(): void {
    onClose();
    onConfirm(items.map(({ id }) => id));
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button variant="secondary" icon={Upload} label={t('media.upload')} onPress={uploadAndSelect} />
      <Button
        label={isUploading ? t('media.picker.uploading') : confirmLabel}
        isDisabled={count === 0 || isUploading}
        onPress={confirmSelection}
        className="flex-1"
      />
    </View>
  );

  return (
    <SheetContent isFullHeight title={title} subtitle={t('media.picker.hint')} footer={footer}>
      <UploadQueuePanel className="mx-4 mt-1" />
      <MediaGrid
        kind={kind}
        maxColumnCount={MAX_COLUMN_COUNT}
        onUpload={uploadAndSelect}
        renderTile={(item) => (
          <MediaTile item={item} selectionNumber={items.indexOf(item) + 1} onPress={() => toggleItem(item.id)} />
        )}
      />
    </SheetContent>
  );
}
