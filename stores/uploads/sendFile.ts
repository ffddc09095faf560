import { DeviceUnreachableError, hasReplyCode, NotPlayerError, RequestCancelledError } from '@/api/errors';
import { INITIAL_CHUNK_BYTES, MIN_CHUNK_BYTES } from '@/api/upload/chunkSize';
import { transferFile } from '@/api/upload/transferFile';
import type { MediaItem } from '@/domain/media';
import type { PreparedFile, UploadEvent } from '@/domain/upload/upload';
import type { Services } from '@/services/services';
import type { Connection } from '../session/connection';
import { openFile } from './localFiles';
import { readThumbnail } from './thumbnail';
import { waitForLink } from './waitForLink';

/** Consecutive failures without a new byte acknowledged, after which the operator decides. */
const MAX_STALLED_ATTEMPT_COUNT = 5;

interface SendOptions {
  services: Pick<Services, 'upload' | 'lifecycle'>;
  connection: Connection;
  uploadId: string;
  prepared: PreparedFile;
  /** Aborts on cancel and at the end of `connection`. */
  signal: AbortSignal;
  dispatch: (event: UploadEvent) => void;
}

function isResumable(error: unknown): boolean {
  return (
    error instanceof DeviceUnreachableError ||
    error instanceof RequestCancelledError ||
    // On Android, a reply that is cut off arrives as truncated text.
    error instanceof NotPlayerError ||
    hasReplyCode(error, 'offsetMismatch') ||
    // A restarted device has forgotten the upload.
    hasReplyCode(error, 'notFound')
  );
}

/** Transfers a prepared file, and resumes after a dropped connection or a return from the background. */
export async function sendFile(options: SendOptions): Promise<MediaItem> {
  const { services, connection, uploadId, prepared, signal, dispatch } = options;
  const source = await openFile(services.upload.files, prepared.uri);
  const thumbnail = await readThumbnail(services.upload.files, prepared.thumbnailUri);
  let maxSentBytes = 0;
  let stalledAttemptCount = 0;

  for (;;) {
    if (connection.link.getState().phase !== 'connected') {
      dispatch({ type: 'interrupt' });
      await waitForLink(connection, services.lifecycle, signal);
    }
    try {
      return await transferFile({
        client: connection.backgroundClient,
        uploadId,
        metadata: prepared.metadata,
        source,
        thumbnail,
        // The chunk that failed may have been too large for the link.
        initialChunkBytes: stalledAttemptCount === 0 ? INITIAL_CHUNK_BYTES : MIN_CHUNK_BYTES,
        signal,
        onProgress: (progress) => {
          if (progress.sentBytes > maxSentBytes) stalledAttemptCount = 0;
          maxSentBytes = Math.max(maxSentBytes, progress.sentBytes);
          dispatch({ type: 'progress', progress });
        },
      });
    } catch (error) {
      stalledAttemptCount += 1;
      if (signal.aborted || !isResumable(error) || stalledAttemptCount === MAX_STALLED_ATTEMPT_COUNT) throw error;
      dispatch({ type: 'interrupt' });
      await waitForLink(connection, services.lifecycle, signal);
    }
  }
}
