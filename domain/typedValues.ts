/** Arabic-Indic and Persian digits. Both blocks start at a multiple of 16. */
const EASTERN_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}([.,]\d{3})+$/;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const HEX_COLOR_PATTERN = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/;

/** Removes spaces and case, and turns full-width characters into ASCII. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

/** Reads "120", "120 px", "1,024", "1.024" or "12,5". Returns `null` for other text. */
function parseLength(text: string): number | null {
  const digits = normalizeText(text)
    .replace(EASTERN_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u2212', '-')
    .replace(/px$/, '');
  if (GROUPED_PATTERN.test(digits)) return Number(digits.replace(/[.,]/g, ''));
  return DECIMAL_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : null;
}

/** Reads a layer's position or size, rounded to whole pixels. */
export function parseRoundedPixels(text: string): number | null {
  const length = parseLength(text);
  return length === null ? null : Math.round(length);
}

/** Reads a side of a screen or a canvas. A fraction or a negative number is a typing error there, and gives `null`. */
export function parsePixelCount(text: string): number | null {
  const length = parseLength(text);
  return length !== null && Number.isInteger(length) && length >= 0 ? length : null;
}

/** Reads "#FFAA00", "ffaa00" or "#fa0" as lower-case `#rrggbb`. Returns `null` for other text. */
export function parseHexColor(text: string): string | null {
  const digits = HEX_COLOR_PATTERN.exec(normalizeText(text))?.[1];
  if (digits === undefined) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
