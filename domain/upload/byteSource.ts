/** Random access to a file that may not fit in memory. */
export interface ByteSource {
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes: (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;
}

/** Maps each byte to the character of the same code, as signatures and box types are written. */
export function decodeLatin1(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}
