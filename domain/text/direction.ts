const LETTER_PATTERN = /\p{L}/u;
const DIGIT_PATTERN = /\p{Nd}/u;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Tells whether `text` reads from right to left, which its first letter decides. */
export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(LETTER_PATTERN.exec(text)?.[0] ?? '');
}

/** Left-to-right letter, right-to-left letter, digit, number separator, number sign or other. */
function classifyGrapheme(grapheme: string): string {
  if (LETTER_PATTERN.test(grapheme)) return RIGHT_TO_LEFT_PATTERN.test(grapheme) ? 'R' : 'L';
  if (DIGIT_PATTERN.test(grapheme)) return 'D';
  if (/[.,:/+-]/.test(grapheme)) return 'S';
  return /[%°#\p{Sc}]/u.test(grapheme) ? 'T' : 'N';
}

/** Returns the embedding level of each grapheme of one paragraph. An odd level is right-to-left. */
export function getBidiLevels(graphemes: string[]): number[] {
  const base = isRightToLeft(graphemes.join('')) ? 'R' : 'L';
  const classes = `${base}${graphemes.map(classifyGrapheme).join('')}${base}`
    .replace(/T*D(?:S?D)*T*/g, (number) => 'D'.repeat(number.length))
    .replace(/L[^LR]+/g, (run) => run.replace(/D/g, 'L'))
    .replace(/[NST]+/g, (run: string, index: number, all: string) => {
      const [before, after] = [all[index - 1], all[index + run.length]].map((side) => (side === 'L' ? 'L' : 'R'));
      return (before === after && before ? before : base).repeat(run.length);
    });
  return [...classes.slice(1, -1)].map((type) => (type === 'R' ? 1 : type === 'L' && base === 'L' ? 0 : 2));
}

/** Reorders one line from reading order to left-to-right order (rule L2 of the Unicode bidirectional algorithm). */
export function toVisualOrder<Item extends { level: number }>(items: Item[], baseLevel = 0): Item[] {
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
