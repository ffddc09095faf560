import type { FileService } from '@/services/uploadServices';

const blobsByUri = new Map<string, Blob>();

/** Returns an object URL that stands in for a file in the phone's cache. */
export function storeBlob(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function getBlob(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob) throw new Error(`file ${uri} does not exist`);
  return blob;
}

export const blobFiles: FileService = {
  getSize: async (uri) => getBlob(uri).size,
  readBytes: async (uri, offset, length) => {
    const range = getBlob(uri).slice(offset, offset + length);
    return new Uint8Array(await range.arrayBuffer());
  },
  deleteFile: async (uri) => {
    blobsByUri.delete(uri);
    URL.revokeObjectURL(uri);
  },
};
