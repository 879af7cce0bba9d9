import { matchFrom } from './matchFrom';

const DOUBLE_QUOTES = '"“”„«»';
const SINGLE_QUOTES = "'‘’";
export const QUOTES = DOUBLE_QUOTES + SINGLE_QUOTES;

export type StringRole = 'key' | 'propertyValue' | 'arrayElement';

const FENCE_LINE = '\n```';
const ESCAPE_QUOTE_OR_FENCE = new RegExp(`\\\\.|[${QUOTES}]|${FENCE_LINE}`, 'g');
const ESCAPE_OR_UNSAFE_CHARACTER = /\\u[\da-fA-F]{4}|\\.?|["\u0000-\u001f]/g;
const JSON_ESCAPE = /^\\(["\\/bfnrt]|u.{4})$/;

const COMMENT_START = '/[/*]';
const NEXT_KEY = `[${QUOTES}]?[\\w$ -]{1,60}[${QUOTES}]?\\s*:\\s*([${QUOTES}{[\\d-]|true|false|null)`;

/** The text that follows the closing quote of a string in each role. */
const CONTINUATIONS: Record<StringRole, RegExp> = {
  key: /\s*:/y,
  propertyValue: new RegExp(`\\s*((,\\s*)?(\\}|${COMMENT_START})|,\\s*(?!\\s)${NEXT_KEY})`, 'y'),
  arrayElement: new RegExp(`\\s*((,\\s*)?(\\]|${COMMENT_START})|,\\s*[${QUOTES}])`, 'y'),
};

/**
 * Returns the index after the closing quote of the string that opens at `start`, or null if it never closes.
 * A string in straight double quotes ends as in JSON. Any other delimiter can also be a quotation mark or an
 * apostrophe in the content, so it closes the string only where the document continues after it.
 */
export function findStringEnd(text: string, start: number, role: StringRole): number | null {
  const openingQuote = text.charAt(start);
  const closingQuotes = SINGLE_QUOTES.includes(openingQuote) ? SINGLE_QUOTES : DOUBLE_QUOTES;
  let isInQuotation = false;

  let match = matchFrom(ESCAPE_QUOTE_OR_FENCE, text, start + 1);
  while (match && match[0] !== FENCE_LINE) {
    const [symbol] = match;
    const end = match.index + symbol.length;
    if (openingQuote === '"') {
      if (symbol === '"') return end;
    } else if (closingQuotes.includes(symbol)) {
      // In [“Say “up”, “down” aloud”], the text after “up” also looks like the next element.
      const closesQuotation = isInQuotation && role === 'arrayElement';
      if (!closesQuotation && matchFrom(CONTINUATIONS[role], text, end)) return end;
      isInQuotation = symbol === '“' || symbol === '«';
    }
    match = matchFrom(ESCAPE_QUOTE_OR_FENCE, text, end);
  }
  return null;
}

function toJsonEscape(sequence: string): string {
  if (JSON_ESCAPE.test(sequence)) return sequence;
  const escapedCharacter = sequence[1];
  if (escapedCharacter && DOUBLE_QUOTES.includes(escapedCharacter)) return '\\"';
  if (escapedCharacter && SINGLE_QUOTES.includes(escapedCharacter)) return escapedCharacter;
  return JSON.stringify(sequence).slice(1, -1);
}

/** Converts a string literal with any delimiters to a strict JSON string literal. */
export function toJsonString(literal: string): string {
  return `"${literal.slice(1, -1).replace(ESCAPE_OR_UNSAFE_CHARACTER, toJsonEscape)}"`;
}
