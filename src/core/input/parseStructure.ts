import type { z } from 'zod';
import type { Result } from '../result';
import { getElementAt } from '../collections';
import type { InputError } from './inputError';

const MISSING_VALUE_MESSAGE = 'missing value';

// Not `reportInput`, with which zod serializes the whole rejected value into its error.
function markMissingValue({ input }: { input?: unknown }): string | undefined {
  return input === undefined || input === null ? MISSING_VALUE_MESSAGE : undefined;
}

function getTypeErrorCode(expectedType: string) {
  switch (expectedType) {
    case 'string':
      return 'expectedText';
    case 'number':
      return 'expectedNumber';
    case 'int':
      return 'expectedInteger';
    case 'boolean':
      return 'expectedBoolean';
    case 'array':
    case 'tuple':
      return 'expectedList';
    default:
      return 'expectedObject';
  }
}

function toInputError(issue: z.core.$ZodIssue, basePath: PropertyKey[]): InputError {
  const path = [...basePath, ...issue.path];
  const field = path.filter((key) => typeof key === 'string').at(-1) ?? '';

  switch (issue.code) {
    case 'custom': {
      const error = issue.params as InputError;
      return error.code === 'invalid' ? { ...error, issue: { ...error.issue, path } } : { ...error, path };
    }
    case 'invalid_type': {
      const isMissing = issue.message === MISSING_VALUE_MESSAGE;
      return { code: isMissing ? 'missingField' : getTypeErrorCode(issue.expected), field, path };
    }
    case 'invalid_value':
      return { code: 'unknownOption', field, options: issue.values.join(', '), path };
    default:
      // The only other check in fieldSchemas.ts is the safe range of an integer.
      return { code: 'expectedInteger', field, path };
  }
}

/** Parses `value`, located at `basePath`, with a schema built from fieldSchemas.ts. Reports the first issue. */
export function parseStructure<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  basePath: PropertyKey[] = [],
): Result<Output, InputError> {
  const result = schema.safeParse(value, { error: markMissingValue });
  if (result.success) return { ok: true, value: result.data };
  return { ok: false, error: toInputError(getElementAt(result.error.issues, 0), basePath) };
}
