import type { Result } from '../result';
import type { InputError } from './inputError';
import { MAX_JSON_DEPTH } from './inputLimits';
import { matchFrom } from './matchFrom';
import { scanBlock, type Block } from './scanBlock';
import { QUOTES } from './stringLiteral';

/** A brace starts a block only before a key or a comment, which excludes prose such as "{name}". */
const KEY_OR_COMMENT = `[${QUOTES}][\\w$@]|\\w+\\s*:\\s*[${QUOTES}{[\\d]|/[/*]`;
const OBJECT_START = `\\{[\\s\\u200b-\\u200f\\u2060]*(${KEY_OR_COMMENT})`;
const TOO_DEEP_ARRAY_START = `(\\[\\s*){${MAX_JSON_DEPTH + 1}}`;
const BLOCK_START = new RegExp(`(\\[\\s*)?${OBJECT_START}|${TOO_DEEP_ARRAY_START}`, 'g');

/** JSON that continues after a block shows that the block is part of a document whose start is missing. */
const ENCLOSING_JSON = new RegExp(`\\s*(,?\\s?[}\\]]|,\\s*[${QUOTES}{])`, 'y');

/** Counts the `expectedKeys` in `block`. An unclosed block is credited with the keys it may have lost. */
function scoreBlock(block: Block, expectedKeys: readonly string[]): number {
  const keyCount = expectedKeys.filter((key) => block.keys.includes(key)).length;
  const mayBeTruncatedDocument = block.status === 'unclosed' && (keyCount > 0 || block.keys.length === 0);
  return mayBeTruncatedDocument ? expectedKeys.length : keyCount;
}

/** Returns the block with the highest score. The last one wins a tie, since answers follow examples. */
function findBestBlock(text: string, expectedKeys: readonly string[]): Block | null {
  let bestBlock: Block | null = null;
  let bestScore = 0;
  let match = matchFrom(BLOCK_START, text, 0);
  while (match) {
    const block = scanBlock(text, match.index);
    if (block.status === 'tooDeep') return block;
    const score = scoreBlock(block, expectedKeys);
    if (score >= bestScore) {
      bestBlock = block;
      bestScore = score;
    }
    match = matchFrom(BLOCK_START, text, block.end);
  }
  return bestBlock;
}

function findBlockError(text: string, { status, unexpectedToken, end }: Block): InputError | null {
  if (status === 'tooDeep') return { code: 'tooDeep', max: MAX_JSON_DEPTH };
  if (status === 'unclosed') return { code: 'cutOff' };
  if (unexpectedToken) {
    const line = text.slice(0, unexpectedToken.start).split('\n').length;
    return { code: unexpectedToken.kind === 'ellipsis' ? 'abbreviated' : 'syntax', line };
  }
  return matchFrom(ENCLOSING_JSON, text, end) ? { code: 'cutOff' } : null;
}

/** Finds the document in `text` by its top-level `expectedKeys`, and returns it as strict JSON. */
export function extractJson(text: string, expectedKeys: readonly string[]): Result<string, InputError> {
  const block = findBestBlock(text, expectedKeys);
  if (!block) return { ok: false, error: { code: 'noJson' } };
  const error = findBlockError(text, block);
  return error ? { ok: false, error } : { ok: true, value: block.json };
}
