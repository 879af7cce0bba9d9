import { toProgramContent } from '@/core/draft/draft';
import { buildEditorRows, findFirstIssue } from '@/core/draft/editorRows';
import { validateProgram } from '@/core/program/validateProgram';
import { buildCircuit, buildItem } from '../../support/builders';
import { buildDraft, editCircuit, parseOutline } from './support';

const validateDraft = (draft) => validateProgram(toProgramContent(draft));

describe('rows', () => {
  const draft = parseOutline('ab|c');
  const listRowTypes = (collapsedKeys) => buildEditorRows(draft, [], collapsedKeys).map((row) => row.type);

  test('a gap lies only between two circuits', () => {
    expect(listRowTypes([])).toEqual(['header', 'item', 'item', 'footer', 'gap', 'header', 'item', 'footer']);
  });

  test('a collapsed circuit keeps its header and gap', () => {
    expect(listRowTypes([draft.circuits[0].key])).toEqual(['header', 'gap', 'header', 'item', 'footer']);
  });
});

describe('issues', () => {
  const draft = buildDraft(
    buildCircuit({ rounds: 0, restAfterCircuitSec: 601, items: [buildItem(), buildItem({ value: 4 })] }),
    buildCircuit({ items: [] }),
  );

  test('each is on the row of its field', () => {
    const rows = buildEditorRows(draft, validateDraft(draft), []);
    expect(rows.map(({ type, issues }) => [type, ...issues.map((issue) => issue.rule)])).toEqual([
      ['header'],
      ['item'],
      ['item', 'timed'],
      ['footer', 'rounds'],
      ['gap', 'rest'],
      ['header'],
      ['footer', 'itemRequired'],
    ]);
  });

  test('the first is the one highest on the screen', () => {
    expect(findFirstIssue(draft, validateDraft(draft)).rule).toBe('timed');
  });

  test("the program's name comes before any row", () => {
    const unnamedDraft = { ...draft, name: '' };
    expect(findFirstIssue(unnamedDraft, validateDraft(unnamedDraft)).rule).toBe('nameRequired');
  });
});

test('an invalid rest before a circuit is not saved once that circuit is deleted', () => {
  const draft = buildDraft(buildCircuit({ restAfterCircuitSec: 900 }), buildCircuit());
  expect(validateDraft(editCircuit(draft, 1, { type: 'deleteCircuit' }))).toEqual([]);
});
