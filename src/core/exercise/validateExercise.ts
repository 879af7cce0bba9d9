import { z } from 'zod';
import { LIMITS } from '../limits';
import { collectIssues, type ValidationIssue } from '../validation/issue';
import { createTextSchema, isIntegerInRange, reportViolation } from '../validation/rules';
import { MODES, MUSCLE_GROUPS, type ExerciseFields } from './exercise';

const nameSchema = createTextSchema('nameLength', LIMITS.exerciseNameLength);
const descriptionSchema = createTextSchema('descriptionLength', LIMITS.descriptionLength);

const exerciseSchema = z
  .object({
    name: z.object({ en: nameSchema, es: nameSchema }).superRefine(({ en, es }, context) => {
      if (en.trim() === '' && es.trim() === '') reportViolation(context, { rule: 'nameRequired' });
    }),
    muscleGroup: z.enum(MUSCLE_GROUPS),
    defaultMode: z.enum(MODES),
    defaultValue: z.number(),
    description: z.object({ en: descriptionSchema, es: descriptionSchema }),
    cues: z.array(createTextSchema('cueLength', LIMITS.cueLength)).superRefine((cues, context) => {
      if (cues.length > LIMITS.cueCount.max)
        reportViolation(context, { rule: 'cueCount', ...LIMITS.cueCount });
    }),
  })
  .superRefine(({ defaultMode, defaultValue }, context) => {
    if (!isIntegerInRange(defaultValue, LIMITS[defaultMode])) {
      reportViolation(context, { rule: defaultMode, ...LIMITS[defaultMode] }, ['defaultValue']);
    }
  });

/** The one personal-exercise validator, shared by the exercise editor and import. Empty means valid. */
export function validateExercise(fields: ExerciseFields): ValidationIssue[] {
  return collectIssues(exerciseSchema, fields);
}
