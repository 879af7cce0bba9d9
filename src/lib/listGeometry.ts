import type { FlashListRef } from '@shopify/flash-list';
import type { RowEdge } from '@/core/draft/dropTarget';
import { clampToRange } from '@/core/limits';

type MeasuredList = Pick<
  FlashListRef<unknown>,
  'getLayout' | 'getFirstItemOffset' | 'getAbsoluteLastScrollOffset'
>;

const AUTO_SCROLL_ZONE_HEIGHT = 64;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 1.2;

/** Returns the position of a row's edge relative to the top of the list's viewport. */
export function getEdgeY(list: MeasuredList, { rowIndex, edge }: RowEdge): number {
  const { y, height } = list.getLayout(rowIndex) ?? { y: 0, height: 0 };
  return (
    list.getFirstItemOffset() + y + (edge === 'bottom' ? height : 0) - list.getAbsoluteLastScrollOffset()
  );
}

/** Returns the half of a row that is nearest to `viewportY`. */
export function findRowEdgeAt(list: MeasuredList, rowCount: number, viewportY: number): RowEdge {
  let rowIndex = 0;
  while (rowIndex < rowCount - 1 && getEdgeY(list, { rowIndex, edge: 'bottom' }) < viewportY) rowIndex++;
  const centerY =
    (getEdgeY(list, { rowIndex, edge: 'top' }) + getEdgeY(list, { rowIndex, edge: 'bottom' })) / 2;
  return { rowIndex, edge: viewportY < centerY ? 'top' : 'bottom' };
}

/** Returns points per millisecond, which grow as `viewportY` nears an edge. Negative scrolls up. */
export function getAutoScrollVelocity(viewportY: number, viewportHeight: number): number {
  const idleZone = { min: AUTO_SCROLL_ZONE_HEIGHT, max: viewportHeight - AUTO_SCROLL_ZONE_HEIGHT };
  const depth = (viewportY - clampToRange(viewportY, idleZone)) / AUTO_SCROLL_ZONE_HEIGHT;
  return MAX_AUTO_SCROLL_POINTS_PER_MS * clampToRange(depth, { min: -1, max: 1 });
}
