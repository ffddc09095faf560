import type { MediaPicker } from '@/services/uploadServices';
import { storeBlob } from './blobFiles';

/** Opens the browser's file chooser in place of the photo library. */
export const fileChooser: MediaPicker = {
  pickFiles: ({ kind }) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = true;
      input.hidden = true;
      input.accept = kind ? `${kind}/*` : 'image/*,video/*';

      const resolveSelection = (): void => {
        input.remove();
        resolve(Array.from(input.files ?? [], (file) => ({ uri: storeBlob(file), name: file.name })));
      };
      input.addEventListener('change', resolveSelection);
      input.addEventListener('cancel', resolveSelection);
      document.body.append(input);
      input.click();
    }),
};
