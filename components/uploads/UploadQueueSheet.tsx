import { Fragment, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { useDialog } from '@/context/DialogContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { isActive } from '@/domain/upload/upload';
import { useQueueSummary, useUploadIds } from '@/hooks/uploads/useUploadQueue';
import { describeQueue } from './statusText';
import { UploadRow } from './UploadRow';

interface UploadListProps {
  onClose: () => void;
  onPlay?: (mediaId: string) => void;
}

/** Every upload of the queue, each with its state and actions. */
export function UploadQueueSheet({ isOpen, ...props }: UploadListProps & { isOpen: boolean }): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={props.onClose}>
      <UploadList {...props} />
    </Sheet>
  );
}

function UploadList({ onClose, onPlay }: UploadListProps): ReactNode {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const { removeUploads } = useWorkspace().uploads.getState();
  const uploadIds = useUploadIds();
  const summary = useQueueSummary();
  const isEmpty = uploadIds.length === 0;

  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);

  async function confirmCancelAll(): Promise<void> {
    const choice = await showDialog({
      title: t('uploads.cancelAllDialog.title'),
      message: t('uploads.cancelAllDialog.message'),
      actions: [{ value: 'cancelUploads', label: t('uploads.cancelAllDialog.confirm'), variant: 'danger' }],
      cancelLabel: t('uploads.cancelAllDialog.keep'),
    });
    if (choice) removeUploads(isActive);
  }

  function closeAndPlay(mediaId: string): void {
    onClose();
    onPlay?.(mediaId);
  }

  const footer =
    summary.activeCount > 0 ? (
      <Button variant="secondary" label={t('uploads.cancelAll')} onPress={confirmCancelAll} />
    ) : (
      <Button variant="secondary" label={t('uploads.clearList')} onPress={() => removeUploads(() => true)} />
    );

  return (
    <SheetContent title={t('uploads.title')} subtitle={describeQueue(summary, t)} footer={footer}>
      <View>
        {uploadIds.map((uploadId) => (
          <Fragment key={uploadId}>
            <Divider />
            <UploadRow uploadId={uploadId} variant="list" onPlay={onPlay && closeAndPlay} />
          </Fragment>
        ))}
      </View>
    </SheetContent>
  );
}
