import { createRequiredContext } from './createRequiredContext';

export interface RowDragActions {
  startDrag(rowKey: string, handleCenterWindowY: number): void;
  moveDrag(windowY: number): void;
  endDrag(isDropped: boolean): void;
}

export const [RowDragContext, useRowDragActions] = createRequiredContext<RowDragActions>('RowDragContext');
