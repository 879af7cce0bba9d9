import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, type RefObject } from 'react';
import type { EditorPanel } from '@/context/EditorContext';
import { useReducedMotion } from '@/context/ReducedMotionContext';
import { getRowKey, type EditorRow } from '@/core/draft/editorRows';
import { getEdgeY } from '@/lib/listGeometry';
import { useScrollIntoView } from '../ui/useScrollIntoView';

function findRowIndex(list: FlashListRef<EditorRow>, rowKey: string | null): number {
  return list.props.data?.findIndex((row) => row.key === rowKey) ?? -1;
}

/** Keeps the editor's open panel and focused field in view. */
export function useEditorScrolling(
  listRef: RefObject<FlashListRef<EditorRow> | null>,
  openPanel: EditorPanel | null,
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
