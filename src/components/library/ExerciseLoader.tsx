import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Exercise } from '@/core/exercise/exercise';
import { useExercisesQuery } from '@/hooks/data/exerciseQueries';
import { NotFoundScreen } from '../ui/NotFoundScreen';
import { QueryScreen } from '../ui/QueryScreen';

interface ExerciseLoaderProps {
  title: string;
  /** Treats a built-in exercise as not found. */
  isPersonalOnly?: boolean;
  children: (exercise: Exercise) => ReactNode;
}

/** Loads the exercise named by the route's `id` parameter. */
export function ExerciseLoader({ title, isPersonalOnly = false, children }: ExerciseLoaderProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title={title} query={useExercisesQuery()}>
      {(exercisesById) => {
        const exercise = exercisesById.get(id);
        if (!exercise || (isPersonalOnly && exercise.source === 'builtin')) return <NotFoundScreen />;
        return children(exercise);
      }}
    </QueryScreen>
  );
}
