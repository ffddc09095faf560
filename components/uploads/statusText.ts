import type { TFunction } from 'i18next';
import type { Upload } from '@/domain/upload/upload';
import type { QueueSummary } from '@/domain/upload/uploadQueue';
import type { Formatters } from '@/locales/formatters';

const SEPARATOR = ' · ';

function describeProgress({ prepared, progress }: Upload, t: TFunction, format: Formatters): string {
  if (!prepared || !progress) return t('uploads.phase.starting');
  const { bytes } = prepared.metadata;
  const { sentBytes, bytesPerSec } = progress;
  const amount = t('uploads.progress', { sent: format.formatBytes(sentBytes), total: format.formatBytes(bytes) });
  if (bytesPerSec === null) return amount;

  const remainingSec = Math.ceil((bytes - sentBytes) / bytesPerSec);
  return amount + SEPARATOR + t('uploads.timeLeft', { duration: format.formatDuration(remainingSec) });
}

/** One line about an upload; `null` for a failed one, which shows its cause instead. */
export function describeUpload(upload: Upload, t: TFunction, format: Formatters): string | null {
  switch (upload.phase) {
    case 'failed':
      return null;
    case 'picked':
      return t('uploads.phase.queued');
    case 'sending':
      return describeProgress(upload, t, format);
    case 'done':
      return t('uploads.phase.done', { size: format.formatBytes(upload.prepared?.metadata.bytes ?? 0) });
    default:
      return t(`uploads.phase.${upload.phase}`);
  }
}

/** "1 failed · 3 done · 26 to go". Failures come first, so that a narrow screen never cuts them off. */
export function describeQueue({ failedCount, doneCount, activeCount }: QueueSummary, t: TFunction): string {
  const counts = [
    { key: 'failed', count: failedCount },
    { key: 'done', count: doneCount },
    { key: 'active', count: activeCount },
  ] as const;
  return counts
    .filter(({ count }) => count > 0)
    .map(({ key, count }) => t(`uploads.counts.${key}`, { count }))
    .join(SEPARATOR);
}
