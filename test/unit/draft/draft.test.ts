import fc from 'fast-check';
import { applyEdit } from '@/core/draft/applyEdit';
import { createDraft, createEmptyProgram, toProgramContent } from '@/core/draft/draft';
import { buildTimeline } from '@/core/workout/timeline';
import { createProgramArbitrary } from '../../support/arbitraries';
import { buildCircuit, buildItem, buildPlankAndPushUpCircuit, buildProgram } from '../../support/builders';
import { buildDraft, editItem, parseOutline } from './support';

test('a new program has one empty circuit with the default rest', () => {
  expect(createEmptyProgram(45).circuits).toEqual([
    buildCircuit({ rounds: 3, restBetweenRoundsSec: 45, items: [] }),
  ]);
});

describe('saved content', () => {
  test("equals the opened program, including the rest of a round's last item", () => {
    const circuits = [buildPlankAndPushUpCircuit({ restAfterCircuitSec: 90 }), buildPlankAndPushUpCircuit()];
    expect(toProgramContent(buildDraft(...circuits))).toStrictEqual(buildProgram({ circuits }));
  });

  test('has trimmed texts', () => {
    const circuits = [buildCircuit({ name: ' Main ', items: [buildItem({ note: ' Slowly\n' })] })];
    expect(toProgramContent(createDraft({ name: ' Core ', notes: ' Daily ', circuits }))).toMatchObject({
      name: 'Core',
      notes: 'Daily',
      circuits: [{ name: 'Main', items: [{ note: 'Slowly' }] }],
    });
  });

  test('has an item rest of 0 in a circuit of one item', () => {
    expect(toProgramContent(parseOutline('a')).circuits[0].items[0].restAfterSec).toBe(0);
  });

  test('of any unedited program has the same timeline', () => {
    fc.assert(
      fc.property(createProgramArbitrary(), (program) => {
        const { circuits } = toProgramContent(createDraft(program));
        expect(buildTimeline(circuits)).toEqual(buildTimeline(program.circuits));
      }),
    );
  });
});

describe('a template', () => {
  const template = buildProgram({ name: 'Starter', notes: 'Easy', circuits: [buildPlankAndPushUpCircuit()] });
  const emptyDraft = createDraft(createEmptyProgram(30));

  test('fills an empty draft', () => {
    expect(toProgramContent(applyEdit(emptyDraft, { type: 'applyTemplate', template }))).toEqual(template);
  });

  test('keeps the name and notes that the user typed', () => {
    const changes = { name: 'Monday', notes: 'Before work' };
    const draft = applyEdit(emptyDraft, { type: 'updateProgram', changes });
    expect(applyEdit(draft, { type: 'applyTemplate', template })).toMatchObject({ ...template, ...changes });
  });
});

test('an edit keeps the identity of the items and circuits that it does not change', () => {
  const draft = parseOutline('ab|c');
  const edited = editItem(draft, [0, 0], { type: 'updateItem', changes: { value: 45 } });
  expect(edited.circuits[0].items[1]).toBe(draft.circuits[0].items[1]);
  expect(edited.circuits[1]).toBe(draft.circuits[1]);
});
