import { usePathname } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/context/ConnectionContext';
import { useToast, type ToastRequest } from '@/context/ToastContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { Upload } from '@/domain/upload/upload';
import { summarizeQueue } from '@/domain/upload/uploadQueue';
import { useQuickPlay } from '@/hooks/media/usePlayMedia';
import { useUploadErrorMessage } from '@/hooks/uploads/useUploadErrorMessage';
import { watchOutcomes } from '@/stores/uploads/watchOutcomes';
import { UploadQueueSheet } from './UploadQueueSheet';

/** The route whose panel already shows every result. */
const MEDIA_PATH = '/media';

/** Tells the operator about failed and finished uploads on every other screen, and opens the queue there. */
export function UploadNotifier(): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useUploadErrorMessage();
  const { signal } = useConnection();
  const { uploads } = useWorkspace();
  const { playItem } = useQuickPlay();
  const pathname = usePathname();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function describeResults(results: Upload[]): ToastRequest {
    const { doneCount, failedCount } = summarizeQueue(results);
    const doneText = t('uploads.notice.done', { count: doneCount });
    const [only] = results.length === 1 ? results : [];
    if (only?.phase === 'failed') {
      const title = t('uploads.notice.fileFailed', { name: only.name });
      return { tone: 'error', title, description: getErrorMessage(only.error).title };
    }
    if (failedCount === 0) return { tone: 'success', title: doneText, description: only?.name };
    const title = t('uploads.notice.failed', { count: failedCount });
    return { tone: 'error', title, description: doneCount > 0 ? doneText : undefined };
  }

  function announceResults(results: Upload[]): void {
    if (pathname === MEDIA_PATH || isSheetOpen) return;
    const action = { label: t('uploads.view'), onPress: () => setIsSheetOpen(true) };
    showToast({ ...describeResults(results), action, signal });
  }

  // Subscribing again on each render would forget the earlier results of the batch.
  const announceRef = useRef(announceResults);
  useEffect(() => {
    announceRef.current = announceResults;
  });
  useEffect(() => watchOutcomes(uploads, (results) => announceRef.current(results)), [uploads]);

  return <UploadQueueSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} onPlay={playItem} />;
}
