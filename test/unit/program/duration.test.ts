import { estimateDurationSec, listRoundValues } from '@/core/program/duration';
import { buildSteps, getPlayTimeSec } from '@/core/workout/steps';
import { buildCircuit, buildItem, buildPlankAndPushUpCircuit } from '../../support/builders';

function measureCircuits(...circuits) {
  return { estimatedSec: estimateDurationSec(circuits), playTimeSec: getPlayTimeSec(buildSteps(circuits)) };
}

function buildSingleItemCircuit(itemFields, rounds = 1) {
  return buildCircuit({ rounds, items: [buildItem({ restAfterSec: 0, ...itemFields })] });
}

test("only the estimate counts the rest of a round's last item", () => {
  expect(measureCircuits(buildPlankAndPushUpCircuit())).toEqual({ estimatedSec: 170, playTimeSec: 150 });
});

test('only the play time counts the rest between circuits', () => {
  const circuit = buildSingleItemCircuit({ value: 20 });
  expect(measureCircuits(circuit, circuit)).toEqual({ estimatedSec: 40, playTimeSec: 70 });
});

test('both count two sides, and only the play time counts the switch', () => {
  const circuit = buildSingleItemCircuit({ value: 30, eachSide: true });
  expect(measureCircuits(circuit)).toEqual({ estimatedSec: 60, playTimeSec: 65 });
});

test("both count each round's own reps at 3 s a rep", () => {
  const circuit = buildSingleItemCircuit({ mode: 'reps', value: 10, stepPerRound: -2 }, 3);
  const expectedSec = (10 + 8 + 6) * 3 + 2 * 30;
  expect(measureCircuits(circuit)).toEqual({ estimatedSec: expectedSec, playTimeSec: expectedSec });
});

test('a ladder starts at its value and changes once a round', () => {
  expect(listRoundValues({ value: 20, stepPerRound: 5 }, 4)).toEqual([20, 25, 30, 35]);
});
