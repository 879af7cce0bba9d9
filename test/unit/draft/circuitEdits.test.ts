import { applyEdit } from '@/core/draft/applyEdit';
import { createDraft, toProgramContent } from '@/core/draft/draft';
import { findMatchingPresetId, PRESET_IDS } from '@/core/draft/timingPresets';
import { buildSteps, getPlayTimeSec, getRestAfterCircuitSec } from '@/core/workout/steps';
import { buildCircuit, buildItem, buildPlankAndPushUpCircuit } from '../../support/builders';
import { buildDraft, editCircuit, editItem, formatOutline, parseOutline } from './support';

test('adds an empty circuit with the default rest at the end', () => {
  const draft = applyEdit(parseOutline('a'), { type: 'addCircuit', defaultRestSec: 45 });
  expect(draft.circuits[1]).toMatchObject({ restBetweenRoundsSec: 45, items: [] });
});

test('updates the fields of a circuit and leaves its items', () => {
  const draft = parseOutline('ab');
  const changes = { name: 'Main', rounds: 4, restBetweenRoundsSec: 60, restAfterCircuitSec: 90 };
  const { circuits } = editCircuit(draft, 0, { type: 'updateCircuit', changes });
  expect(circuits).toEqual([{ ...draft.circuits[0], ...changes }]);
});

test.each([
  [0, 2, 'b|c|a'],
  [2, 0, 'c|a|b'],
])('moves a circuit from index %d to %d', (fromIndex, toIndex, expected) => {
  const draft = editCircuit(parseOutline('a|b|c'), fromIndex, { type: 'moveCircuit', toIndex });
  expect(formatOutline(draft)).toBe(expected);
});

test('deletes a circuit with its items', () => {
  expect(formatOutline(editCircuit(parseOutline('a|bc|d'), 1, { type: 'deleteCircuit' }))).toBe('a|d');
});

describe('a duplicate', () => {
  const draft = editCircuit(parseOutline('ab|c'), 0, { type: 'duplicateCircuit' });

  test('directly follows its original', () => {
    expect(formatOutline(draft)).toBe('ab|ab|c');
  });

  test('is edited without changing its original', () => {
    const { circuits } = editItem(draft, [1, 0], { type: 'updateItem', changes: { value: 99 } });
    expect(circuits.map(({ items }) => items[0].value)).toEqual([20, 99, 20]);
  });
});

describe('presets', () => {
  const applyPreset = (draft, presetId) => editCircuit(draft, 0, { type: 'applyPreset', presetId });

  test.each([
    ['tabata', 20, 10, 8, 10],
    ['interval40', 40, 20, 3, 60],
    ['interval30', 30, 30, 3, 60],
    ['interval45', 45, 15, 3, 60],
  ])(
    '%s sets %d/%d for %d rounds, %d s apart',
    (presetId, value, restAfterSec, rounds, restBetweenRoundsSec) => {
      const item = { mode: 'timed', value, restAfterSec };
      const { circuits } = applyPreset(buildDraft(buildPlankAndPushUpCircuit()), presetId);
      expect(circuits).toMatchObject([{ rounds, restBetweenRoundsSec, items: [item, item] }]);
    },
  );

  test('Tabata with one item plays for 3:50', () => {
    const { circuits } = toProgramContent(applyPreset(parseOutline('a'), 'tabata'));
    expect(getPlayTimeSec(buildSteps(circuits))).toBe(230);
  });

  test('a preset removes a ladder', () => {
    const draft = buildDraft(buildCircuit({ items: [buildItem({ stepPerRound: -5 })] }));
    expect(applyPreset(draft, 'tabata').circuits[0].items[0].stepPerRound).toBe(0);
  });

  test('straight sets give each exercise its own circuit', () => {
    expect(formatOutline(applyPreset(parseOutline('abc|de'), 'straightSets'))).toBe('a|b|c|de');
  });

  test('straight sets play the rest before the next circuit only after their last exercise', () => {
    const draft = buildDraft(buildPlankAndPushUpCircuit({ restAfterCircuitSec: 300 }));
    expect(applyPreset(draft, 'straightSets').circuits.map(getRestAfterCircuitSec)).toEqual([60, 300]);
  });

  describe.each(['a', 'ab'])('on the circuit %j', (outline) => {
    test.each(PRESET_IDS)('%s is recognized after saving and reopening', (presetId) => {
      const reopened = createDraft(toProgramContent(applyPreset(parseOutline(outline), presetId)));
      expect(findMatchingPresetId(reopened.circuits[0])).toBe(presetId);
    });
  });

  test('no preset is recognized once an item differs', () => {
    const draft = applyPreset(parseOutline('ab'), 'tabata');
    const { circuits } = editItem(draft, [0, 0], { type: 'updateItem', changes: { restAfterSec: 11 } });
    expect(findMatchingPresetId(circuits[0])).toBeNull();
  });
});
