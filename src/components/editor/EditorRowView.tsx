import type { EditorPanel } from '@/context/EditorContext';
import type { EditorRow } from '@/core/draft/editorRows';
import type { Timeline } from '@/core/workout/timeline';
import { CircuitFooterRow } from './CircuitFooterRow';
import { CircuitGapRow } from './CircuitGapRow';
import { CircuitHeaderRow } from './CircuitHeaderRow';
import { ItemRow } from './ItemRow';

export interface EditorViewProps {
  timeline: Timeline | null;
  openPanel: EditorPanel | null;
  collapsedCircuitKeys: readonly number[];
}

/** Narrows a row to the props that its memoized component needs, so that an edit re-renders few rows. */
export function EditorRowView({
  row,
  timeline,
  openPanel,
  collapsedCircuitKeys,
}: EditorViewProps & { row: EditorRow }) {
  const { circuit, circuitIndex, issues } = row;
  switch (row.type) {
    case 'header':
      return (
        <CircuitHeaderRow
          rowKey={row.key}
          circuit={circuit}
          circuitIndex={circuitIndex}
          durationSec={timeline?.circuitDurationsSec[circuitIndex]}
          isCollapsed={collapsedCircuitKeys.includes(circuit.key)}
        />
      );
    case 'item': {
      const afterLastItem = circuit.rounds > 1 ? 'roundRest' : 'circuitEnd';
      return (
        <ItemRow
          rowKey={row.key}
          item={row.item}
          circuitKey={circuit.key}
          itemIndex={row.itemIndex}
          rounds={circuit.rounds}
          isOnlyItem={circuit.items.length === 1}
          followedBy={row.itemIndex < circuit.items.length - 1 ? 'itemRest' : afterLastItem}
          isExpanded={openPanel?.type === 'item' && openPanel.key === row.item.key}
          issues={issues}
        />
      );
    }
    case 'footer':
      return (
        <CircuitFooterRow
          circuit={circuit}
          openPanelType={openPanel?.key === circuit.key ? openPanel.type : null}
          issues={issues}
        />
      );
    case 'gap':
      return <CircuitGapRow circuit={circuit} issues={issues} />;
  }
}
