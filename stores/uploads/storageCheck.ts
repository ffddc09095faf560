import { UploadRefusedError } from '@/domain/upload/refusal';
import type { Upload } from '@/domain/upload/upload';
import { getUnreservedBytes, sumPreparedBytes } from '@/domain/upload/uploadQueue';
import type { Connection } from '../session/connection';

const getFreeBytes = ({ status }: Connection): number => status.getState().status.storage.freeBytes;

/** Throws unless `bytes` fit on the device after the queue ahead of them. */
export async function assertStorageAvailable(
  connection: Connection,
  bytes: number,
  getUploads: () => Upload[],
): Promise<void> {
  // The last status may predate any upload of the batch, but if the whole batch fits, its age does not matter.
  if (sumPreparedBytes(getUploads()) <= getFreeBytes(connection)) return;
  await assertCurrentStorageAvailable(connection, bytes, getUploads);
}

/** Like `assertStorageAvailable`, but always asks the device. */
export async function assertCurrentStorageAvailable(
  connection: Connection,
  bytes: number,
  getUploads: () => Upload[],
): Promise<void> {
  // Without a reply the upload stays queued: the device checks again before it accepts a byte.
  if (connection.link.getState().phase !== 'connected') return;
  try {
    await connection.status.getState().refresh();
  } catch {
    return;
  }

  const freeBytes = getFreeBytes(connection);
  const neededBytes = bytes + getUnreservedBytes(getUploads()) - freeBytes;
  if (neededBytes > 0) {
    const message = `bytes ${bytes} and the queue exceed freeBytes ${freeBytes} by ${neededBytes}`;
    throw new UploadRefusedError({ reason: 'storageFull', neededBytes }, message);
  }
}
