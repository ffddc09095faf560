export type UploadRefusal =
  | { reason: 'empty' | 'unsupportedType' | 'quickTime' | 'damagedVideo' | 'noVideoTrack' }
  | { reason: 'unreadable' | 'undecodableImage' | 'undecodableHeic' }
  | { reason: 'tooLarge'; bytes: number }
  | { reason: 'unsupportedCodec'; codec: string }
  | { reason: 'storageFull'; neededBytes: number };

/** These depend on the state of the phone or the device; the others follow from the file's content. */
const RETRYABLE_REASONS: UploadRefusal['reason'][] = [
  'unreadable',
  'undecodableImage',
  'undecodableHeic',
  'storageFull',
];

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
