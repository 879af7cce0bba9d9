import fc from 'fast-check';
import { buildSteps } from '@/core/workout/steps';
import { createProgramArbitrary } from '../../support/arbitraries';
import { buildCircuit, buildItem, buildPlankAndPushUpCircuit } from '../../support/builders';

function describeStep(step) {
  if (step.kind === 'rest') return `${step.restKind} rest ${step.durationSec}`;
  return [step.item.exerciseId, step.value, step.side].filter(Boolean).join(' ');
}

const describeSteps = (...circuits) => buildSteps(circuits).map(describeStep);
const buildPlank = (fields = {}) => buildItem({ exerciseId: 'plank', ...fields });
const buildPlankCircuit = (fields = {}) => buildCircuit({ items: [buildPlank()], ...fields });

describe('order', () => {
  test("plays the items of each round in order, with the round rest in place of the last item's", () => {
    expect(describeSteps(buildPlankAndPushUpCircuit())).toEqual([
      'plank 20',
      'item rest 10',
      'push-up 10',
      'round rest 30',
      'plank 20',
      'item rest 10',
      'push-up 10',
    ]);
  });

  test('gives each work step its circuit index, round and item index', () => {
    const steps = buildSteps([buildPlankAndPushUpCircuit(), buildPlankCircuit()]);
    const workSteps = steps.filter((step) => step.kind === 'work');
    expect(workSteps.map((step) => [step.circuitIndex, step.round, step.itemIndex])).toEqual([
      [0, 1, 0],
      [0, 1, 1],
      [0, 2, 0],
      [0, 2, 1],
      [1, 1, 0],
    ]);
  });

  test('changes the value of a ladder each round', () => {
    const items = [buildPlank({ stepPerRound: 10 })];
    const circuit = buildCircuit({ rounds: 3, restBetweenRoundsSec: 0, items });
    expect(describeSteps(circuit)).toEqual(['plank 20', 'plank 30', 'plank 40']);
  });
});

describe('rests', () => {
  test('three rounds have two round rests', () => {
    expect(describeSteps(buildPlankCircuit({ rounds: 3 }))).toEqual([
      'plank 20',
      'round rest 30',
      'plank 20',
      'round rest 30',
      'plank 20',
    ]);
  });

  test('the round rest of the finishing circuit plays between two circuits', () => {
    const circuits = [buildPlankCircuit({ restBetweenRoundsSec: 45 }), buildPlankCircuit()];
    expect(describeSteps(...circuits)).toEqual(['plank 20', 'circuit rest 45', 'plank 20']);
  });

  test('restAfterCircuitSec overrides the round rest between two circuits', () => {
    const circuits = [buildPlankCircuit({ restAfterCircuitSec: 90 }), buildPlankCircuit()];
    expect(describeSteps(...circuits)).toEqual(['plank 20', 'circuit rest 90', 'plank 20']);
  });

  test.each([
    ['item', [buildCircuit({ items: [buildPlank({ restAfterSec: 0 }), buildPlank()] })]],
    ['round', [buildPlankCircuit({ rounds: 2, restBetweenRoundsSec: 0 })]],
    ['circuit', [buildPlankCircuit({ restAfterCircuitSec: 0 }), buildPlankCircuit()]],
  ])('a zero %s rest makes no step', (_, circuits) => {
    expect(describeSteps(...circuits)).toEqual(['plank 20', 'plank 20']);
  });

  test('no rest follows the last circuit', () => {
    expect(describeSteps(buildPlankCircuit({ restAfterCircuitSec: 90 }))).toEqual(['plank 20']);
  });

  test('in any program, every rest is longer than zero and lies between two work steps', () => {
    fc.assert(
      fc.property(createProgramArbitrary(), ({ circuits }) => {
        const steps = buildSteps(circuits);
        expect(steps.map((step) => step.kind).join(' ')).toMatch(/^work(( rest)? work)*$/);
        expect(steps.filter((step) => step.durationSec <= 0)).toEqual([]);
      }),
    );
  });
});

describe('each side', () => {
  test('a timed item plays left, a 5 s switch, then the full time right', () => {
    expect(describeSteps(buildCircuit({ items: [buildPlank({ value: 30, eachSide: true })] }))).toEqual([
      'plank 30 left',
      'switchSides rest 5',
      'plank 30 right',
    ]);
  });

  test('a reps item plays left, then right, with no switch step', () => {
    const items = [buildItem({ exerciseId: 'lunge', mode: 'reps', value: 8, eachSide: true })];
    expect(describeSteps(buildCircuit({ items }))).toEqual(['lunge 8 left', 'lunge 8 right']);
  });
});
