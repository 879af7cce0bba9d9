import { LEVELS, MODES } from '../exercise/exercise';
import { PROGRAM_FORMAT } from '../transfer/readDocument';
import { RESTRICTIONS } from './generatorChoices';
import { describeArray, describeEnum, describeNullable, describeObject } from './jsonSchema';

const itemSchema = describeObject({
  exerciseName: { type: 'string' },
  mode: describeEnum(MODES),
  value: { type: 'integer' },
  restAfterSec: { type: 'integer' },
  eachSide: { type: 'boolean' },
  stepPerRound: { type: 'integer' },
  note: { type: 'string' },
});

const circuitSchema = describeObject({
  name: { type: 'string' },
  // A model writes fields in this order, so it knows the length of a round before it chooses `rounds`.
  items: describeArray(itemSchema),
  restBetweenRoundsSec: { type: 'integer' },
  rounds: { type: 'integer' },
  restAfterCircuitSec: describeNullable({ type: 'integer' }),
});

/** program-v1 without `exercises`. `detected` comes first so that it guides the choice of exercises. */
export const PROGRAM_REPLY_SCHEMA = describeObject({
  format: describeEnum([PROGRAM_FORMAT.name]),
  detected: describeObject({
    restrictions: describeArray(describeEnum(RESTRICTIONS)),
    minutes: describeNullable({ type: 'integer' }),
    level: describeNullable(describeEnum(LEVELS)),
  }),
  program: describeObject({ name: { type: 'string' }, notes: { type: 'string' } }),
  circuits: describeArray(circuitSchema),
});
