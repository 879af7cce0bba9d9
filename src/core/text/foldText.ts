const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Normalizes `text` for comparison and search: lower case, no accents, straight quotes, single spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}
