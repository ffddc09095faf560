import path from 'node:path';
import type { DecodedImage, UploadServices } from '@/services/uploadServices';
import { createFakeCache } from './upload/fakeCache';
import { createFakePicker } from './upload/fakePicker';

const SAMPLE_THUMBNAIL_PATH = path.resolve(__dirname, '../../sample-content/thumbnails/waves.jpg');

/** Node has no image codecs: every image is 320×240 and encodes to its source file. The browser fakes decode. */
export function createNodeUploadServices() {
  const files = createFakeCache();
  const awakeTags = new Set<string>();

  const keepAwake = {
    setEnabled: (tag: string, isEnabled: boolean) => void (isEnabled ? awakeTags.add(tag) : awakeTags.delete(tag)),
    isAwake: () => awakeTags.size > 0,
  };

  const createImage = (filePath: string): DecodedImage => ({
    width: 320,
    height: 240,
    encode: async () => files.addFile(filePath),
    release: () => undefined,
  });

  return {
    files,
    picker: createFakePicker(files),
    decodePhoto: async (uri) => createImage(files.getPath(uri)),
    decodeVideoFrame: async (_uri, _timeSec) => createImage(SAMPLE_THUMBNAIL_PATH),
    keepAwake,
  } satisfies UploadServices;
}
