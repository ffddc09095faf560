import type { Response } from 'express';
import type { Firmware } from '../firmware/firmware';
import { findMedia } from '../firmware/lookup';

/** Sends a stored file or thumbnail, with Range support and ordinary HTTP statuses. */
export function sendMediaFile(
  { state, library }: Firmware,
  mediaId: string,
  variant: string,
  response: Response,
): void {
  const media = findMedia(state, mediaId);
  if (!media || (variant !== 'file' && variant !== 'thumbnail')) {
    response.sendStatus(404);
    return;
  }
  response.type(variant === 'file' ? media.mimeType : 'image/jpeg');
  response.sendFile(
    library.getFilePath(mediaId, variant),
    { dotfiles: 'allow' },
    (error?: Error & { status?: number }) => {
      if (error && !response.headersSent) response.sendStatus(error.status ?? 500);
    },
  );
}
