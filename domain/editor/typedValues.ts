/** Arabic-Indic and Persian digits. Both blocks start at a multiple of 16. */
const EASTERN_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}([.,]\d{3})+$/;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const HEX_COLOR_PATTERN = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/;

/** Removes spaces and case, and turns full-width characters into ASCII. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

/** Reads "120", "120 px", "1,024", "1.024" or "12,5" as a whole number of pixels. Returns `null` for other text. */
export function parsePixels(text: string): number | null {
  const digits = normalizeText(text)
    .replace(EASTERN_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u2212', '-')
    .replace(/px$/, '');
  if (GROUPED_PATTERN.test(digits)) return Number(digits.replace(/[.,]/g, ''));
  return DECIMAL_PATTERN.test(digits) ? Math.round(Number(digits.replace(',', '.'))) : null;
}

/** Reads "#FFAA00", "ffaa00" or "#fa0" as lower-case `#rrggbb`. Returns `null` for other text. */
export function parseHexColor(text: string): string | null {
  const digits = HEX_COLOR_PATTERN.exec(normalizeText(text))?.[1];
  if (digits === undefined) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
