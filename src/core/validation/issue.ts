import type { z } from 'zod';
import type { Mode } from '../exercise/exercise';
import type { Range } from '../limits';

/** Each name is a key under `validation` in the translations. */
export type RuleName =
  | 'nameRequired'
  | 'nameLength'
  | 'notesLength'
  | 'noteLength'
  | 'descriptionLength'
  | 'textLength'
  | 'feedbackRequired'
  | 'cueCount'
  | 'cueLength'
  | 'circuitRequired'
  | 'circuitCount'
  | 'itemRequired'
  | 'itemCount'
  | 'rounds'
  | 'rest'
  | 'minutes'
  | Mode
  | `${Mode}Ladder`;

/** A violated rule, with the values that its message interpolates. */
export interface Violation extends Partial<Range> {
  rule: RuleName;
  round?: number;
  value?: number;
}

export interface ValidationIssue extends Violation {
  /** Path of the invalid field, such as `['circuits', 1, 'items', 2, 'value']`. */
  path: PropertyKey[];
}

/** Validates well-typed `value` against a schema whose checks come from `rules.ts`. */
export function collectIssues<T>(schema: z.ZodType<unknown, T>, value: T): ValidationIssue[] {
  const issues = schema.safeParse(value).error?.issues ?? [];
  return issues.map((issue) => {
    if (issue.code !== 'custom') throw new TypeError(`${issue.path.join('.')}: ${issue.message}`);
    return { ...(issue.params as Violation), path: issue.path };
  });
}
