import createBidi from 'bidi-js';

const bidi = createBidi();

/** The right-to-left scripts and the direction controls. Text without them is all at level 0, and skips the algorithm. */
const BIDI_PATTERN = /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufdff\ufe70-\ufefc]/;

/** bidi-js classifies UTF-16 code units and takes a surrogate for a Latin letter, but an emoji has no direction. */
function replaceEmoji(text: string): string {
  return text.replace(/\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}/gu, '*');
}

/** Tells whether `text` reads from right to left, which its first letter decides. */
export function isRightToLeft(text: string): boolean {
  return BIDI_PATTERN.test(text) && bidi.getEmbeddingLevels(replaceEmoji(text).trim()).paragraphs[0]?.level === 1;
}

/** Returns the Unicode embedding level of each grapheme of one paragraph. An odd level is right-to-left. */
export function getBidiLevels(graphemes: string[]): Uint8Array {
  if (!BIDI_PATTERN.test(graphemes.join(''))) return new Uint8Array(graphemes.length);
  const baseCharacters = graphemes.map((grapheme) => replaceEmoji(grapheme).charAt(0));
  return bidi.getEmbeddingLevels(baseCharacters.join('')).levels;
}

/** Reorders one line from reading order to left-to-right order (rule L2 of the Unicode bidirectional algorithm). */
export function toVisualOrder<Item extends { level: number }>(items: Item[], baseLevel = 0): Item[] {
  if (baseLevel === 0 && items.every(({ level }) => level === 0)) return items;
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    const continuesEmbedding = item.level > baseLevel && (items[index - 1]?.level ?? baseLevel) > baseLevel;
    if (continuesEmbedding) groups.at(-1)?.push(item);
    else groups.push([item]);
  });
  if (baseLevel % 2 === 1) groups.reverse();
  return groups.flatMap((group) =>
    group.some(({ level }) => level > baseLevel) ? toVisualOrder(group, baseLevel + 1) : group,
  );
}
