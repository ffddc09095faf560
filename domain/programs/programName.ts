import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_PROGRAM_NAME_LENGTH } from '../limits';

const NUMBER_SUFFIX = / \(\d+\)$/;

function truncateText(text: string, maxLength: number): string {
  let truncatedText = '';
  for (const grapheme of splitGraphemes(text)) {
    if (truncatedText.length + grapheme.length > maxLength) break;
    truncatedText += grapheme;
  }
  return truncatedText.trimEnd();
}

/** Returns `name` if it is unused, and otherwise "name (2)", "name (3)" and so on, within the length limit. */
export function getUniqueName(name: string, programs: readonly { name: string }[]): string {
  const usedNames = new Set(programs.map((program) => program.name));
  const stem = name.replace(NUMBER_SUFFIX, '');
  let candidate = name;
  for (let number = 2; usedNames.has(candidate); number += 1) {
    const suffix = ` (${number})`;
    candidate = (truncateText(stem, MAX_PROGRAM_NAME_LENGTH - suffix.length) + suffix).trim();
  }
  return candidate;
}
