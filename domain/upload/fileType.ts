import { decodeLatin1 } from './byteSource';

type FileType = 'jpeg' | 'png' | 'heic' | 'mp4' | 'quickTime' | 'unknown';

/** The longest prefix that `detectFileType` examines. */
export const SIGNATURE_BYTES = 12;

const JPEG_SIGNATURE = '\xff\xd8\xff';
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
const HEIC_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'hevx', 'mif1', 'msf1'];
/** AVIF and Canon RAW images share the MP4 container. */
const OTHER_IMAGE_BRANDS = ['avif', 'avis', 'crx '];
/** A QuickTime file may start without an `ftyp` box. */
const QUICKTIME_FIRST_BOX_TYPES = ['moov', 'mdat', 'wide'];

function getTypeOfBrand(brand: string): FileType {
  if (brand === 'qt  ') return 'quickTime';
  if (HEIC_BRANDS.includes(brand)) return 'heic';
  return OTHER_IMAGE_BRANDS.includes(brand) ? 'unknown' : 'mp4';
}

/** Reads the type from the content, because pickers report names and MIME types that do not match it. */
export function detectFileType(header: Uint8Array): FileType {
  const text = decodeLatin1(header.subarray(0, SIGNATURE_BYTES));
  if (text.startsWith(JPEG_SIGNATURE)) return 'jpeg';
  if (text.startsWith(PNG_SIGNATURE)) return 'png';

  const firstBoxType = text.slice(4, 8);
  if (firstBoxType === 'ftyp') return getTypeOfBrand(text.slice(8));
  return QUICKTIME_FIRST_BOX_TYPES.includes(firstBoxType) ? 'quickTime' : 'unknown';
}
