import type { UploadServices } from '@/services/uploadServices';
import { blobFiles } from './upload/blobFiles';
import { decodePhoto, decodeVideoFrame } from './upload/canvasImages';
import { fileChooser } from './upload/fileChooser';

export function createBrowserUploadServices(): UploadServices {
  return {
    picker: fileChooser,
    files: blobFiles,
    decodePhoto,
    decodeVideoFrame,
    // A computer's display does not lock during an upload.
    keepAwake: { setEnabled: () => undefined },
  };
}
