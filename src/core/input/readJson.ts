import type { Result } from '../result';
import { extractJson } from './extractJson';
import type { InputError } from './inputError';
import { exceedsByteLimit, MAX_JSON_DEPTH, toMegabytes } from './inputLimits';

const STARTS_WITH_BRACKET = /^\s*[{[]/;
const ESCAPE_SEQUENCES = /\\./g;
const ALL_BUT_BRACKETS = /"[^"]*"?|[^"{}[\]]+/g;

/** Exact up to the first syntax error, which is as far as JSON.parse recurses. */
function exceedsDepthLimit(json: string): boolean {
  let depth = 0;
  for (const bracket of json.replace(ESCAPE_SEQUENCES, '').replace(ALL_BUT_BRACKETS, '')) {
    depth += bracket === '{' || bracket === '[' ? 1 : -1;
    if (depth > MAX_JSON_DEPTH) return true;
  }
  return false;
}

/** Returns null if `text` is not a strict JSON object or array. */
function parseStrictJson(text: string): Result<unknown, InputError> | null {
  if (!STARTS_WITH_BRACKET.test(text)) return null;
  if (exceedsDepthLimit(text)) return { ok: false, error: { code: 'tooDeep', max: MAX_JSON_DEPTH } };
  try {
    return { ok: true, value: JSON.parse(text.trim()) };
  } catch {
    return null;
  }
}

/**
 * The one reader for files, pasted text and AI replies. It runs in linear time.
 * `expectedKeys` are the top-level keys that identify the document when `text` holds several objects.
 */
export function readJson(
  text: string,
  { maxBytes, expectedKeys }: { maxBytes: number; expectedKeys: readonly string[] },
): Result<unknown, InputError> {
  if (exceedsByteLimit(text, maxBytes)) {
    return { ok: false, error: { code: 'tooLarge', maxMegabytes: toMegabytes(maxBytes) } };
  }
  if (text.trim() === '') return { ok: false, error: { code: 'empty' } };

  const strictResult = parseStrictJson(text);
  if (strictResult) return strictResult;

  const json = extractJson(text, expectedKeys);
  return json.ok ? { ok: true, value: JSON.parse(json.value) } : json;
}
