import path from 'node:path';
import type { MediaPicker } from '@/services/uploadServices';
import type { FakeCache } from './fakeCache';

/** A path, or a path and the name that the library reports for it. */
export type FileSelection = string | { path: string; name: string };

interface FakePicker extends MediaPicker {
  /** Sets what the operator picks next. Without a selection, the operator cancels. */
  selectFiles: (files: FileSelection[]) => void;
}

export function createFakePicker(cache: FakeCache): FakePicker {
  let selection: FileSelection[] = [];
  return {
    selectFiles: (files) => {
      selection = [...files];
    },
    pickFiles: async () =>
      selection
        .splice(0)
        .map((file) => (typeof file === 'string' ? { path: file, name: path.basename(file) } : file))
        .map((file) => ({ uri: cache.addFile(file.path), name: file.name })),
  };
}
