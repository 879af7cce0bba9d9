import { buildCircuit, buildItem } from '../../support/builders';
import { getBuiltIn } from '../../support/catalog';
import { buildDraft, editCircuit, editItem, formatOutline, getLocation, parseOutline } from './support';

const [PLANK, SIDE_PLANK, SQUAT] = ['Plank', 'Side plank', 'Squat'].map(getBuiltIn);

const buildDraftOfItems = (...items) => buildDraft(buildCircuit({ items }));
const getLastItem = (draft) => draft.circuits.at(-1).items.at(-1);
const updateFirstItem = (draft, changes) => editItem(draft, [0, 0], { type: 'updateItem', changes });

function addExercises(draft, ...exercises) {
  return editCircuit(draft, draft.circuits.length - 1, { type: 'addItems', exercises, defaultRestSec: 25 });
}

describe('adding', () => {
  test("keeps the order of choosing, with each exercise's defaults and the default rest", () => {
    const exercises = [SQUAT, SIDE_PLANK, PLANK];
    expect(addExercises(buildDraftOfItems(), ...exercises).circuits[0].items).toMatchObject(
      exercises.map(({ id, defaultMode, defaultValue }) => ({
        exerciseId: id,
        mode: defaultMode,
        value: defaultValue,
        restAfterSec: 25,
      })),
    );
  });

  test('takes the timing of the last item of the same mode', () => {
    const draft = buildDraftOfItems(
      buildItem({ value: 60, restAfterSec: 5 }),
      buildItem({ value: 40, restAfterSec: 20 }),
      buildItem({ mode: 'reps', value: 7, restAfterSec: 90 }),
    );
    expect(getLastItem(addExercises(draft, PLANK))).toMatchObject({ value: 40, restAfterSec: 20 });
  });

  test('takes the timing from an earlier circuit if its own has none', () => {
    const items = [buildItem(), buildItem({ value: 40, restAfterSec: 20 })];
    const draft = buildDraft(buildCircuit({ items }), buildCircuit({ items: [] }));
    expect(getLastItem(addExercises(draft, PLANK))).toMatchObject({ value: 40, restAfterSec: 20 });
  });

  test('turns on each side only for a one-sided exercise', () => {
    const { items } = addExercises(buildDraftOfItems(), SIDE_PLANK, PLANK).circuits[0];
    expect(items.map((item) => item.eachSide)).toEqual([true, false]);
  });

  test('a second item inherits the one rest that a single-item circuit showed', () => {
    const changes = { restBetweenRoundsSec: 15 };
    const draft = editCircuit(parseOutline('a'), 0, { type: 'updateCircuit', changes });
    expect(addExercises(draft, PLANK).circuits[0].items.map((item) => item.restAfterSec)).toEqual([15, 15]);
  });

  test('the same exercise twice makes independent items', () => {
    const draft = updateFirstItem(addExercises(buildDraftOfItems(), SQUAT, SQUAT), { value: 99 });
    expect(draft.circuits[0].items.map((item) => item.value)).toEqual([99, SQUAT.defaultValue]);
  });
});

describe('switching the mode', () => {
  const timedDraft = buildDraftOfItems(buildItem({ value: 300, stepPerRound: 30 }));
  const repsDraft = updateFirstItem(timedDraft, { mode: 'reps' });

  test('does not turn 300 s into 300 reps', () => {
    expect(getLastItem(repsDraft)).toMatchObject({ mode: 'reps', value: 10 });
  });

  test('does not turn 30 s more each round into 30 reps more', () => {
    expect(getLastItem(repsDraft).stepPerRound).toBe(0);
  });

  test('back restores the value and the ladder', () => {
    const draft = updateFirstItem(repsDraft, { mode: 'timed' });
    expect(getLastItem(draft)).toMatchObject({ mode: 'timed', value: 300, stepPerRound: 30 });
  });

  test('to the current mode changes nothing', () => {
    expect(updateFirstItem(timedDraft, { mode: 'timed' })).toBe(timedDraft);
  });
});

test('timing for a whole circuit changes all its items and no other circuit', () => {
  const draft = parseOutline('ab|cd');
  const changes = { mode: 'reps', value: 20, restAfterSec: 3, stepPerRound: -2 };
  const { circuits } = editCircuit(draft, 0, { type: 'updateAllItems', changes });
  expect(circuits).toMatchObject([{ items: [changes, changes] }, draft.circuits[1]]);
});

test('swapping changes only the exercise', () => {
  const draft = buildDraftOfItems(buildItem({ exerciseId: PLANK.id, value: 45 }));
  const swapped = editItem(draft, [0, 0], { type: 'swapExercise', from: PLANK, to: SQUAT });
  expect(getLastItem(swapped)).toEqual({ ...getLastItem(draft), exerciseId: SQUAT.id });
});

test.each([
  ['down', [0, 0], [0, 2], 'bca|d'],
  ['up', [0, 2], [0, 0], 'cab|d'],
  ['to another circuit', [0, 1], [1, 1], 'ac|db'],
  ['out of a single-item circuit', [1, 0], [0, 0], 'dabc|'],
])('moves an item %s', (_, from, to, expected) => {
  const draft = parseOutline('abc|d');
  const edit = { type: 'moveItem', destination: getLocation(draft, ...to) };
  expect(formatOutline(editItem(draft, from, edit))).toBe(expected);
});

test('inserts a duplicate directly after its original', () => {
  expect(formatOutline(editItem(parseOutline('abc'), [0, 1], { type: 'duplicateItem' }))).toBe('abbc');
});

test('deletes one of two items of the same exercise', () => {
  expect(formatOutline(editItem(parseOutline('aba'), [0, 2], { type: 'deleteItem' }))).toBe('ab');
});
