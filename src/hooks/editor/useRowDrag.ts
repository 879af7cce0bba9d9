import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useEditorActions } from '@/context/EditorContext';
import type { RowDragActions } from '@/context/RowDragContext';
import { useServices } from '@/context/ServicesContext';
import { findDropTarget } from '@/core/draft/dropTarget';
import type { EditorRow } from '@/core/draft/editorRows';
import { startFrameLoop } from '@/lib/frameLoop';
import { findRowEdgeAt, getAutoScrollVelocity, getEdgeY } from '@/lib/listGeometry';

/** The height of a collapsed row, whose handle is vertically centered. */
export const DRAGGED_ROW_HEIGHT = 60;

type EditorListRef = FlashListRef<EditorRow>;

function findTargetAt(list: EditorListRef, draggedRow: EditorRow, viewportY: number) {
  const rows = list.props.data ?? [];
  return findDropTarget(rows, draggedRow, findRowEdgeAt(list, rows.length, viewportY));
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
      startDrag(rowKey, windowY) {
        const list = listRef.current;
        const rows = list?.props.data ?? [];
        const row = rows.find(({ key }) => key === rowKey);
        if (!list || !row) return;
        const top = getEdgeY(list, { rowIndex: rows.indexOf(row), edge: 'top' });
        const handleY = top + DRAGGED_ROW_HEIGHT / 2;
        drag.current = { row, viewportTop: windowY - handleY, pointerY: handleY };
        previewY.set(handleY);
        indicatorY.set(top);
        Keyboard.dismiss();
        triggerHaptic('light');
        setDraggedRow(row);
      },
      moveDrag(windowY) {
        if (!drag.current) return;
        drag.current.pointerY = windowY - drag.current.viewportTop;
        previewY.set(drag.current.pointerY);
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
      indicatorY.set(getEdgeY(list, findTargetAt(list, draggedRow, drag.current.pointerY).indicator));
    });
  }, [draggedRow, listRef, previewY, indicatorY]);

  return { draggedRow, dragActions, previewY, indicatorY };
}
