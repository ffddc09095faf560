import type { UploadServices } from '@/services/uploadServices';
import { nativeFiles } from './upload/files';
import { decodeImage } from './upload/images';
import { nativeKeepAwake } from './upload/keepAwake';
import { nativePicker } from './upload/picker';
import { decodeVideoFrame } from './upload/videoFrames';

export function createNativeUploadServices(): UploadServices {
  return {
    picker: nativePicker,
    files: nativeFiles,
    decodePhoto: decodeImage,
    decodeVideoFrame,
    keepAwake: nativeKeepAwake,
  };
}
