import { z } from 'zod';
import { sumBy } from '../collections';
import { MODES, MUSCLE_GROUPS } from '../exercise/exercise';
import {
  createEnumSchema,
  createListSchema,
  createOptionalSchema,
  integerSchema,
  reportAs,
} from '../input/fieldSchemas';
import type { InputError } from '../input/inputError';
import { LIMITS } from '../limits';

function createCountError(rule: 'circuitCount' | 'itemCount' | 'cueCount'): InputError {
  return { code: 'invalid', issue: { rule, ...LIMITS[rule], path: [] } };
}

const optionalTextSchema = createOptionalSchema(z.string(), '');
const optionalNameSchema = createOptionalSchema(z.string().trim(), '');

const itemSchema = z.object({
  exerciseId: optionalNameSchema,
  exerciseName: optionalNameSchema,
  mode: createEnumSchema(MODES),
  value: integerSchema,
  restAfterSec: integerSchema,
  eachSide: createOptionalSchema(z.boolean(), false),
  stepPerRound: createOptionalSchema(integerSchema, 0),
  note: optionalTextSchema,
});

const circuitSchema = z.object({
  name: optionalNameSchema,
  rounds: integerSchema,
  restBetweenRoundsSec: integerSchema,
  restAfterCircuitSec: createOptionalSchema(integerSchema, null),
  items: z.array(itemSchema),
});

const circuitOutlineSchema = z.object({ items: z.array(z.unknown()) });

function countItems(circuits: unknown[]): number {
  return sumBy(circuits, (circuit) => circuitOutlineSchema.safeParse(circuit).data?.items.length ?? 0);
}

/** Both counts are checked before any item is parsed. */
const circuitsSchema = createListSchema(
  z.unknown(),
  LIMITS.circuitCount.max,
  createCountError('circuitCount'),
)
  .refine((circuits) => countItems(circuits) <= LIMITS.itemCount.max, reportAs(createCountError('itemCount')))
  .pipe(z.array(circuitSchema));

/** The fields by which items refer to an entry of `exercises`. The others are parsed only if it is used. */
const entrySchema = z.looseObject({
  id: optionalNameSchema,
  name: z.object({ en: optionalNameSchema, es: optionalNameSchema }),
});

export const exerciseFieldsSchema = z.object({
  name: entrySchema.shape.name,
  muscleGroup: createEnumSchema(MUSCLE_GROUPS),
  defaultMode: createEnumSchema(MODES),
  defaultValue: integerSchema,
  description: createOptionalSchema(z.object({ en: optionalTextSchema, es: optionalTextSchema }), {
    en: '',
    es: '',
  }),
  cues: createOptionalSchema(
    createListSchema(z.string(), LIMITS.cueCount.max, createCountError('cueCount')),
    [],
  ),
});

const entriesSchema = createListSchema(entrySchema, LIMITS.itemCount.max, {
  code: 'tooManyExercises',
  max: LIMITS.itemCount.max,
});

export const programFileSchema = z.object({
  program: z.object({ name: z.string().trim(), notes: optionalTextSchema }),
  circuits: circuitsSchema,
  exercises: createOptionalSchema(entriesSchema, []),
});

export type FileCircuit = z.output<typeof circuitSchema>;
export type FileItem = z.output<typeof itemSchema>;
export type FileExercise = z.output<typeof entrySchema>;
