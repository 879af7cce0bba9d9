import { createHistory, reduceHistory } from '@/core/draft/history';
import { getLocation, parseOutline } from './support';

const draft = parseOutline('ab');
const UNDO = { type: 'undo' };
const REDO = { type: 'redo' };

function setValue(value, itemIndex = 0) {
  const location = getLocation(draft, 0, itemIndex);
  return { type: 'edit', edit: { type: 'updateItem', location, changes: { value } } };
}

function typeValue(value, itemIndex = 0) {
  return { ...setValue(value, itemIndex), isTyping: true };
}

test.each([
  ['undo reverts one edit', [setValue(25), setValue(30), UNDO], [25, 20]],
  ['redo restores undone edits in order', [setValue(25), setValue(30), UNDO, UNDO, REDO], [25, 20]],
  ['undo stops at the starting draft', [setValue(25), UNDO, UNDO], [20, 20]],
  ['a new edit discards the undone ones', [setValue(25), UNDO, setValue(30), REDO], [30, 20]],
  ['an edit without effect is not an undo step', [setValue(25), setValue(25), UNDO], [20, 20]],
  ['keystrokes in one field are one undo step', [typeValue(4), typeValue(45), UNDO], [20, 20]],
  ['typing in another field starts an undo step', [typeValue(45), typeValue(50, 1), UNDO], [45, 20]],
  ['typing after a stepper starts an undo step', [typeValue(45), setValue(50), typeValue(5), UNDO], [50, 20]],
  ['typing after a redo starts an undo step', [typeValue(45), UNDO, REDO, typeValue(5), UNDO], [45, 20]],
])('%s', (_, actions, expectedValues) => {
  const { present } = actions.reduce(reduceHistory, createHistory(draft));
  expect(present.circuits[0].items.map((item) => item.value)).toEqual(expectedValues);
});
