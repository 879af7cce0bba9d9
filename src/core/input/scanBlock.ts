import { MAX_JSON_DEPTH } from './inputLimits';
import { readToken, type Token } from './readToken';
import type { StringRole } from './stringLiteral';

/** A top-level object or array found in a text. */
export interface Block {
  start: number;
  end: number;
  status: 'closed' | 'unclosed' | 'tooDeep';
  /** The first token that the grammar does not allow. */
  unexpectedToken: Token | null;
  /** The keys of the outermost object. */
  keys: string[];
  /** Strict JSON, provided that the block is closed and has no unexpected token. */
  json: string;
}

type ParserState = StringRole | 'colon' | 'separator';

/** `close` is allowed in place of a key or an element, which permits a trailing comma. */
const ALLOWED_TOKENS: Record<ParserState, Token['kind'][]> = {
  key: ['key', 'close'],
  colon: ['colon'],
  propertyValue: ['scalar', 'open'],
  arrayElement: ['scalar', 'open', 'close'],
  separator: ['comma', 'close'],
};

function getNextState({ kind }: Token, closingBracket: string | undefined): ParserState {
  if (kind === 'open' || kind === 'comma') return closingBracket === '}' ? 'key' : 'arrayElement';
  if (kind === 'key') return 'colon';
  return kind === 'colon' ? 'propertyValue' : 'separator';
}

/**
 * Scans the block whose opening bracket is at `start`, without recursion. Scanning continues past a syntax
 * error to the closing bracket, so that nested objects are never reported as blocks of their own.
 */
export function scanBlock(text: string, start: number): Block {
  const block: Block = { start, end: start, status: 'closed', unexpectedToken: null, keys: [], json: '' };
  const closingBrackets: string[] = [];
  const output: string[] = [];
  const outermostObjectDepth = text[start] === '[' ? 2 : 1;
  let state: ParserState = 'propertyValue';

  do {
    const token = readToken(text, block.end, state === 'colon' || state === 'separator' ? null : state);
    block.end = token.end;
    if (token.kind === 'end') return { ...block, status: 'unclosed' };
    if (!ALLOWED_TOKENS[state].includes(token.kind)) block.unexpectedToken ??= token;

    if (token.kind === 'open') {
      closingBrackets.push(token.json === '{' ? '}' : ']');
      if (closingBrackets.length > MAX_JSON_DEPTH) return { ...block, status: 'tooDeep' };
    } else if (token.kind === 'close') {
      if (closingBrackets.pop() !== token.json) block.unexpectedToken ??= token;
      if (output.at(-1) === ',') output.pop();
    } else if (token.kind === 'key' && closingBrackets.length === outermostObjectDepth) {
      block.keys.push(token.json.slice(1, -1));
    }
    if (!block.unexpectedToken) output.push(token.json);
    state = getNextState(token, closingBrackets.at(-1));
  } while (closingBrackets.length > 0);

  return { ...block, json: output.join('') };
}
