import { createRequiredContext } from './createRequiredContext';

export interface RowDragActions {
  startDrag(rowKey: string, windowY: number): void;
  moveDrag(windowY: number): void;
  endDrag(isDropped: boolean): void;
}

export const [RowDragContext, useRowDragActions] = createRequiredContext<RowDragActions>('RowDragContext');
