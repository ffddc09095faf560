import { open, stat } from 'node:fs/promises';
import type { FileService } from '@/services/uploadServices';

export interface FakeCache extends FileService {
  /** The file on disk behind each URI that the app has not deleted. Clearing it models a purge by the system. */
  pathsByUri: Map<string, string>;
  /** Returns a URI that stands for a copy of `filePath`; deleting it leaves `filePath` alone. */
  addFile: (filePath: string) => string;
  getPath: (uri: string) => string;
}

export function createFakeCache(): FakeCache {
  const pathsByUri = new Map<string, string>();
  let fileCount = 0;

  function getPath(uri: string): string {
    const filePath = pathsByUri.get(uri);
    if (filePath === undefined) throw new Error(`file ${uri} does not exist`);
    return filePath;
  }

  return {
    pathsByUri,
    getPath,
    addFile: (filePath) => {
      const uri = `file:///cache/${++fileCount}`;
      pathsByUri.set(uri, filePath);
      return uri;
    },
    getSize: async (uri) => (await stat(getPath(uri))).size,
    readBytes: async (uri, offset, length) => {
      const handle = await open(getPath(uri));
      const bytes = new Uint8Array(length);
      const { bytesRead } = await handle.read(bytes, 0, length, offset).finally(() => handle.close());
      return bytes.subarray(0, bytesRead);
    },
    deleteFile: async (uri) => void pathsByUri.delete(uri),
  };
}
