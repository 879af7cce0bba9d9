import * as fc from 'fast-check';
import { checkProgram } from '@/core/ai/checkProgram';
import { MINUTES_RANGE, RESTRICTIONS } from '@/core/ai/generatorChoices';
import { measurePlayTimeSec } from '@/core/ai/programTarget';
import { listWarnings } from '@/core/ai/programWarnings';
import { LEVELS } from '@/core/exercise/exercise';
import { validateProgram } from '@/core/program/validateProgram';
import { createProgramArbitrary } from '../../support/arbitraries';
import { buildCircuit, buildProgram } from '../../support/builders';
import { buildCatalogItem, buildChoices, exercises, exercisesById } from './helpers';

/** By default a round takes 165 s, and 225 s with its rest. */
function buildMainCircuit(overrides = {}, itemOverrides = {}) {
  const items = ['Squat', 'Knee push-up', 'Superman', 'Crunch'].map((name) =>
    buildCatalogItem(name, itemOverrides),
  );
  return buildCircuit({ items, restBetweenRoundsSec: 60, ...overrides });
}

function checkCircuits(circuits, target) {
  const { checked, changes } = checkProgram(buildProgram({ circuits }), buildChoices(target), exercises);
  return { circuits: checked.circuits, rounds: checked.circuits.map((circuit) => circuit.rounds), changes };
}

describe('the time fit', () => {
  it('changes nothing within 10% of the target', () => {
    expect(checkCircuits([buildMainCircuit({ rounds: 4 })], { minutes: 15 }).changes).toEqual([]);
  });

  it.each([2, 7])('changes only the rounds, from %d, if that suffices', (rounds) => {
    expect(checkCircuits([buildMainCircuit({ rounds })], { minutes: 15 }).changes).toEqual([
      { kind: 'rounds', circuitIndex: 0, from: rounds, to: 4 },
    ]);
  });

  it('changes amounts if no round count fits', () => {
    expect(checkCircuits([buildMainCircuit({ rounds: 2 })], { minutes: 8 }).changes).toEqual([
      {
        kind: 'amounts',
        circuitIndex: 0,
        mode: 'timed',
        from: { min: 30, max: 30 },
        to: { min: 40, max: 40 },
      },
    ]);
  });

  it('changes rests after rounds and amounts reach their bounds', () => {
    const { changes } = checkCircuits([buildMainCircuit({ rounds: 3 })], { minutes: 20 });
    expect(changes.map((change) => change.kind)).toEqual(['rounds', 'amounts', 'rests', 'rests']);
  });

  it.each([
    ['beginner', 4, 40],
    ['intermediate', 5, 50],
    ['advanced', 6, 60],
  ])('stops at the bounds of the level %s', (level, rounds, value) => {
    const { circuits } = checkCircuits([buildMainCircuit({}, { value: 40, restAfterSec: 30 })], {
      minutes: 41,
      level,
    });
    expect([circuits[0].rounds, circuits[0].items[0].value]).toEqual([rounds, value]);
  });

  it('rounds reps to an even number', () => {
    const { circuits } = checkCircuits([buildMainCircuit({ rounds: 2 }, { mode: 'reps', value: 10 })], {
      minutes: 8,
    });
    expect(circuits[0].items[0].value).toBe(14);
  });

  it('removes rounds evenly, starting with the last circuit', () => {
    const circuits = [buildMainCircuit({ rounds: 4 }), buildMainCircuit({ rounds: 4 })];
    expect(checkCircuits(circuits, { minutes: 18 }).rounds).toEqual([3, 2]);
  });

  it.each([
    ['an English name', buildCircuit({ name: 'Warm up', items: [buildCatalogItem('Step jack')] })],
    ['a Spanish name', buildCircuit({ name: 'Calentamiento', items: [buildCatalogItem('Step jack')] })],
    ['its exercises', buildCircuit({ items: [buildCatalogItem('Arm circle')] })],
  ])('does not extend a warm-up identified by %s', (_, warmUp) => {
    expect(checkCircuits([warmUp, buildMainCircuit()], { minutes: 30 }).circuits[0]).toEqual(warmUp);
  });

  it('extends the stretches of a mobility session', () => {
    const items = ['Forward fold', 'Cobra stretch', 'Downward dog'].map((name) => buildCatalogItem(name));
    expect(checkCircuits([buildCircuit({ items })], { minutes: 7 }).rounds).toEqual([3]);
  });

  it('adds a round rest when it repeats a single round that had none', () => {
    const { circuits } = checkCircuits([buildMainCircuit({ restBetweenRoundsSec: 0 })], { minutes: 6 });
    expect(circuits[0]).toMatchObject({ rounds: 2, restBetweenRoundsSec: 30 });
  });

  it('adds no round below the end of a ladder', () => {
    const ladder = buildMainCircuit({ rounds: 3 }, { mode: 'reps', value: 6, stepPerRound: -2 });
    expect(checkCircuits([ladder], { minutes: 10 }).rounds).toEqual([3]);
  });

  it('summarizes the changes to 1,000 items by circuit', () => {
    const items = Array.from({ length: 1000 }, () => buildCatalogItem('Squat'));
    const { changes } = checkCircuits([buildCircuit({ items, rounds: 20 })], { minutes: 90 });
    expect(changes.map((change) => change.kind)).toEqual(['rounds', 'amounts']);
  });
});

describe('after the checks, any valid program', () => {
  const programArbitrary = createProgramArbitrary([...exercisesById.keys(), 'personal-1']);
  const targetArbitrary = fc.record({
    minutes: fc.integer(MINUTES_RANGE),
    level: fc.constantFrom(...LEVELS),
    restrictions: fc.subarray([...RESTRICTIONS]),
  });

  function assertForAll(assertResult) {
    const property = fc.property(programArbitrary, targetArbitrary, (original, target) => {
      assertResult({ original, target, ...checkProgram(original, target, exercises) });
    });
    fc.assert(property, { numRuns: 300 });
  }

  it('is still valid', () => {
    assertForAll(({ checked }) => expect(validateProgram(checked)).toEqual([]));
  });

  it('holds no catalog exercise that breaks a restriction or exceeds the level', () => {
    assertForAll(({ checked, target: { restrictions, level } }) => {
      const items = checked.circuits.flatMap((circuit) => circuit.items);
      for (const traits of items.flatMap((item) => exercisesById.get(item.exerciseId)?.traits ?? [])) {
        if (traits.jumps) expect(restrictions).not.toContain('noJumps');
        if (traits.loadsWrists) expect(restrictions).not.toContain('easyOnWrists');
        if (traits.loadsKnees) expect(restrictions).not.toContain('easyOnKnees');
        if (!traits.standing) expect(restrictions).not.toContain('standingOnly');
        expect(LEVELS.indexOf(traits.level)).toBeLessThanOrEqual(LEVELS.indexOf(level));
      }
    });
  });

  it('is within 10% of the time or has a warning that it is not', () => {
    assertForAll(({ checked, target }) => {
      const isOffTarget =
        Math.abs(measurePlayTimeSec(checked.circuits) - target.minutes * 60) > target.minutes * 6;
      const warnings = listWarnings(checked, target, exercisesById);
      expect(warnings.some((warning) => warning.kind === 'playTime')).toBe(isOffTarget);
    });
  });

  it('differs from the original exactly if changes are listed', () => {
    assertForAll(({ original, checked, changes }) => {
      expect(JSON.stringify(checked) !== JSON.stringify(original)).toBe(changes.length > 0);
    });
  });
});
