import { matchFrom } from './matchFrom';
import { findStringEnd, QUOTES, toJsonString, type StringRole } from './stringLiteral';

export interface Token {
  /** `end` is the end of the text or of a fenced block. */
  kind: 'open' | 'close' | 'comma' | 'colon' | 'key' | 'scalar' | 'ellipsis' | 'invalid' | 'end';
  /** The token in strict JSON. */
  json: string;
  start: number;
  end: number;
}

// \s covers non-breaking spaces and the byte-order mark, but not zero-width and directional marks.
const WHITESPACE_OR_COMMENT = /[\s\u200b-\u200f\u2060]+|\/\/.*|\/\*[^]*?(?:\*\/|$)/y;
const UNQUOTED_KEY = /[A-Za-z_]\w*/y;
const FENCE_OR_END = /\n```|$/g;

const TOKEN_PATTERNS: [Token['kind'], RegExp][] = [
  ['comma', /,/y],
  ['colon', /:/y],
  ['open', /[{[]/y],
  ['close', /[}\]]/y],
  ['scalar', /[-−]?(?:0|[1-9]\d*)(?:\.\d+)?(?:[eE][+-]?\d+)?|true|false|null/y],
  ['ellipsis', /\.{3}|…/y],
  ['end', /```|$/y],
];

/** A comment such as "// ... 8 more items" stands for omitted entries. */
const ELLIPSIS_COMMENT = /^\/[/*]\s*(?:\.{3}|…)/;

function readString(text: string, start: number, role: StringRole): Token {
  const end = findStringEnd(text, start, role);
  if (end === null) {
    return { kind: 'end', json: '', start, end: matchFrom(FENCE_OR_END, text, start)?.index ?? text.length };
  }
  return { kind: role === 'key' ? 'key' : 'scalar', json: toJsonString(text.slice(start, end)), start, end };
}

function readTokenAt(text: string, start: number, role: StringRole | null): Token {
  const character = text[start];
  if (role && character && QUOTES.includes(character)) return readString(text, start, role);

  const key = role === 'key' ? matchFrom(UNQUOTED_KEY, text, start)?.[0] : undefined;
  if (key) return { kind: 'key', json: `"${key}"`, start, end: start + key.length };

  for (const [kind, pattern] of TOKEN_PATTERNS) {
    const match = matchFrom(pattern, text, start);
    if (match) return { kind, json: match[0].replace('−', '-'), start, end: start + match[0].length };
  }
  return { kind: 'invalid', json: '', start, end: start + 1 };
}

/** Reads the first token at or after `index`. `role` is null where the grammar allows no string. */
export function readToken(text: string, index: number, role: StringRole | null): Token {
  let start = index;
  let skipped = matchFrom(WHITESPACE_OR_COMMENT, text, start);
  while (skipped) {
    const end = start + skipped[0].length;
    if (ELLIPSIS_COMMENT.test(skipped[0])) return { kind: 'ellipsis', json: '', start, end };
    start = end;
    skipped = matchFrom(WHITESPACE_OR_COMMENT, text, start);
  }
  return readTokenAt(text, start, role);
}
