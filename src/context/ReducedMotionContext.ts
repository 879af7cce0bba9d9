import { createRequiredContext } from './createRequiredContext';

export const [ReducedMotionContext, useReducedMotion] =
  createRequiredContext<boolean>('ReducedMotionContext');
