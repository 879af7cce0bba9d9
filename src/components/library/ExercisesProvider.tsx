import type { PropsWithChildren } from 'react';
import { ExercisesContext } from '@/context/ExercisesContext';
import { useExercisesQuery } from '@/hooks/data/exerciseQueries';
import { QueryScreen } from '../ui/QueryScreen';

/** Loads the library for the screen in `children`. `title` heads the loading and error states. */
export function ExercisesProvider({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <QueryScreen title={title} query={useExercisesQuery()}>
      {(exercisesById) => <ExercisesContext value={exercisesById}>{children}</ExercisesContext>}
    </QueryScreen>
  );
}
