import { useMemo, useState } from 'react';
import { useExercisesById } from '@/context/ExercisesContext';
import { buildSearchIndex, searchExercises, type ExerciseFilter } from '@/core/exercise/search';
import { useLanguage } from '../ui/useLanguage';

const EMPTY_FILTER: ExerciseFilter = { searchText: '', source: 'all', muscleGroup: 'all' };

export function useExerciseSearch() {
  const exercisesById = useExercisesById();
  const language = useLanguage();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const index = useMemo(
    () => buildSearchIndex([...exercisesById.values()], language),
    [exercisesById, language],
  );
  const results = useMemo(() => searchExercises(index, filter), [index, filter]);

  return {
    filter,
    results,
    isFiltered: filter.searchText.trim() !== '' || filter.source !== 'all' || filter.muscleGroup !== 'all',
    updateFilter: (changes: Partial<ExerciseFilter>) => setFilter({ ...filter, ...changes }),
  };
}
