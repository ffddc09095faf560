import type { MediaItem } from '@/domain/media';
import type { Resolution } from '@/domain/resolution';

/** A copy of a library item, which the app owns and deletes. */
export interface PickedFile {
  uri: string;
  name: string;
}

export interface MediaPicker {
  /** Resolves to the files in the order chosen, or to none on cancel. `output` sizes the videos that iOS exports. */
  pickFiles: (options: { kind?: MediaItem['kind']; output: Resolution }) => Promise<PickedFile[]>;
}

export interface FileService {
  getSize: (uri: string) => Promise<number>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes: (uri: string, offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;
  /** Has no effect on a file that is already gone. */
  deleteFile: (uri: string) => Promise<void>;
}

interface EncodeOptions {
  size: Resolution;
  format: 'jpeg' | 'png';
  /** From 0 to 1; PNG ignores it. */
  quality: number;
}

/** Upright pixels in memory. */
export interface DecodedImage extends Resolution {
  /** Writes a new file without the source's metadata, and resolves to its URI. */
  encode: (options: EncodeOptions) => Promise<string>;
  release: () => void;
}

export interface KeepAwakeService {
  /** The display stays on while any `tag` is enabled. */
  setEnabled: (tag: string, isEnabled: boolean) => void;
}

export interface UploadServices {
  picker: MediaPicker;
  files: FileService;
  decodePhoto: (uri: string) => Promise<DecodedImage>;
  decodeVideoFrame: (uri: string, timeSec: number) => Promise<DecodedImage>;
  keepAwake: KeepAwakeService;
}
