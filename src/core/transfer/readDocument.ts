import { keywordSchema } from '../input/fieldSchemas';
import type { InputError } from '../input/inputError';
import { readJson } from '../input/readJson';
import type { Result } from '../result';

export const PROGRAM_FORMAT = {
  name: 'program-v1',
  nameKey: 'format',
  bodyKeys: ['program', 'circuits'],
  versionPattern: /^program-v(\d{1,4}(?:\.\d{1,4})?)$/,
  unknownFormatCode: 'notProgram',
  swappedFormatCode: 'clipAsProgram',
} as const;

export const CLIP_FORMAT = {
  name: 'humanoid-v1',
  nameKey: 'skeleton',
  bodyKeys: ['durationSec', 'tracks'],
  versionPattern: /^humanoid-v(\d{1,4}(?:\.\d{1,4})?)$/,
  unknownFormatCode: 'notClip',
  swappedFormatCode: 'programAsClip',
} as const;

type Format = typeof PROGRAM_FORMAT | typeof CLIP_FORMAT;

function getProperty(value: unknown, key: string): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

function getDeclaredName(document: unknown, { nameKey }: Format): string {
  return keywordSchema.safeParse(getProperty(document, nameKey)).data ?? '';
}

/** Returns null if `document` declares `format`, otherwise an error that says what it is instead. */
export function findFormatError(document: unknown, format: Format): InputError | null {
  const formatName = getDeclaredName(document, format);
  if (formatName === format.name) return null;
  if (Number(format.versionPattern.exec(formatName)?.[1]) > 1) return { code: 'newerFormat', formatName };

  const otherFormat = format === PROGRAM_FORMAT ? CLIP_FORMAT : PROGRAM_FORMAT;
  if (otherFormat.versionPattern.test(getDeclaredName(document, otherFormat))) {
    return { code: format.swappedFormatCode };
  }
  const hasBody = format.bodyKeys.every((key) => getProperty(document, key) !== undefined);
  if (hasBody && formatName === '') return { code: 'missingField', field: format.nameKey };
  return { code: format.unknownFormatCode };
}

/** Reads the JSON document in `text` and checks that it declares `format`. */
export function readDocument(text: string, format: Format, maxBytes: number): Result<unknown, InputError> {
  const json = readJson(text, { maxBytes, expectedKeys: [format.nameKey, ...format.bodyKeys] });
  if (!json.ok) return json;
  // Models sometimes wrap their answer in a one-element array.
  const document: unknown = Array.isArray(json.value) && json.value.length === 1 ? json.value[0] : json.value;
  const error = findFormatError(document, format);
  return error ? { ok: false, error } : { ok: true, value: document };
}
