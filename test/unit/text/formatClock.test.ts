import { formatClock } from '@/core/text/formatClock';

test.each([
  [0, '0:00'],
  [7, '0:07'],
  [59.6, '1:00'],
  [230, '3:50'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [90_305, '25:05:05'],
])('formats %d s as %s', (durationSec, expected) => {
  expect(formatClock(durationSec)).toBe(expected);
});
