import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { Program } from '@/core/program/program';
import { useProgram } from '@/hooks/data/programQueries';
import { ExercisesProvider } from '../library/ExercisesProvider';
import { QueryScreen } from '../ui/QueryScreen';

interface ProgramLoaderProps {
  title: string;
  children: (program: Program) => ReactNode;
}

/** Loads the library and the program named by the route's `id` parameter. */
export function ProgramLoader({ title, children }: ProgramLoaderProps) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const programQuery = useProgram(id);
  return (
    <ExercisesProvider title={title}>
      <QueryScreen title={title} query={programQuery}>
        {children}
      </QueryScreen>
    </ExercisesProvider>
  );
}
