import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MediaItem } from '@/domain/media';
import {
  applyUploadEvent,
  createUpload,
  hasSentAllBytes,
  isActive,
  isTransferring,
  type Upload,
  type UploadEvent,
} from '@/domain/upload/upload';
import type { Services } from '@/services/services';
import type { Connection } from '../session/connection';
import { deleteFiles } from './localFiles';
import { createUploadWorkers } from './uploadWorkers';
import { waitForLink } from './waitForLink';

interface UploadsState {
  /** In the order picked. An upload keeps its identity until an event changes it. */
  uploads: Upload[];
  /** The picker is open, or is exporting the selection. */
  isPicking: boolean;
  /** Runs the queue on `connection` until its signal aborts. */
  attach: (connection: Connection) => void;
  /** Opens the picker and queues the selection. Resolves to the ids that the files will have as media. */
  pickFiles: (kind?: MediaItem['kind']) => Promise<string[]>;
  retryUpload: (uploadId: string) => void;
  /** Takes the matching uploads off the list, and cancels those that are not done. */
  removeUploads: (isMatch: (upload: Upload) => boolean) => void;
}

export type UploadsStore = StoreApi<UploadsState>;

interface UploadsStoreOptions {
  services: Services;
  deviceId: string | null;
}

export function createUploadsStore({ services, deviceId }: UploadsStoreOptions): UploadsStore {
  const { picker, files, keepAwake } = services.upload;
  /** Cancelled uploads for which the device still reserves storage. */
  const cancelledUploads = new Set<Upload>();
  let attachedConnection: Connection | null = null;
  let isKeptAwake = false;

  const store = createStore<UploadsState>(() => ({
    uploads: [],
    isPicking: false,
    attach,
    pickFiles,
    retryUpload,
    removeUploads,
  }));
  const getUploads = (): Upload[] => store.getState().uploads;
  const workers = createUploadWorkers({ services, getUploads, dispatch });
  store.subscribe(updateKeepAwake);

  function getConnection(): Connection {
    if (!attachedConnection) throw new Error(`upload queue of deviceId ${deviceId} has no connection`);
    return attachedConnection;
  }

  function dispatch(uploadId: string, event: UploadEvent): void {
    const uploads = getUploads().map((upload) => (upload.id === uploadId ? applyUploadEvent(upload, event) : upload));
    store.setState({ uploads });
  }

  function updateKeepAwake(): void {
    const { uploads, isPicking } = store.getState();
    const isRunning = attachedConnection?.signal.aborted === false && (isPicking || uploads.some(isActive));
    if (isRunning !== isKeptAwake) keepAwake.setEnabled(`uploads/${deviceId}`, isRunning);
    isKeptAwake = isRunning;
  }

  async function releaseOnDevice(upload: Upload): Promise<void> {
    const connection = getConnection();
    cancelledUploads.add(upload);
    await waitForLink(connection, services.lifecycle, connection.signal);
    try {
      await connection.backgroundClient.deleteUpload(upload.id);
      // The device may have applied the completion before the cancel.
      if (hasSentAllBytes(upload)) await connection.backgroundClient.deleteMedia(upload.id);
      cancelledUploads.delete(upload);
    } catch {
      // The next connection repeats it, and the device drops an idle upload by itself.
    }
  }

  function attach(connection: Connection): void {
    if (connection.device.id !== deviceId) {
      throw new Error(`upload queue of deviceId ${deviceId} cannot send to device ${connection.device.id}`);
    }
    attachedConnection = connection;
    connection.signal.addEventListener('abort', updateKeepAwake);
    updateKeepAwake();
    cancelledUploads.forEach(releaseOnDevice);
    workers.start(connection);
  }

  async function pickFiles(kind?: MediaItem['kind']): Promise<string[]> {
    if (store.getState().isPicking) return [];
    const output = getConnection().status.getState().status.resolution;
    store.setState({ isPicking: true });
    try {
      const pickedFiles = await picker.pickFiles({ kind, output });
      const added = pickedFiles.map(({ name, uri }) => createUpload(services.createId(), name, uri));
      const isNewBatch = added.length > 0 && !getUploads().some(isActive);
      if (isNewBatch) removeUploads(({ phase }) => phase === 'done');
      store.setState({ uploads: [...getUploads(), ...added] });
      workers.start(getConnection());
      return added.map(({ id }) => id);
    } finally {
      store.setState({ isPicking: false });
    }
  }

  function retryUpload(uploadId: string): void {
    dispatch(uploadId, { type: 'retry' });
    workers.start(getConnection());
  }

  function removeUploads(isMatch: (upload: Upload) => boolean): void {
    const removed = getUploads().filter(isMatch);
    store.setState({ uploads: getUploads().filter((upload) => !isMatch(upload)) });
    for (const upload of removed) {
      workers.abortTransfer(upload.id);
      deleteFiles(files, [upload.pickedUri, upload.prepared?.uri, upload.prepared?.thumbnailUri]);
      const mayHoldStorage = isTransferring(upload) || upload.progress !== null;
      if (mayHoldStorage && upload.phase !== 'done') void releaseOnDevice(upload);
    }
  }

  return store;
}
