import type { Exercise } from '../exercise/exercise';
import type { CircuitItem } from './program';

/** Keeps the timing of `item`. `eachSide` changes only between a one-sided and a two-sided exercise. */
export function swapItemExercise(item: CircuitItem, from: Exercise, to: Exercise): CircuitItem {
  const wasOneSided = from.traits?.oneSided ?? false;
  const isOneSided = to.traits?.oneSided ?? wasOneSided;
  return { ...item, exerciseId: to.id, eachSide: isOneSided === wasOneSided ? item.eachSide : isOneSided };
}
