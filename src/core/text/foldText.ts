const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Normalizes `text` for comparison and search: lower case, no accents, single spaces. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase().replace(/\s+/g, ' ').trim();
}
