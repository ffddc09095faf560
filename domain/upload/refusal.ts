export type UploadRefusal =
  | { reason: 'empty' | 'unsupportedType' | 'quickTime' | 'damagedVideo' | 'noVideoTrack' }
  | { reason: 'unreadable' | 'undecodableImage' | 'undecodableHeic' }
  | { reason: 'tooLarge'; bytes: number }
  | { reason: 'unsupportedCodec'; codec: string }
  | { reason: 'storageFull'; neededBytes: number };

/** These depend on free memory or storage; for the other reasons a second attempt has the same result. */
const RETRYABLE_REASONS: UploadRefusal['reason'][] = ['undecodableImage', 'storageFull'];

/** The app refuses to send a file. */
export class UploadRefusedError extends Error {
  override name = 'UploadRefusedError';
  readonly refusal: UploadRefusal;

  constructor(refusal: UploadRefusal, message: string, options?: ErrorOptions) {
    super(message, options);
    this.refusal = refusal;
  }
}

export function isRetryable(error: unknown): boolean {
  return !(error instanceof UploadRefusedError) || RETRYABLE_REASONS.includes(error.refusal.reason);
}
