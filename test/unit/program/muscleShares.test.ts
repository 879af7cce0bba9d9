import fc from 'fast-check';
import { sumBy } from '@/core/collections';
import { MUSCLE_GROUPS } from '@/core/exercise/exercise';
import { listMuscleShares } from '@/core/program/muscleShares';
import { createProgramArbitrary } from '../../support/arbitraries';
import { buildCircuit, buildItem } from '../../support/builders';

const exercisesById = new Map(MUSCLE_GROUPS.map((muscleGroup) => [muscleGroup, { muscleGroup }]));

test('weighs each group by its working time over all rounds and sides, largest first', () => {
  const circuits = [
    buildCircuit({ items: [buildItem({ exerciseId: 'core', value: 10, restAfterSec: 600 })] }),
    buildCircuit({ items: [buildItem({ exerciseId: 'legs', value: 15, eachSide: true })] }),
    buildCircuit({ rounds: 2, items: [buildItem({ exerciseId: 'push', mode: 'reps', value: 10 })] }),
  ];
  expect(listMuscleShares(circuits, exercisesById)).toEqual([
    { muscleGroup: 'push', percent: 60 },
    { muscleGroup: 'legs', percent: 30 },
    { muscleGroup: 'core', percent: 10 },
  ]);
});

test('the percentages of any program total 100', () => {
  fc.assert(
    fc.property(createProgramArbitrary(MUSCLE_GROUPS), ({ circuits }) => {
      expect(sumBy(listMuscleShares(circuits, exercisesById), (share) => share.percent)).toBe(100);
    }),
  );
});
