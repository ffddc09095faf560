import { hasReplyCode } from '@/api/errors';
import { isRetryable } from '@/domain/upload/refusal';
import type { PreparedFile, Upload, UploadEvent } from '@/domain/upload/upload';
import type { Services } from '@/services/services';
import type { Connection } from '../session/connection';
import { deleteFiles } from './localFiles';
import { prepareFile } from './prepareFile';
import { sendFile } from './sendFile';
import { assertCurrentStorageAvailable, assertStorageAvailable } from './storageCheck';

interface WorkerOptions {
  services: Pick<Services, 'upload' | 'lifecycle'>;
  getUploads: () => Upload[];
  /** Has no effect on an upload that has been removed. */
  dispatch: (uploadId: string, event: UploadEvent) => void;
}

interface UploadWorkers {
  /** Starts each idle worker that has work. */
  start: (connection: Connection) => void;
  abortTransfer: (uploadId: string) => void;
}

/** Two workers that each take one upload at a time, so that the next file is prepared while one is sent. */
export function createUploadWorkers({ services, getUploads, dispatch }: WorkerOptions): UploadWorkers {
  const { files } = services.upload;
  let latestConnection: Connection;
  let isPreparing = false;
  let transfer: { uploadId: string; abort: () => void } | null = null;

  async function getPreparedFile(connection: Connection, upload: Upload): Promise<PreparedFile> {
    if (upload.prepared) return upload.prepared;
    const prepared = await prepareFile(
      services.upload,
      { uri: upload.pickedUri, name: upload.name },
      { output: connection.status.getState().status.resolution, videoCodecs: connection.device.videoCodecs },
    );
    if (prepared.uri !== upload.pickedUri) deleteFiles(files, [upload.pickedUri]);
    const wasRemoved = !getUploads().some(({ id }) => id === upload.id);
    if (wasRemoved) deleteFiles(files, [prepared.uri, prepared.thumbnailUri]);
    dispatch(upload.id, { type: 'prepared', prepared });
    return prepared;
  }

  async function prepareUpload(connection: Connection, upload: Upload): Promise<void> {
    isPreparing = true;
    dispatch(upload.id, { type: 'prepare' });
    try {
      const { metadata } = await getPreparedFile(connection, upload);
      if (upload.progress === null) await assertStorageAvailable(connection, metadata.bytes, getUploads);
      dispatch(upload.id, { type: 'enqueue' });
    } catch (error) {
      if (!isRetryable(error)) deleteFiles(files, [upload.pickedUri]);
      dispatch(upload.id, { type: 'fail', error });
    }
    isPreparing = false;
    start(latestConnection);
  }

  /** Adds the missing amount to a device's "storage full". */
  async function explainFailure(connection: Connection, error: unknown, bytes: number): Promise<unknown> {
    if (!hasReplyCode(error, 'storageFull')) return error;
    return assertCurrentStorageAvailable(connection, bytes, getUploads).then(
      () => error,
      (refusal: unknown) => refusal,
    );
  }

  async function sendUpload(connection: Connection, uploadId: string, prepared: PreparedFile): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const abort = (): void => controller.abort();
    const dispatchEvent = (event: UploadEvent): void => dispatch(uploadId, event);
    connection.signal.addEventListener('abort', abort);
    transfer = { uploadId, abort };
    dispatchEvent({ type: 'send' });
    try {
      const item = await sendFile({ services, connection, uploadId, prepared, signal, dispatch: dispatchEvent });
      connection.media.getState().addItem(item);
      deleteFiles(files, [prepared.uri]);
      dispatchEvent({ type: 'complete' });
    } catch (error) {
      if (signal.aborted) dispatchEvent({ type: 'suspend' });
      else dispatchEvent({ type: 'fail', error: await explainFailure(connection, error, prepared.metadata.bytes) });
    }
    connection.signal.removeEventListener('abort', abort);
    transfer = null;
    start(latestConnection);
  }

  function start(connection: Connection): void {
    latestConnection = connection;
    if (connection.signal.aborted) return;
    const queued = getUploads().find(({ phase }) => phase === 'queued');
    if (queued?.prepared && !transfer) void sendUpload(connection, queued.id, queued.prepared);
    const picked = getUploads().find(({ phase }) => phase === 'picked');
    if (picked && !isPreparing) void prepareUpload(connection, picked);
  }

  return {
    start,
    abortTransfer: (uploadId) => {
      if (transfer?.uploadId === uploadId) transfer.abort();
    },
  };
}
