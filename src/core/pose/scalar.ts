import { clamp } from '../limits';

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function lerp(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns 0 at `start` and 1 at `end`, clamped to that range. `start` may be greater than `end`. */
export function inverseLerp(start: number, end: number, value: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}

/** Returns `value` modulo `period`, in [0, period) for a negative `value` too. */
export function wrapToPeriod(value: number, period: number): number {
  const remainder = value % period;
  return remainder < 0 ? (remainder + period) % period : remainder;
}
