import { findRowEdgeAt, getAutoScrollVelocity, getEdgeY } from '@/lib/listGeometry';

const LAYOUTS = [
  { y: 0, height: 40 },
  { y: 40, height: 200 },
  { y: 240, height: 60 },
];

// In the viewport, the rows span 70–110, 110–310 and 310–370.
const list = {
  getLayout: (rowIndex) => LAYOUTS[rowIndex],
  getFirstItemOffset: () => 100,
  getAbsoluteLastScrollOffset: () => 30,
};

test.each([
  ['top', 110],
  ['bottom', 310],
])("a row's %s edge accounts for the list header and the scroll offset", (edge, expectedY) => {
  expect(getEdgeY(list, { rowIndex: 1, edge })).toBe(expectedY);
});

test.each([
  [-500, 0, 'top'],
  [109, 0, 'bottom'],
  [111, 1, 'top'],
  [209, 1, 'top'],
  [211, 1, 'bottom'],
  [5000, 2, 'bottom'],
])('viewportY %d is nearest to row %d, %s half', (viewportY, rowIndex, edge) => {
  expect(findRowEdgeAt(list, LAYOUTS.length, viewportY)).toEqual({ rowIndex, edge });
});

test.each([
  ['is capped above the viewport', -200, -1.2],
  ['is upward near the top', 32, -0.6],
  ['is zero in the middle', 300, 0],
  ['is downward near the bottom', 568, 0.6],
  ['is capped below the viewport', 900, 1.2],
])('the auto-scroll velocity %s', (_, viewportY, expectedVelocity) => {
  expect(getAutoScrollVelocity(viewportY, 600)).toBeCloseTo(expectedVelocity);
});
