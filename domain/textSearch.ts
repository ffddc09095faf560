const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
/** Phone keyboards type a curly apostrophe where file names have a straight one. */
const CURLY_APOSTROPHES = /[‘’]/g;

function foldText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_ACCENTS, '').replace(CURLY_APOSTROPHES, "'").toLowerCase();
}

/** Returns a test for names that contain every word of `searchText`, ignoring case and accents. */
export function createSearchMatcher(searchText: string): (name: string) => boolean {
  const words = foldText(searchText).split(/\s+/).filter(Boolean);
  return (name) => words.every((word) => foldText(name).includes(word));
}
