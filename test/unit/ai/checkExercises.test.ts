import { checkExercises } from '@/core/ai/checkExercises';
import { indexById } from '@/core/collections';
import { buildCircuit, buildItem } from '../../support/builders';
import { buildCatalogItem, buildChoices, exercisesById, getExerciseId, listExerciseNames } from './helpers';

function checkItems(items, target = {}, catalog = exercisesById) {
  const result = checkExercises([buildCircuit({ items, rounds: 3 })], buildChoices(target), catalog);
  return { ...result, items: result.circuits[0].items };
}

const noJumps = { level: 'advanced', restrictions: ['noJumps'] };

describe('the choice of a replacement', () => {
  it.each([
    ['noJumps', 'Jumping jack', 'Step jack'],
    ['easyOnWrists', 'High plank', 'Plank'],
    ['easyOnKnees', 'Squat', 'Glute bridge'],
    ['standingOnly', 'Crunch', 'Standing cross crunch'],
  ])('for %s swaps %s for %s', (reason, from, to) => {
    expect(checkItems([buildCatalogItem(from)], { restrictions: [reason] }).changes).toEqual([
      { kind: 'swap', fromId: getExerciseId(from), toId: getExerciseId(to), reason },
    ]);
  });

  it.each([
    ['beginner', 'Knee push-up'],
    ['intermediate', 'Push-up'],
    ['advanced', 'Diamond push-up'],
  ])('takes the nearest relative that suits the level %s', (level, expectedName) => {
    expect(listExerciseNames(checkItems([buildCatalogItem('Diamond push-up')], { level }))).toEqual([
      expectedName,
    ]);
  });

  it('skips a relative that the circuit already holds', () => {
    const result = checkItems([buildCatalogItem('Jumping jack'), buildCatalogItem('Step jack')], noJumps);
    expect(listExerciseNames(result)).toEqual(['March in place', 'Step jack']);
  });

  it('lists one change for a repeated exercise', () => {
    const { changes } = checkItems([buildCatalogItem('Burpee'), buildCatalogItem('Burpee')], noJumps);
    expect(changes).toHaveLength(1);
  });

  it('removes an item whose replacements are all in the circuit', () => {
    const items = [buildCatalogItem('Jumping jack'), buildCatalogItem('Step jack')];
    const catalog = indexById(items.map((item) => exercisesById.get(item.exerciseId)));
    expect(checkItems(items, noJumps, catalog)).toMatchObject({
      items: [{ exerciseId: items[1].exerciseId }],
      changes: [{ kind: 'removal', exerciseId: items[0].exerciseId, reason: 'noJumps' }],
    });
  });

  it('clears the rest of an item that a removal leaves alone in its circuit', () => {
    const items = [buildCatalogItem('Jumping jack'), buildCatalogItem('Step jack', { restAfterSec: 20 })];
    const catalog = indexById(items.map((item) => exercisesById.get(item.exerciseId)));
    expect(checkItems(items, noJumps, catalog).items).toEqual([{ ...items[1], restAfterSec: 0 }]);
  });

  it('keeps the only item of a program if nothing can replace it', () => {
    const item = buildCatalogItem('Burpee');
    const catalog = indexById([exercisesById.get(item.exerciseId)]);
    expect(checkItems([item], noJumps, catalog)).toMatchObject({ items: [item], changes: [] });
  });

  it('keeps an exercise that is not in the catalog', () => {
    const item = buildItem({ exerciseId: 'personal-1' });
    expect(checkItems([item], noJumps).items).toEqual([item]);
  });
});

describe('the work of a swapped item', () => {
  function swapOne(name, overrides, target) {
    return checkItems([buildCatalogItem(name, overrides)], target).items[0];
  }

  it('keeps a timed interval', () => {
    expect(swapOne('Jump squat', { value: 40, restAfterSec: 20 })).toMatchObject({
      mode: 'timed',
      value: 40,
      restAfterSec: 20,
    });
  });

  it('converts reps to an equal effort', () => {
    const item = swapOne('Pistol squat', { mode: 'reps', value: 4, eachSide: true });
    expect(item).toMatchObject({ exerciseId: getExerciseId('Squat'), value: 12, eachSide: false });
  });

  it('becomes timed if the replacement is not counted in reps', () => {
    const item = swapOne('Burpee', { mode: 'reps', value: 3, stepPerRound: -1 });
    expect(item).toMatchObject({ mode: 'timed', value: 30, stepPerRound: 0 });
  });

  it('splits the time between the sides of a one-sided replacement', () => {
    expect(swapOne('Seated shoulder stretch', { value: 40 })).toMatchObject({ value: 20, eachSide: true });
  });

  it('keeps the step of a ladder', () => {
    expect(swapOne('Pistol squat', { mode: 'reps', value: 4, stepPerRound: -1 })).toMatchObject({
      value: 12,
      stepPerRound: -1,
    });
  });

  it('keeps the start of a ladder that cannot end lower', () => {
    expect(swapOne('Push-up', { mode: 'reps', value: 11, stepPerRound: -5 }).value).toBe(11);
  });

  it('drops the note', () => {
    expect(swapOne('Jump squat', { note: 'Jump high' }).note).toBe('');
  });
});

describe('a one-sided exercise', () => {
  const item = buildCatalogItem('Leg swing');

  it('is set to play both sides', () => {
    expect(checkItems([item])).toMatchObject({
      items: [{ eachSide: true }],
      changes: [{ kind: 'eachSide', exerciseId: item.exerciseId }],
    });
  });

  it('is unchanged if each side has its own item', () => {
    expect(
      checkItems([
        { ...item, note: 'Left' },
        { ...item, note: 'Right' },
      ]).changes,
    ).toEqual([]);
  });
});
