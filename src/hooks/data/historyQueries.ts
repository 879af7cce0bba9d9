import { useQuery } from '@tanstack/react-query';
import { useStores } from '@/context/StoresContext';
import { queryKeys } from './queryKeys';
import { createPagedQueryOptions, usePagedQuery } from './usePagedQuery';

const RECENT_WORKOUT_COUNT = 5;

export function useHistory() {
  const { sessionLogs } = useStores();
  return usePagedQuery(createPagedQueryOptions(queryKeys.history, sessionLogs.listHistory));
}

export function useRecentWorkouts(programId: string) {
  const { sessionLogs } = useStores();
  return useQuery({
    queryKey: queryKeys.programHistory(programId),
    queryFn: () => sessionLogs.listHistory({ limit: RECENT_WORKOUT_COUNT, offset: 0 }, programId),
  });
}
