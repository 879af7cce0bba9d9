import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { LEVELS, MODES, MUSCLE_GROUPS, ROLES } from '@/core/exercise/exercise';
import { isInRange, LIMITS } from '@/core/limits';
import { JOINTS } from '@/core/pose/clip';

function createLocalizedSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.strictObject({ en: schema, es: schema });
}

const textSchema = z.string().trim().min(1);
const nameSchema = textSchema.max(LIMITS.exerciseNameLength.max);
const cuesSchema = z.array(textSchema.max(LIMITS.cueLength.max)).min(2).max(4);

const keyframeSchema = z.strictObject({ t: z.number(), rot: z.tuple([z.number(), z.number(), z.number()]) });

const clipSchema = z.strictObject({
  skeleton: z.literal('humanoid-v1'),
  fps: z.number().positive(),
  durationSec: z.number().positive(),
  loop: z.literal(true),
  airborne: z.array(z.tuple([z.number(), z.number()])).optional(),
  tracks: z.array(z.strictObject({ joint: z.enum(JOINTS), keys: z.array(keyframeSchema).min(1) })),
});

const catalogFileSchema = z
  .object({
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
    clip: clipSchema.optional(),
  })
  .refine(({ defaultMode, defaultValue }) => isInRange(defaultValue, LIMITS[defaultMode]), {
    error: 'defaultValue is outside the limits of defaultMode',
  });

/** The content of `catalog/<slug>.json`. `traits.easier` and `traits.harder` hold slugs, nearest first. */
export type CatalogFile = z.infer<typeof catalogFileSchema>;

function readCatalogFile(filePath: string): CatalogFile {
  const result = catalogFileSchema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) throw new Error(`${filePath} is invalid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Returns the validated files of `directory` by slug, in file name order. */
export function readCatalogFiles(directory: string): Map<string, CatalogFile> {
  const fileNames = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .sort();
  return new Map(
    fileNames.map((fileName) => [path.parse(fileName).name, readCatalogFile(path.join(directory, fileName))]),
  );
}
