import { queryOptions, useQuery } from '@tanstack/react-query';
import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import { indexById } from '@/core/collections';
import {
  createPersonalExercise,
  type Exercise,
  type ExerciseFields,
  type ExercisesById,
} from '@/core/exercise/exercise';
import { queryKeys } from './queryKeys';
import { useGuardedMutation } from './useGuardedMutation';

export function useExercisesQueryOptions() {
  const { exercises } = useStores();
  return queryOptions({
    queryKey: queryKeys.exercises,
    queryFn: async (): Promise<ExercisesById> => indexById(await exercises.listExercises()),
    gcTime: Infinity,
  });
}

export function useExercisesQuery() {
  return useQuery(useExercisesQueryOptions());
}

export function useRecentExerciseIds() {
  const { exercises } = useStores();
  return useQuery({ queryKey: queryKeys.recentExerciseIds, queryFn: exercises.listRecentExerciseIds });
}

export function useReferencingProgramNames(exerciseId: string) {
  const { exercises } = useStores();
  return useQuery({
    queryKey: queryKeys.referencingPrograms(exerciseId),
    queryFn: () => exercises.listReferencingProgramNames(exerciseId),
    gcTime: 0,
  });
}

export function useSaveExercise(id: string, onSaved: (exercise: Exercise) => void) {
  const { exercises } = useStores();
  const { triggerHaptic } = useServices();
  return useGuardedMutation({
    async mutationFn(fields: ExerciseFields) {
      await exercises.saveExercise(id, fields);
      return createPersonalExercise(id, fields);
    },
    // Program cards show the muscle groups of their exercises.
    invalidates: ['exercises', 'programs'],
    onSuccess(exercise) {
      triggerHaptic('success');
      onSaved(exercise);
    },
  });
}

/** `onDeleted` runs before the queries refetch, so that a screen showing the exercise can close first. */
export function useDeleteExercise(id: string, onDeleted: () => void) {
  const { exercises } = useStores();
  return useGuardedMutation({
    mutationFn: () => exercises.deleteExercise(id).then(onDeleted),
    invalidates: ['exercises'],
  });
}
