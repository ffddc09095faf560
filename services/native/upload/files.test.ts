import { nativeFiles } from './files';

const FILE_URI = 'file:///cache/clip.mp4';
const CONTENT_URI = 'content://media/external/1';

const mockContents = new Map<string, Uint8Array>();
const mockOpenHandles = new Set<object>();

jest.mock('expo-file-system', () => ({
  File: function File(uri: string) {
    const content = mockContents.get(uri);
    return {
      exists: content !== undefined,
      size: content?.length ?? null,
      delete: () => {
        if (!mockContents.delete(uri)) throw new Error('file does not exist');
      },
      open: () => {
        // Android opens in "rw" mode, which creates a missing file.
        const bytes = content ?? new Uint8Array();
        mockContents.set(uri, bytes);
        const handle = {
          offset: 0,
          readBytes: (length: number) => bytes.slice(handle.offset, (handle.offset += length)),
          close: () => void mockOpenHandles.delete(handle),
        };
        mockOpenHandles.add(handle);
        return handle;
      },
    };
  },
}));

beforeEach(() => {
  mockContents.clear();
  [FILE_URI, CONTENT_URI].forEach((uri) => mockContents.set(uri, Uint8Array.of(10, 11, 12, 13, 14)));
});

test('a read returns the range and leaves no handle open', async () => {
  expect(await nativeFiles.readBytes(FILE_URI, 1, 3)).toEqual(Uint8Array.of(11, 12, 13));
  expect(mockOpenHandles.size).toBe(0);
});

test('the size comes from the file', async () => {
  expect(await nativeFiles.getSize(FILE_URI)).toBe(5);
});

test('a missing file rejects instead of reading as empty', async () => {
  mockContents.clear();
  await expect(nativeFiles.getSize(FILE_URI)).rejects.toThrow('does not exist');
  await expect(nativeFiles.readBytes(FILE_URI, 0, 1)).rejects.toThrow('does not exist');
});

test('a cached copy is deleted, and deleting it again succeeds', async () => {
  await nativeFiles.deleteFile(FILE_URI);
  await nativeFiles.deleteFile(FILE_URI);
  expect(mockContents.has(FILE_URI)).toBe(false);
});

test('an original in the library is never deleted', async () => {
  await nativeFiles.deleteFile(CONTENT_URI);
  expect(mockContents.has(CONTENT_URI)).toBe(true);
});
