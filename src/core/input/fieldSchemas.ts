import { z } from 'zod';
import type { InputError } from './inputError';

const INTEGER_TEXT = /^[+-]?\d+$/;
const DECIMAL_TEXT = /^[+-]?\d+(\.\d+)?$/;

function coerceNumber(value: unknown, pattern: RegExp): unknown {
  const coerced = typeof value === 'string' && pattern.test(value.trim()) ? Number(value) : value;
  // JSON.stringify writes -0 as 0, so keeping it would make a round trip unequal.
  return Object.is(coerced, -0) ? 0 : coerced;
}

export const integerSchema = z.preprocess((value) => coerceNumber(value, INTEGER_TEXT), z.int());

export const decimalSchema = z.preprocess((value) => coerceNumber(value, DECIMAL_TEXT), z.number());

export const keywordSchema = z.string().trim().toLowerCase();

export function createEnumSchema<const Options extends readonly string[]>(options: Options) {
  return keywordSchema.pipe(z.enum(options));
}

/** Reads an absent or null field as `defaultValue`. */
export function createOptionalSchema<Value, Default>(schema: z.ZodType<Value>, defaultValue: Default) {
  return schema.nullish().transform((value) => value ?? defaultValue);
}

/** Returns the options with which a failed refinement is reported as `error`. */
export function reportAs(error: InputError) {
  return { params: error, abort: true };
}

/** Reports `error` for an array longer than `maxLength`, before any element is parsed. */
export function createListSchema<Element>(element: z.ZodType<Element>, maxLength: number, error: InputError) {
  return z
    .unknown()
    .refine((value) => !Array.isArray(value) || value.length <= maxLength, reportAs(error))
    .pipe(z.array(element));
}
