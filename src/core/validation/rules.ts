import { z } from 'zod';
import { isInRange, type Range } from '../limits';
import { countCodePoints } from '../text/codePoints';
import type { RuleName, Violation } from './issue';

export function reportViolation(context: z.RefinementCtx, violation: Violation, path: PropertyKey[] = []) {
  context.addIssue({ code: 'custom', params: violation, path });
}

export function isIntegerInRange(value: number, range: Range): boolean {
  return Number.isInteger(value) && isInRange(value, range);
}

export function createIntegerSchema(rule: RuleName, range: Range) {
  return z.number().refine((value) => isIntegerInRange(value, range), { params: { rule, ...range } });
}

export function createTextSchema(rule: RuleName, { max }: Range) {
  return z.string().refine((text) => countCodePoints(text) <= max, { params: { rule, max } });
}

export function createNameSchema(range: Range) {
  return createTextSchema('nameLength', range).refine((name) => name.trim() !== '', {
    params: { rule: 'nameRequired' } satisfies Violation,
  });
}
