import { z } from 'zod';
import { MODES } from '../exercise/exercise';
import { clampToRange, LIMITS } from '../limits';
import { collectIssues, type ValidationIssue } from '../validation/issue';
import {
  createIntegerSchema,
  createNameSchema,
  createTextSchema,
  isIntegerInRange,
  reportViolation,
} from '../validation/rules';
import { listRoundValues } from './duration';
import { listItems, type Circuit, type ProgramContent } from './program';

/** Reports, for each item, the first round whose value is outside the limits of its mode. */
function checkItemValues({ items, rounds }: Circuit, context: z.RefinementCtx) {
  items.forEach((item, itemIndex) => {
    const range = LIMITS[item.mode];
    const values = listRoundValues(item, clampToRange(rounds, LIMITS.rounds));
    const invalidIndex = values.findIndex((value) => !isIntegerInRange(value, range));
    if (invalidIndex === 0) {
      reportViolation(context, { rule: item.mode, ...range }, ['items', itemIndex, 'value']);
    } else if (invalidIndex > 0) {
      reportViolation(
        context,
        { rule: `${item.mode}Ladder`, ...range, round: invalidIndex + 1, value: values[invalidIndex] },
        ['items', itemIndex, 'stepPerRound'],
      );
    }
  });
}

function checkCounts(circuits: Circuit[], context: z.RefinementCtx) {
  if (circuits.length === 0) reportViolation(context, { rule: 'circuitRequired' });
  if (circuits.length > LIMITS.circuitCount.max) {
    reportViolation(context, { rule: 'circuitCount', ...LIMITS.circuitCount });
  }
  if (listItems(circuits).length > LIMITS.itemCount.max) {
    reportViolation(context, { rule: 'itemCount', ...LIMITS.itemCount });
  }
}

const restSchema = createIntegerSchema('rest', LIMITS.restSec);

const itemSchema = z.object({
  exerciseId: z.string(),
  mode: z.enum(MODES),
  value: z.number(),
  restAfterSec: restSchema,
  eachSide: z.boolean(),
  stepPerRound: z.number(),
  note: createTextSchema('noteLength', LIMITS.itemNoteLength),
});

const circuitSchema = z
  .object({
    name: createTextSchema('nameLength', LIMITS.circuitNameLength),
    items: z.array(itemSchema).superRefine((items, context) => {
      if (items.length === 0) reportViolation(context, { rule: 'itemRequired' });
    }),
    rounds: createIntegerSchema('rounds', LIMITS.rounds),
    restBetweenRoundsSec: restSchema,
    restAfterCircuitSec: restSchema.nullable(),
  })
  .superRefine(checkItemValues);

const nameSchema = createNameSchema(LIMITS.programNameLength);

const programSchema = z.object({
  name: nameSchema,
  notes: createTextSchema('notesLength', LIMITS.programNotesLength),
  circuits: z.array(circuitSchema).superRefine(checkCounts),
});

/** The one program validator, shared by the editor, import and AI replies. Empty means valid. */
export function validateProgram(content: ProgramContent): ValidationIssue[] {
  return collectIssues(programSchema, content);
}

export function validateProgramName(name: string): ValidationIssue[] {
  return collectIssues(nameSchema, name);
}

export function validateRest(restSec: number): ValidationIssue[] {
  return collectIssues(restSchema, restSec);
}
