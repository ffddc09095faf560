import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Returns the start of `text` on one line: at most `maxLength` graphemes, and an ellipsis if there are more. */
export function getExcerpt(text: string, maxLength: number): string {
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text.replace(/\s+/g, ' ').trim())) {
    if (graphemes.length === maxLength) return `${graphemes.join('').trimEnd()}…`;
    graphemes.push(grapheme);
  }
  return graphemes.join('');
}
