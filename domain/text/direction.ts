const LETTER_PATTERN = /\p{L}/u;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Tells whether `text` reads from right to left, which its first letter decides. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(LETTER_PATTERN.exec(text)?.[0] ?? '');
}
