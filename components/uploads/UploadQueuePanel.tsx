import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card, Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useQueueSummary } from '@/hooks/uploads/useUploadQueue';
import { QueueSummaryBar } from './QueueSummaryBar';
import { UploadQueueSheet } from './UploadQueueSheet';
import { UploadRow } from './UploadRow';

interface UploadQueuePanelProps {
  /** Gives finished uploads a Play button. */
  onPlay?: (mediaId: string) => void;
  className?: string;
}

/** One upload and a line of totals, however long the queue is; nothing when it is empty. */
export function UploadQueuePanel({ onPlay, className }: UploadQueuePanelProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPicking = useStore(useWorkspace().uploads, (state) => state.isPicking);
  const summary = useQueueSummary();
  const { featuredId, activeCount, doneCount, failedCount } = summary;
  const total = activeCount + doneCount;

  return (
    <>
      {(isPicking || featuredId !== null) && (
        <Card testID="upload-panel" className={className}>
          {isPicking && (
            <ListRow title={t('uploads.picking')} subtitle={t('uploads.pickingDetail')} trailing={<Spinner />} />
          )}
          {isPicking && featuredId !== null && <Divider />}
          {featuredId !== null && (
            <UploadRow
              uploadId={featuredId}
              variant="panel"
              batchPosition={total > 1 ? { position: doneCount + 1, total } : undefined}
              onPlay={onPlay}
            />
          )}
          {total + failedCount > 1 && <QueueSummaryBar summary={summary} onShowAll={() => setIsSheetOpen(true)} />}
        </Card>
      )}
      <UploadQueueSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} onPlay={onPlay} />
    </>
  );
}
