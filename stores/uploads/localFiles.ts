import type { ByteSource } from '@/domain/upload/byteSource';
import { UploadRefusedError } from '@/domain/upload/refusal';
import type { FileService } from '@/services/uploadServices';

/** Opens a file in the app's cache, which the system may purge at any time. */
export async function openFile(files: FileService, uri: string): Promise<ByteSource> {
  function throwUnreadable(cause: unknown): never {
    throw new UploadRefusedError({ reason: 'unreadable' }, `file ${uri} cannot be read`, { cause });
  }

  const size = await files.getSize(uri).catch(throwUnreadable);
  return {
    size,
    readBytes: async (offset, maxLength) => {
      const length = Math.min(maxLength, size - offset);
      const bytes = await files.readBytes(uri, offset, length).catch(throwUnreadable);
      if (bytes.length === 0 || bytes.length !== length) {
        throwUnreadable(new RangeError(`read at offset ${offset} returned ${bytes.length} of ${maxLength} bytes`));
      }
      return bytes;
    },
  };
}

export function deleteFiles(files: FileService, uris: (string | null | undefined)[]): void {
  // A file that cannot be deleted stays in the cache directory, which the system purges.
  new Set(uris).forEach((uri) => uri && files.deleteFile(uri).catch(() => undefined));
}
