import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { LEVELS, MODES, MUSCLE_GROUPS, ROLES } from '@/core/exercise/exercise';
import { describeInputError } from '@/core/input/inputError';
import { isInRange, LIMITS } from '@/core/limits';
import { parseClip } from '@/core/transfer/readClip';
import { clipChecksSchema } from '../figure/clipChecks';

export const CATALOG_DIRECTORY = 'catalog';

function createLocalizedSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.strictObject({ en: schema, es: schema });
}

const textSchema = z.string().trim().min(1);
const nameSchema = textSchema.max(LIMITS.exerciseNameLength.max);
const cuesSchema = z.array(textSchema.max(LIMITS.cueLength.max)).min(2).max(4);

/** A clip that the app would accept from a user without adjusting it. */
const clipSchema = z.unknown().transform((value, context) => {
  const result = parseClip(value);
  if (!result.ok) {
    context.addIssue(describeInputError(result.error));
    return z.NEVER;
  }
  const { clip, adjustments } = result.value;
  if (adjustments.length > 0) context.addIssue(`The clip exceeds its limits: ${adjustments.join(', ')}`);
  return clip;
});

const catalogFileSchema = z
  .strictObject({
    id: z.uuid(),
    animationId: z.uuid(),
    name: createLocalizedSchema(nameSchema),
    aliases: createLocalizedSchema(z.array(nameSchema)),
    muscleGroup: z.enum(MUSCLE_GROUPS),
    defaultMode: z.enum(MODES),
    defaultValue: z.int(),
    description: createLocalizedSchema(textSchema.max(LIMITS.descriptionLength.max)),
    cues: createLocalizedSchema(cuesSchema).refine(({ en, es }) => en.length === es.length, {
      error: 'cues.en and cues.es must have the same length',
    }),
    traits: z.strictObject({
      level: z.enum(LEVELS),
      role: z.enum(ROLES),
      oneSided: z.boolean(),
      jumps: z.boolean(),
      loadsWrists: z.boolean(),
      loadsKnees: z.boolean(),
      standing: z.boolean(),
      easier: z.array(z.string()),
      harder: z.array(z.string()),
    }),
    stillTimeSec: z.number().nonnegative().optional(),
    checks: clipChecksSchema,
    clip: clipSchema,
  })
  .refine(({ defaultMode, defaultValue }) => isInRange(defaultValue, LIMITS[defaultMode]), {
    error: 'defaultValue is outside the limits of defaultMode',
  });

/** The content of `catalog/<slug>.json`. `traits.easier` and `traits.harder` hold slugs, nearest first. */
export type CatalogFile = z.infer<typeof catalogFileSchema>;

/** The slugs of the files in `directory`, in file name order. */
export function listSlugs(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort()
    .map((fileName) => path.parse(fileName).name);
}

/** Throws if the file is invalid. */
export function readCatalogFile(directory: string, slug: string): CatalogFile {
  const filePath = path.join(directory, `${slug}.json`);
  const result = catalogFileSchema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) throw new Error(`${filePath} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}
