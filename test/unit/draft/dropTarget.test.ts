import { applyEdit } from '@/core/draft/applyEdit';
import { findDropTarget } from '@/core/draft/dropTarget';
import { buildEditorRows } from '@/core/draft/editorRows';
import { formatOutline, parseOutline } from './support';

const draft = parseOutline('abc|de|');

/** Names an item row by its exercise id, and another row by its type and circuit index, as in "footer 0". */
function getRowName(row) {
  return row.type === 'item' ? row.item.exerciseId : `${row.type} ${row.circuitIndex}`;
}

function dropRow(draggedName, edge, hoveredName, collapsedKeys = []) {
  const rows = buildEditorRows(draft, [], collapsedKeys);
  const rowNames = rows.map(getRowName);
  const pointer = { rowIndex: rowNames.indexOf(hoveredName), edge };
  const { edit, indicator } = findDropTarget(rows, rows[rowNames.indexOf(draggedName)], pointer);
  return {
    outline: edit && formatOutline(applyEdit(draft, edit)),
    indicator: `${indicator.edge} of ${rowNames[indicator.rowIndex]}`,
  };
}

test.each([
  ['c', 'top', 'a', 'cab|de|', 'top of a'],
  ['a', 'top', 'c', 'bac|de|', 'top of c'],
  ['a', 'bottom', 'c', 'bca|de|', 'bottom of c'],
  ['a', 'bottom', 'd', 'bc|dae|', 'bottom of d'],
  ['a', 'top', 'header 1', 'bc|ade|', 'bottom of header 1'],
  ['a', 'top', 'footer 1', 'bc|dea|', 'bottom of e'],
  ['e', 'bottom', 'gap 0', 'abce|d|', 'bottom of c'],
  ['a', 'bottom', 'footer 2', 'bc|de|a', 'bottom of header 2'],
  ['header 0', 'top', 'e', 'de|abc|', 'bottom of footer 1'],
  ['header 2', 'top', 'b', '|abc|de', 'top of header 0'],
  ['header 2', 'bottom', 'b', 'abc||de', 'bottom of footer 0'],
])('dropping %s on the %s of %s gives %s', (draggedName, edge, hoveredName, outline, indicator) => {
  expect(dropRow(draggedName, edge, hoveredName)).toEqual({ outline, indicator });
});

test.each([
  ['b', 'bottom', 'a'],
  ['b', 'top', 'b'],
  ['b', 'bottom', 'b'],
  ['b', 'top', 'c'],
  ['c', 'top', 'footer 0'],
  ['header 1', 'bottom', 'e'],
  ['header 1', 'top', 'gap 0'],
  ['header 0', 'top', 'd'],
])('dropping %s on the %s of %s makes no edit', (draggedName, edge, hoveredName) => {
  expect(dropRow(draggedName, edge, hoveredName).outline).toBeNull();
});

test('an item can be dropped into a collapsed circuit', () => {
  expect(dropRow('a', 'top', 'gap 1', [draft.circuits[1].key]).outline).toBe('bc|ade|');
});
