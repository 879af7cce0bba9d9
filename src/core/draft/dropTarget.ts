import { getElementAt } from '../collections';
import type { DraftEdit } from './applyEdit';
import type { EditorRow } from './editorRows';

/** The top or bottom half of a row. As a drop indicator, that edge of the row. */
export interface RowEdge {
  rowIndex: number;
  edge: 'top' | 'bottom';
}

interface DropTarget {
  indicator: RowEdge;
  /** Null when the drop would change nothing. */
  edit: DraftEdit | null;
}

/** Targets the nearer end of the hovered circuit, which is the one more likely to be on screen. */
function findCircuitTarget(rows: readonly EditorRow[], dragged: EditorRow, pointer: RowEdge): DropTarget {
  const hoveredIndex = getElementAt(rows, pointer.rowIndex).circuitIndex;
  const isInHoveredCard = (row: EditorRow) => row.circuitIndex === hoveredIndex && row.type !== 'gap';
  const firstRowIndex = rows.findIndex(isInHoveredCard);
  const lastRowIndex = rows.findLastIndex(isInHoveredCard);
  const middleRowIndex = (firstRowIndex + lastRowIndex) / 2;
  const isAfter =
    pointer.rowIndex === middleRowIndex ? pointer.edge === 'bottom' : pointer.rowIndex > middleRowIndex;

  const indicator: RowEdge = isAfter
    ? { rowIndex: lastRowIndex, edge: 'bottom' }
    : { rowIndex: firstRowIndex, edge: 'top' };
  const insertionIndex = hoveredIndex + (isAfter ? 1 : 0);
  const toIndex = insertionIndex > dragged.circuitIndex ? insertionIndex - 1 : insertionIndex;
  if (toIndex === dragged.circuitIndex) return { indicator, edit: null };
  return { indicator, edit: { type: 'moveCircuit', circuitKey: dragged.circuit.key, toIndex } };
}

/** Returns the index among the hovered circuit's items at which an item would be inserted. */
function findInsertionPoint(
  rows: readonly EditorRow[],
  pointer: RowEdge,
): { index: number; indicator: RowEdge } {
  const hovered = getElementAt(rows, pointer.rowIndex);
  if (hovered.type === 'item') {
    return { index: hovered.itemIndex + (pointer.edge === 'bottom' ? 1 : 0), indicator: pointer };
  }
  if (hovered.type === 'header') return { index: 0, indicator: { ...pointer, edge: 'bottom' } };
  return findInsertionPoint(rows, { rowIndex: pointer.rowIndex - 1, edge: 'bottom' });
}

/** Returns the result of releasing the `dragged` item or circuit header at `pointer`. */
export function findDropTarget(rows: readonly EditorRow[], dragged: EditorRow, pointer: RowEdge): DropTarget {
  if (dragged.type !== 'item') return findCircuitTarget(rows, dragged, pointer);

  const { index, indicator } = findInsertionPoint(rows, pointer);
  const circuitKey = getElementAt(rows, pointer.rowIndex).circuit.key;
  const location = { circuitKey: dragged.circuit.key, itemIndex: dragged.itemIndex };
  const isSameCircuit = circuitKey === location.circuitKey;
  const itemIndex = isSameCircuit && index > location.itemIndex ? index - 1 : index;
  if (isSameCircuit && itemIndex === location.itemIndex) return { indicator, edit: null };
  return { indicator, edit: { type: 'moveItem', location, destination: { circuitKey, itemIndex } } };
}
