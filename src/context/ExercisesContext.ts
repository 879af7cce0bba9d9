import type { ExercisesById } from '@/core/exercise/exercise';
import { createRequiredContext } from './createRequiredContext';

export const [ExercisesContext, useExercisesById] = createRequiredContext<ExercisesById>('ExercisesContext');
