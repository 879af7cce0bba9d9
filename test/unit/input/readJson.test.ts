import fc from 'fast-check';
import { MAX_REPLY_BYTES } from '@/core/input/inputLimits';
import { readJson } from '@/core/input/readJson';
import document from '../../fixtures/programs/coreA.json';

const TEXT = JSON.stringify(document, null, 2);

function readText(text) {
  return readJson(text, { maxBytes: MAX_REPLY_BYTES, expectedKeys: ['format', 'program', 'circuits'] });
}

function wrapInFence(text) {
  return '\n```json\n' + text + '\n```\n';
}

function curlQuotes(text) {
  return text.replace(/(^|[\s[{])"/g, '$1“').replaceAll('"', '”');
}

describe('text from an editor or a chat', () => {
  test.each([
    ['a byte-order mark', `\ufeff${TEXT}`],
    ['CRLF line ends', wrapInFence(TEXT).replaceAll('\n', '\r\n')],
    ['a code fence', wrapInFence(TEXT)],
    ['an unclosed code fence', '```json\n' + TEXT],
    ['prose with apostrophes', `Here's your plan: ${TEXT} Don't skip the warm-up!`],
    ['prose with braces', `Hi {name}, {{x}} [1] :-{ \n${TEXT}\nSwap {any} item :-}`],
    ['a chat timestamp', `[08/01/27, 21:04] Ana: ${TEXT}`],
    [
      'a schema before the answer',
      wrapInFence('{"properties":{"format":{},"circuits":{}}}') + wrapInFence(TEXT),
    ],
    ['an outline before the answer', `Using {"format": "…", "program": {...}, "circuits": [...]}:\n${TEXT}`],
    ['a draft before the answer', wrapInFence(TEXT.replace('Core A', 'Draft')) + wrapInFence(TEXT)],
    ['a truncated block before the answer', wrapInFence(TEXT.slice(0, 90)) + wrapInFence(TEXT)],
    ['a snippet after the answer', `${TEXT}\nSet {"rounds": 3}, and keep {"format": "program-v1"}.`],
    ['curly quotes', curlQuotes(TEXT)],
    ['curly quotes without whitespace', curlQuotes(JSON.stringify(document))],
    ['non-breaking spaces', TEXT.replace(/^ +/gm, '\u00a0')],
    ['zero-width spaces', TEXT.replaceAll('\n', '\u200b\n')],
    ['trailing commas', TEXT.replace(/\n( *[}\]])/g, ',\n$1')],
    ['line comments', TEXT.replaceAll('\n', ' // it\'s a "comment }\n')],
    ['block comments', TEXT.replaceAll('\n', ' /* ]\n */\n')],
    ['unquoted keys', TEXT.replace(/"(\w+)":/g, '$1:')],
  ])('reads the same value with %s', (_, text) => {
    expect(readText(text)).toEqual({ ok: true, value: document });
  });

  test.each([
    ['{"a": "Say “up”, “down”: it’s easy",}', { a: 'Say “up”, “down”: it’s easy' }],
    ['{“a”: “Say “up”, “down” and it’s done”, “b”: 1}', { a: 'Say “up”, “down” and it’s done', b: 1 }],
    ['{“a”: “The “hundred””}', { a: 'The “hundred”' }],
    ['{“a”: “A 12" step”}', { a: 'A 12" step' }],
    ['{“a”: [“Say “up”, “down””, “Rest”]}', { a: ['Say “up”, “down”', 'Rest'] }],
    ['{"a": “edited", "b": “”}', { a: 'edited', b: '' }],
    ["{'a': 'Mom's day', 'b': 'it\\'s'}", { a: "Mom's day", b: "it's" }],
    ['{"a": "one\ntwo"}', { a: 'one\ntwo' }],
    ['{"a": "``` , ] ... // x",}', { a: '``` , ] ... // x' }],
    ['{"a": −10}', { a: -10 }],
  ])('preserves the content of %s', (text, expected) => {
    expect(readText(text).value).toEqual(expected);
  });

  test('reads any JSON value in a fence as JSON.parse does', () => {
    fc.assert(
      fc.property(fc.json({ maxDepth: 5, stringUnit: 'binary' }), (json) => {
        expect(readText(wrapInFence(`{"format": ${json}}`)).value).toEqual({ format: JSON.parse(json) });
      }),
    );
  });
});

describe('incomplete text', () => {
  test.each([
    ['plain', (text) => text],
    ['fenced', wrapInFence],
    ['curly-quoted', curlQuotes],
    ['preceded by a complete example', (text) => wrapInFence(TEXT) + wrapInFence(text)],
  ])('rejects a document cut at any index: %s', (_, transform) => {
    const lengthArbitrary = fc.integer({ min: TEXT.indexOf('format') + 1, max: TEXT.length - 1 });
    fc.assert(
      fc.property(lengthArbitrary, (length) => {
        expect(readText(transform(TEXT.slice(0, length))).error).toEqual({ code: 'cutOff' });
      }),
    );
  });

  test('rejects a document whose start is missing', () => {
    expect(readText(TEXT.slice(10)).error).toEqual({ code: 'cutOff' });
  });

  test.each(['...', '…', '// ... 8 more', '/* … */'])('rejects %j in place of entries', (ellipsis) => {
    expect(readText(`{"a": [1,\n${ellipsis}\n]}`).error).toEqual({ code: 'abbreviated', line: 2 });
  });
});

describe('malformed text', () => {
  test.each([
    '"b": }',
    '"b": 1 "c": 2}',
    '"b": 30s}',
    '"b": 1,5}',
    '"b": NaN}',
    '"b": [1}}',
    '"b": "x "y" z"}',
  ])('reports the line of %j', (secondLine) => {
    expect(readText(`{"a": 1,\n${secondLine}`).error).toEqual({ code: 'syntax', line: 2 });
  });

  test('reports blank text as empty', () => {
    expect(readText(' \n').error).toEqual({ code: 'empty' });
  });

  test('reports prose as holding no JSON', () => {
    expect(readText("Sorry, I can't {do} that.").error).toEqual({ code: 'noJson' });
  });

  test('never throws on a sequence of JSON tokens', () => {
    const token = fc.constantFrom(...'{}[],:"“”\'\\\n-.01eu', '"a"', '"a":', 'null', '//', '/*', '*/', '```');
    fc.assert(
      fc.property(fc.array(token), (tokens) => {
        expect(() => readText(`{"a":${tokens.join('')}}`)).not.toThrow();
      }),
      { numRuns: 2000 },
    );
  });
});

describe('limits', () => {
  const nestObjects = (depth) => '{"a":'.repeat(depth) + '1' + '}'.repeat(depth);

  test.each([nestObjects(32), wrapInFence(nestObjects(32))])('accepts nesting of 32 (%#)', (text) => {
    expect(readText(text).ok).toBe(true);
  });

  test.each([
    ['33 objects', nestObjects(33)],
    ['33 fenced objects', wrapInFence(nestObjects(33))],
    ['100,000 objects', nestObjects(100_000)],
    ['100,000 fenced objects', wrapInFence(nestObjects(100_000))],
    ['100,000 fenced arrays', wrapInFence('['.repeat(100_000))],
    ['100,000 arrays', '['.repeat(100_000) + ']'.repeat(100_000)],
  ])('rejects nesting of %s', (_, text) => {
    expect(readText(text).error).toEqual({ code: 'tooDeep', max: 32 });
  });

  test('does not count brackets in strings as nesting', () => {
    expect(readText(JSON.stringify({ a: '"['.repeat(100) })).ok).toBe(true);
  });

  test('measures size in UTF-8 bytes', () => {
    expect(readText('é'.repeat(MAX_REPLY_BYTES / 2 + 1)).error).toEqual({
      code: 'tooLarge',
      maxMegabytes: 2,
    });
  });
});
