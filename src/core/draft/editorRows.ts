import type { ValidationIssue } from '../validation/issue';
import type { Draft, DraftCircuit, DraftItem } from './draft';

interface RowBase {
  key: string;
  circuit: DraftCircuit;
  circuitIndex: number;
  issues: readonly ValidationIssue[];
}

/**
 * A row of the editor's virtualized list. A circuit is a header, its items and a footer,
 * followed by a gap that holds the rest before the next circuit.
 */
export type EditorRow =
  | (RowBase & { type: 'header' | 'footer' | 'gap' })
  | (RowBase & { type: 'item'; item: DraftItem; itemIndex: number });

// One shared instance, so that memoized rows without issues keep equal props.
const NO_ISSUES: readonly ValidationIssue[] = [];

/** `key` is the item's key for an item row, and the circuit's key otherwise. */
export function getRowKey(type: EditorRow['type'], key: number): string {
  return `${type}-${key}`;
}

/** Returns the circuit and item that `issue` concerns. Both are undefined for a program-level issue. */
export function locateIssue(draft: Draft, { path }: ValidationIssue) {
  const [, circuitIndex, circuitField, itemIndex] = path;
  const circuit = typeof circuitIndex === 'number' ? draft.circuits[circuitIndex] : undefined;
  const item = typeof itemIndex === 'number' ? circuit?.items[itemIndex] : undefined;
  return { circuit, circuitField, item };
}

/** Returns the key of the row that shows `issue`, or null for a program-level issue. */
export function getIssueRowKey(draft: Draft, issue: ValidationIssue): string | null {
  const { circuit, circuitField, item } = locateIssue(draft, issue);
  if (!circuit) return null;
  if (item) return getRowKey('item', item.key);
  return getRowKey(circuitField === 'restAfterCircuitSec' ? 'gap' : 'footer', circuit.key);
}

export function buildEditorRows(
  draft: Draft,
  issues: readonly ValidationIssue[],
  collapsedCircuitKeys: readonly number[],
): EditorRow[] {
  const issuesByRowKey = new Map<string | null, ValidationIssue[]>();
  for (const issue of issues) {
    const rowKey = getIssueRowKey(draft, issue);
    issuesByRowKey.set(rowKey, [...(issuesByRowKey.get(rowKey) ?? []), issue]);
  }

  const rows: EditorRow[] = [];
  draft.circuits.forEach((circuit, circuitIndex) => {
    const createBase = (key: string) => ({
      key,
      circuit,
      circuitIndex,
      issues: issuesByRowKey.get(key) ?? NO_ISSUES,
    });

    rows.push({ ...createBase(getRowKey('header', circuit.key)), type: 'header' });
    if (!collapsedCircuitKeys.includes(circuit.key)) {
      circuit.items.forEach((item, itemIndex) => {
        rows.push({ ...createBase(getRowKey('item', item.key)), type: 'item', item, itemIndex });
      });
      rows.push({ ...createBase(getRowKey('footer', circuit.key)), type: 'footer' });
    }
    if (circuitIndex < draft.circuits.length - 1)
      rows.push({ ...createBase(getRowKey('gap', circuit.key)), type: 'gap' });
  });
  return rows;
}

/** Returns the issue that comes first on the screen. */
export function findFirstIssue(
  draft: Draft,
  issues: readonly ValidationIssue[],
): ValidationIssue | undefined {
  const programIssue = issues.find((issue) => getIssueRowKey(draft, issue) === null);
  return programIssue ?? buildEditorRows(draft, issues, []).find((row) => row.issues.length > 0)?.issues[0];
}
