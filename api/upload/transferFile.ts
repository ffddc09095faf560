import type { MediaItem, UploadMetadata } from '@/domain/media';
import type { ByteSource } from '@/domain/upload/byteSource';
import type { TransferProgress } from '@/domain/upload/upload';
import type { DeviceClient } from '../deviceClient';
import { NotPlayerError } from '../errors';
import { estimateRate, getChunkBytes } from './chunkSize';

interface TransferOptions {
  client: DeviceClient;
  uploadId: string;
  metadata: UploadMetadata;
  source: ByteSource;
  thumbnail: Uint8Array<ArrayBuffer>;
  /** The chunk size until the rate is measured. */
  initialChunkBytes: number;
  signal: AbortSignal;
  onProgress: (progress: TransferProgress) => void;
}

/** Sends a file from the offset that the device holds. After a failure, calling it again resumes. */
export async function transferFile(options: TransferOptions): Promise<MediaItem> {
  const { client, uploadId, metadata, source, thumbnail, initialChunkBytes, signal, onProgress } = options;
  let { offset } = await client.openUpload(uploadId, metadata, signal);
  let bytesPerSec: number | null = null;
  onProgress({ sentBytes: offset, bytesPerSec });

  async function readChunk(chunkOffset: number): Promise<Uint8Array<ArrayBuffer> | null> {
    if (chunkOffset >= metadata.bytes) return null;
    return source.readBytes(chunkOffset, bytesPerSec === null ? initialChunkBytes : getChunkBytes(bytesPerSec));
  }

  let chunk = await readChunk(offset);
  while (chunk) {
    const startMs = Date.now();
    const endOffset = offset + chunk.length;
    const [reply, nextChunk] = await Promise.all([
      client.sendUploadChunk(uploadId, offset, chunk, signal),
      readChunk(endOffset),
    ]);
    if (reply.offset !== endOffset) {
      throw new NotPlayerError(`upload ${uploadId} acknowledged offset ${reply.offset} instead of ${endOffset}`);
    }
    bytesPerSec = estimateRate(bytesPerSec, chunk.length, Date.now() - startMs);
    onProgress({ sentBytes: endOffset, bytesPerSec });
    offset = endOffset;
    chunk = nextChunk;
  }
  return client.completeUpload(uploadId, thumbnail, signal);
}
