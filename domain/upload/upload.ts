import type { UploadMetadata } from '../media';

/** What is sent to the device. */
export interface PreparedFile {
  uri: string;
  /** `null` when the phone cannot decode a video that the device can. */
  thumbnailUri: string | null;
  metadata: UploadMetadata;
}

export interface TransferProgress {
  /** Bytes that the device has acknowledged. */
  sentBytes: number;
  /** `null` until a chunk has been timed. */
  bytesPerSec: number | null;
}

export type UploadPhase =
  'picked' | 'preparing' | 'queued' | 'sending' | 'interrupted' | 'finishing' | 'done' | 'failed';

export interface Upload {
  /** Becomes the media id. */
  id: string;
  name: string;
  pickedUri: string;
  phase: UploadPhase;
  prepared: PreparedFile | null;
  /** `null` until the device has reserved storage for the upload. */
  progress: TransferProgress | null;
  /** The cause, while `phase` is `failed`. */
  error: unknown;
}

export type UploadEvent =
  | { type: 'prepare' | 'enqueue' | 'send' | 'interrupt' | 'suspend' | 'complete' | 'retry' }
  | { type: 'prepared'; prepared: PreparedFile }
  | { type: 'progress'; progress: TransferProgress }
  | { type: 'fail'; error: unknown };

const TRANSFER_PHASES: UploadPhase[] = ['sending', 'interrupted', 'finishing'];

const TRANSITIONS: Record<UploadEvent['type'], { from: UploadPhase[]; to: UploadPhase }> = {
  prepare: { from: ['picked'], to: 'preparing' },
  prepared: { from: ['preparing'], to: 'preparing' },
  enqueue: { from: ['preparing'], to: 'queued' },
  send: { from: ['queued'], to: 'sending' },
  progress: { from: TRANSFER_PHASES, to: 'sending' },
  interrupt: { from: TRANSFER_PHASES, to: 'interrupted' },
  suspend: { from: TRANSFER_PHASES, to: 'queued' },
  complete: { from: TRANSFER_PHASES, to: 'done' },
  fail: { from: ['preparing', ...TRANSFER_PHASES], to: 'failed' },
  retry: { from: ['failed'], to: 'picked' },
};

export function createUpload(id: string, name: string, pickedUri: string): Upload {
  return { id, name, pickedUri, phase: 'picked', prepared: null, progress: null, error: null };
}

export function isTransferring({ phase }: Upload): boolean {
  return TRANSFER_PHASES.includes(phase);
}

export function isActive({ phase }: Upload): boolean {
  return phase !== 'done' && phase !== 'failed';
}

export function hasSentAllBytes({ prepared, progress }: Pick<Upload, 'prepared' | 'progress'>): boolean {
  return prepared !== null && progress?.sentBytes === prepared.metadata.bytes;
}

/** Returns `upload` itself for an event that does not apply to its phase. */
export function applyUploadEvent(upload: Upload, event: UploadEvent): Upload {
  const { from, to } = TRANSITIONS[event.type];
  if (!from.includes(upload.phase)) return upload;

  const next = { ...upload, phase: to, error: null };
  switch (event.type) {
    case 'prepared':
      return { ...next, prepared: event.prepared, name: event.prepared.metadata.name };
    case 'progress': {
      const { progress } = event;
      return { ...next, progress, phase: hasSentAllBytes({ ...upload, progress }) ? 'finishing' : to };
    }
    case 'fail':
      return { ...next, error: event.error };
    default:
      return next;
  }
}
