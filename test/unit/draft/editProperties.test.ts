import fc from 'fast-check';
import { createDraft, toProgramContent } from '@/core/draft/draft';
import { buildEditorRows, findFirstIssue } from '@/core/draft/editorRows';
import { reduceHistory } from '@/core/draft/history';
import { validateProgram } from '@/core/program/validateProgram';
import { editedProgramArbitrary } from './editArbitraries';

const undoAll = (history) =>
  history.past.reduce((current) => reduceHistory(current, { type: 'undo' }), history);
const redoAll = (history) =>
  history.future.reduce((current) => reduceHistory(current, { type: 'redo' }), history);

test('any run of edits, fully undone, gives back the starting draft', () => {
  fc.assert(
    fc.property(editedProgramArbitrary, ({ program, history }) => {
      expect(undoAll(history).present).toEqual(createDraft(program));
    }),
  );
});

test('any run of edits, fully undone and redone, gives back the edited draft', () => {
  fc.assert(
    fc.property(editedProgramArbitrary, ({ history }) => {
      expect(redoAll(undoAll(history)).present).toEqual(history.present);
    }),
  );
});

test('after any run of edits, every row has a unique key', () => {
  fc.assert(
    fc.property(editedProgramArbitrary, ({ history }) => {
      const rowKeys = buildEditorRows(history.present, [], []).map((row) => row.key);
      expect(rowKeys).toEqual([...new Set(rowKeys)]);
    }),
  );
});

test('after any run of edits, every validation issue belongs to a field that the editor shows', () => {
  fc.assert(
    fc.property(editedProgramArbitrary, ({ history: { present } }) => {
      const issues = validateProgram(toProgramContent(present));
      expect(issues.filter((issue) => !findFirstIssue(present, [issue]))).toEqual([]);
    }),
  );
});

test('after any run of edits, resuming the stored draft gives the same content', () => {
  fc.assert(
    fc.property(editedProgramArbitrary, ({ history }) => {
      const content = toProgramContent(history.present);
      expect(toProgramContent(createDraft(content))).toEqual(content);
    }),
  );
});
