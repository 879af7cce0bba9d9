import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { EditorPanel } from '@/context/EditorContext';
import { useReducedMotion } from '@/context/ReducedMotionContext';
import type { DraftCircuit } from '@/core/draft/draft';
import { getRowKey, type EditorRow } from '@/core/draft/editorRows';
import { getEdgeY } from '@/lib/listGeometry';
import { useScrollIntoView } from '../ui/useScrollIntoView';

function findRowIndex(list: FlashListRef<EditorRow>, rowKey: string | null): number {
  return list.props.data?.findIndex((row) => row.key === rowKey) ?? -1;
}

/** Returns the circuit that was inserted, unless the change was anything other than one insertion. */
function findAddedCircuit(previous: readonly DraftCircuit[], current: readonly DraftCircuit[]) {
  if (current.length !== previous.length + 1) return undefined;
  const previousKeys = new Set(previous.map(({ key }) => key));
  const added = current.filter(({ key }) => !previousKeys.has(key));
  return added.length === 1 ? added[0] : undefined;
}

/** Keeps the editor's open panel, focused field and newly added circuit in view. */
export function useEditorScrolling(
  listRef: RefObject<FlashListRef<EditorRow> | null>,
  openPanel: EditorPanel | null,
  circuits: readonly DraftCircuit[],
) {
  const animated = !useReducedMotion();
  const scrollBy = useCallback(
    (distance: number, isAnimated = false) => {
      const list = listRef.current;
      list?.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + distance, animated: isAnimated });
    },
    [listRef],
  );

  // Shows as much of a newly opened panel as fits without pushing its row's top out of view.
  useEffect(() => {
    if (!openPanel) return;
    const requestId = requestAnimationFrame(() => {
      const list = listRef.current;
      if (!list) return;
      const rowIndex = findRowIndex(
        list,
        getRowKey(openPanel.type === 'item' ? 'item' : 'footer', openPanel.key),
      );
      if (rowIndex < 0 || list.props.data?.[rowIndex]?.issues.length) return;
      const overflow = getEdgeY(list, { rowIndex, edge: 'bottom' }) - list.getWindowSize().height;
      const distance = Math.min(overflow, getEdgeY(list, { rowIndex, edge: 'top' }));
      if (distance > 0) scrollBy(distance, animated);
    });
    return () => cancelAnimationFrame(requestId);
  }, [openPanel, listRef, scrollBy, animated]);

  const previousCircuits = useRef(circuits);
  useEffect(() => {
    const addedCircuit = findAddedCircuit(previousCircuits.current, circuits);
    previousCircuits.current = circuits;
    const list = listRef.current;
    if (!list || !addedCircuit) return;
    void list.scrollToIndex({ index: findRowIndex(list, getRowKey('header', addedCircuit.key)), animated });
  }, [circuits, listRef, animated]);

  /** Scrolls to the row, after the render that is pending. A null `rowKey` scrolls to the top. */
  async function scrollToRow(rowKey: string | null) {
    await new Promise(requestAnimationFrame);
    const list = listRef.current;
    if (!list) return;
    const index = findRowIndex(list, rowKey);
    if (index < 0) list.scrollToOffset({ offset: 0, animated: false });
    else await list.scrollToIndex({ index, animated: false });
  }

  return { ...useScrollIntoView(scrollBy), scrollToRow };
}
