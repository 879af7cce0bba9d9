import type { TFunction } from 'i18next';
import type { InputError } from '@/core/input/inputError';
import { capitalizeText } from '@/core/text/capitalizeText';
import type { Violation } from '@/core/validation/issue';

const LIST_FIELDS = ['circuits', 'items', 'exercises', 'tracks', 'keys'] as const;

export function formatViolation(t: TFunction, { rule, min, max, round, value }: Violation): string {
  return t(`validation.${rule}`, { min, max, round, value });
}

/** Formats the list positions in `path`, such as "circuit 2, item 3". */
function formatLocation(t: TFunction, path: PropertyKey[]): string {
  return LIST_FIELDS.flatMap((field) => {
    const index = path.includes(field) ? path[path.indexOf(field) + 1] : undefined;
    return typeof index === 'number' ? [t(`location.${field}`, { number: index + 1 })] : [];
  }).join(', ');
}

export function formatInputError(t: TFunction, error: InputError): string {
  const isViolation = error.code === 'invalid';
  const message = isViolation
    ? formatViolation(t, error.issue)
    : t(`input.errors.${error.code}`, { replace: error });
  const location = formatLocation(t, (isViolation ? error.issue.path : error.path) ?? []);
  if (location === '') return message;
  return `${capitalizeText(location)}: ${message.charAt(0).toLowerCase()}${message.slice(1)}`;
}
