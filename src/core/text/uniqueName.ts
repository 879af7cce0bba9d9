import { truncateCodePoints } from './codePoints';
import { foldText } from './foldText';

// At most three digits, so that a year as in "Summer (2026)" stays part of the name.
const NUMERIC_SUFFIXES = /( \(\d{1,3}\))+$/;

/**
 * Returns `name` if it is not in `foldedNames`, otherwise `name` with the lowest free " (N)" suffix.
 * The base is truncated so that the result has at most `maxLength` code points.
 */
export function createUniqueName(name: string, foldedNames: ReadonlySet<string>, maxLength: number): string {
  const base = name.replace(NUMERIC_SUFFIXES, '');
  let candidate = name;
  for (let number = 2; foldedNames.has(foldText(candidate)); number++) {
    const suffix = ` (${number})`;
    candidate = truncateCodePoints(base, maxLength - suffix.length).trimEnd() + suffix;
  }
  return candidate;
}
