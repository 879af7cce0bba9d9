import fc from 'fast-check';
import { createDraft } from '@/core/draft/draft';
import { createHistory, reduceHistory } from '@/core/draft/history';
import { PRESET_IDS } from '@/core/draft/timingPresets';
import { MODES } from '@/core/exercise/exercise';
import { createProgramArbitrary } from '../../support/arbitraries';
import { buildProgram } from '../../support/builders';
import { getBuiltIn } from '../../support/catalog';

// A number field accepts four digits, so many of these values are invalid.
const numberArbitrary = fc.oneof(fc.nat(20), fc.nat(9999));
const exerciseArbitrary = fc.constantFrom('Plank', 'Side plank', 'Squat').map(getBuiltIn);
const createChangesArbitrary = (fields) => fc.record(fields, { requiredKeys: [] });

const itemChangesArbitrary = createChangesArbitrary({
  mode: fc.constantFrom(...MODES),
  value: numberArbitrary,
  restAfterSec: numberArbitrary,
  eachSide: fc.boolean(),
  stepPerRound: fc.integer({ min: -10, max: 10 }),
  note: fc.string(),
});

const circuitChangesArbitrary = createChangesArbitrary({
  name: fc.string(),
  rounds: numberArbitrary,
  restBetweenRoundsSec: numberArbitrary,
  restAfterCircuitSec: fc.option(numberArbitrary),
});

const ARGUMENTS_BY_EDIT_TYPE = {
  updateProgram: { changes: createChangesArbitrary({ name: fc.string(), notes: fc.string() }) },
  applyTemplate: { template: fc.constant(buildProgram()) },
  addCircuit: { defaultRestSec: fc.nat(600) },
  updateCircuit: { changes: circuitChangesArbitrary },
  applyPreset: { presetId: fc.constantFrom(...PRESET_IDS) },
  moveCircuit: {},
  duplicateCircuit: {},
  deleteCircuit: {},
  addItems: { exercises: fc.array(exerciseArbitrary, { maxLength: 3 }), defaultRestSec: fc.nat(600) },
  updateItem: { changes: itemChangesArbitrary },
  updateAllItems: { changes: itemChangesArbitrary },
  swapExercise: { from: exerciseArbitrary, to: exerciseArbitrary },
  moveItem: {},
  duplicateItem: {},
  deleteItem: {},
};

const editArbitrary = fc.oneof(
  ...Object.entries(ARGUMENTS_BY_EDIT_TYPE).map(([type, fields]) =>
    fc.record({ type: fc.constant(type), ...fields }),
  ),
);

/** Maps two seeds to an item and a destination that exist in `draft`. Returns null if it has no items. */
function selectTargets({ circuits }, sourceSeed, destinationSeed) {
  const locations = circuits.flatMap(({ key, items }) =>
    items.map((_, itemIndex) => ({ circuitKey: key, itemIndex })),
  );
  if (locations.length === 0) return null;
  const location = locations[sourceSeed % locations.length];
  return {
    location,
    circuitKey: location.circuitKey,
    destination: locations[destinationSeed % locations.length],
    toIndex: destinationSeed % circuits.length,
  };
}

function applyAction(history, { edit, isTyping, sourceSeed, destinationSeed }) {
  const targets = selectTargets(history.present, sourceSeed, destinationSeed);
  return targets
    ? reduceHistory(history, { type: 'edit', edit: { ...edit, ...targets }, isTyping })
    : history;
}

const actionArbitrary = fc.record({
  edit: editArbitrary,
  isTyping: fc.boolean(),
  sourceSeed: fc.nat(),
  destinationSeed: fc.nat(),
});

/** Generates a valid program and the history that results from any run of edits to it. */
export const editedProgramArbitrary = fc
  .tuple(createProgramArbitrary(), fc.array(actionArbitrary, { maxLength: 30, size: 'max' }))
  .map(([program, actions]) => ({
    program,
    history: actions.reduce(applyAction, createHistory(createDraft(program))),
  }));
