import fc from 'fast-check';
import { LIMITS } from '@/core/limits';
import { clearSingleItemRest } from '@/core/program/program';

const restArbitrary = fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 90 }), fc.integer(LIMITS.restSec));

function createTextArbitrary(maxLength) {
  return fc.string({ unit: 'grapheme-composite', maxLength }).map((text) => text.trim());
}

function createItemArbitrary(exerciseIds, rounds) {
  return fc.constantFrom('timed', 'reps').chain((mode) =>
    fc
      .record({
        exerciseId: fc.constantFrom(...exerciseIds),
        value: fc.integer(LIMITS[mode]),
        lastRoundValue: fc.option(fc.integer(LIMITS[mode]), { freq: 2 }),
        restAfterSec: restArbitrary,
        eachSide: fc.boolean(),
        note: createTextArbitrary(20),
      })
      .map(({ lastRoundValue, ...item }) => {
        const hasLadder = lastRoundValue !== null && rounds > 1;
        const stepPerRound = hasLadder ? Math.trunc((lastRoundValue - item.value) / (rounds - 1)) : 0;
        // `|| 0` converts -0 to 0.
        return { ...item, mode, stepPerRound: stepPerRound || 0 };
      }),
  );
}

function createCircuitArbitrary(exerciseIds) {
  return fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer(LIMITS.rounds)).chain((rounds) =>
    fc.record(
      {
        name: createTextArbitrary(20),
        rounds: fc.constant(rounds),
        restBetweenRoundsSec: restArbitrary,
        restAfterCircuitSec: fc.option(restArbitrary, { freq: 2 }),
        items: fc.array(createItemArbitrary(exerciseIds, rounds), { minLength: 1, maxLength: 5 }),
      },
      { noNullPrototype: true },
    ),
  );
}

/** Generates valid program content whose items refer to `exerciseIds`. */
export function createProgramArbitrary(exerciseIds = ['exercise-1', 'exercise-2']) {
  return fc.record(
    {
      name: createTextArbitrary(30).filter((name) => name !== ''),
      notes: createTextArbitrary(50),
      circuits: fc.array(createCircuitArbitrary(exerciseIds).map(clearSingleItemRest), {
        minLength: 1,
        maxLength: 4,
      }),
    },
    { noNullPrototype: true },
  );
}
