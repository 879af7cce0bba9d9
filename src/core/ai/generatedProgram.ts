import { z } from 'zod';
import { LEVELS, type NewExercise } from '../exercise/exercise';
import { createEnumSchema, integerSchema, keywordSchema } from '../input/fieldSchemas';
import type { InputError } from '../input/inputError';
import { MAX_REPLY_BYTES } from '../input/inputLimits';
import { isInRange, type Range } from '../limits';
import type { ProgramContent } from '../program/program';
import type { Result } from '../result';
import type { ResolverOptions } from '../transfer/exerciseResolver';
import { PROGRAM_FORMAT, readDocument } from '../transfer/readDocument';
import { parseProgram } from '../transfer/readProgram';
import { checkProgram } from './checkProgram';
import { RESTRICTIONS, type GeneratorChoices } from './generatorChoices';
import type { ProgramChange } from './programChange';
import type { ProgramTarget } from './programTarget';

export interface GeneratedProgram {
  /** As the model wrote it. */
  original: ProgramContent;
  /** With `changes` applied. */
  checked: ProgramContent;
  /** Used by both contents, since the checks only replace catalog exercises. */
  newExercises: NewExercise[];
  /** To carry it into a revision, use `{ ...choices, ...target }` as that revision's choices. */
  target: ProgramTarget;
  changes: ProgramChange[];
}

/** Wider than the form's range, because the text can ask for a 4-minute Tabata. */
const DETECTED_MINUTES_RANGE: Range = { min: 1, max: 240 };

// `detected` is advisory: a plain program-v1 text, or one with a malformed report, is still a program.
const reportSchema = z.object({
  detected: z.object({
    restrictions: z.array(keywordSchema.catch('')).catch([]),
    minutes: integerSchema
      .refine((minutes) => isInRange(minutes, DETECTED_MINUTES_RANGE))
      .nullable()
      .catch(null),
    level: createEnumSchema(LEVELS).nullable().catch(null),
  }),
});

/** The reply can add restrictions to those of `choices`, but never lift one. */
function resolveTarget(document: unknown, choices: GeneratorChoices): ProgramTarget {
  const detected = reportSchema.safeParse(document).data?.detected;
  return {
    minutes: detected?.minutes ?? choices.minutes,
    level: detected?.level ?? choices.level,
    restrictions: RESTRICTIONS.filter(
      (restriction) =>
        choices.restrictions.includes(restriction) ||
        detected?.restrictions.includes(restriction.toLowerCase()),
    ),
  };
}

/** Reads a provider's reply or a pasted result, and applies the on-device checks. */
export function readGeneratedProgram(
  text: string,
  { choices, ...resolverOptions }: ResolverOptions & { choices: GeneratorChoices },
): Result<GeneratedProgram, InputError> {
  const document = readDocument(text, PROGRAM_FORMAT, MAX_REPLY_BYTES);
  if (!document.ok) return document;
  const program = parseProgram(document.value, resolverOptions);
  if (!program.ok) return program;

  const { content: original, newExercises } = program.value;
  const target = resolveTarget(document.value, choices);
  const { checked, changes } = checkProgram(original, target, resolverOptions.exercises);
  return { ok: true, value: { original, checked, newExercises, target, changes } };
}
