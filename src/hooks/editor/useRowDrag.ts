import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useEditorActions } from '@/context/EditorContext';
import type { RowDragActions } from '@/context/RowDragContext';
import { useServices } from '@/context/ServicesContext';
import { findDropTarget } from '@/core/draft/dropTarget';
import type { EditorRow } from '@/core/draft/editorRows';
import { clampToRange } from '@/core/limits';
import { startFrameLoop } from '@/lib/frameLoop';
import { findRowEdgeAt, getAutoScrollVelocity, getEdgeY } from '@/lib/listGeometry';

/** The height of a collapsed row, whose handle is vertically centered. */
export const DRAGGED_ROW_HEIGHT = 60;
export const DROP_INDICATOR_HEIGHT = 4;

type EditorListRef = FlashListRef<EditorRow>;

function findTargetAt(list: EditorListRef, draggedRow: EditorRow, viewportY: number) {
  const rows = list.props.data ?? [];
  return findDropTarget(rows, draggedRow, findRowEdgeAt(list, rows.length, viewportY));
}

/** Returns the center nearest to `centerY` at which a view of `height` is fully in the list's viewport. */
function clampToViewport(list: EditorListRef, centerY: number, height: number): number {
  return clampToRange(centerY, { min: height / 2, max: list.getWindowSize().height - height / 2 });
}

/**
 * Drags a row of the editor's list. The rows stay in place until the drop, because the list recycles
 * their views while it auto-scrolls. Positions are relative to the list's viewport.
 */
export function useRowDrag(listRef: RefObject<EditorListRef | null>) {
  const { dispatchEdit } = useEditorActions();
  const { triggerHaptic } = useServices();
  const [draggedRow, setDraggedRow] = useState<EditorRow | null>(null);
  const drag = useRef<{ row: EditorRow; viewportTop: number; pointerY: number } | null>(null);
  const previewY = useSharedValue(0);
  const indicatorY = useSharedValue(0);

  const dragActions = useMemo<RowDragActions>(
    () => ({
      startDrag(rowKey, handleCenterWindowY) {
        const list = listRef.current;
        const rows = list?.props.data ?? [];
        const row = rows.find(({ key }) => key === rowKey);
        if (!list || !row) return;
        const top = getEdgeY(list, { rowIndex: rows.indexOf(row), edge: 'top' });
        const handleY = top + DRAGGED_ROW_HEIGHT / 2;
        drag.current = { row, viewportTop: handleCenterWindowY - handleY, pointerY: handleY };
        previewY.set(handleY);
        indicatorY.set(top);
        Keyboard.dismiss();
        triggerHaptic('light');
        setDraggedRow(row);
      },
      moveDrag(windowY) {
        if (!listRef.current || !drag.current) return;
        drag.current.pointerY = windowY - drag.current.viewportTop;
        previewY.set(clampToViewport(listRef.current, drag.current.pointerY, DRAGGED_ROW_HEIGHT));
      },
      endDrag(isDropped) {
        if (isDropped && listRef.current && drag.current) {
          const { edit } = findTargetAt(listRef.current, drag.current.row, drag.current.pointerY);
          if (edit) dispatchEdit(edit);
        }
        drag.current = null;
        setDraggedRow(null);
      },
    }),
    [listRef, previewY, indicatorY, dispatchEdit, triggerHaptic],
  );

  useEffect(() => {
    if (!draggedRow) return;
    return startFrameLoop((frameMs) => {
      const list = listRef.current;
      if (!list || !drag.current) return;
      const distance = frameMs * getAutoScrollVelocity(drag.current.pointerY, list.getWindowSize().height);
      if (distance !== 0)
        list.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + distance, animated: false });
      const { indicator } = findTargetAt(list, draggedRow, drag.current.pointerY);
      indicatorY.set(clampToViewport(list, getEdgeY(list, indicator), DROP_INDICATOR_HEIGHT));
    });
  }, [draggedRow, listRef, indicatorY]);

  return { draggedRow, dragActions, previewY, indicatorY };
}
