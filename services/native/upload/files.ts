import { File } from 'expo-file-system';
import type { FileService } from '@/services/uploadServices';

function getExistingFile(uri: string): File {
  const file = new File(uri);
  // Android's open() would create an empty file in place of a missing one.
  if (!file.exists) throw new Error(`file ${uri} does not exist`);
  return file;
}

export const nativeFiles: FileService = {
  getSize: async (uri) => getExistingFile(uri).size,

  // File.slice() would load the whole file; a handle reads only the range.
  readBytes: async (uri, offset, length) => {
    const handle = getExistingFile(uri).open();
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  deleteFile: async (uri) => {
    // For an item of unknown type, Android's picker returns the content URI of the original instead of a copy.
    if (!uri.startsWith('file:')) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
