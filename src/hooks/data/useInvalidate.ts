import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { QueryScope } from './queryKeys';

/** Returns a function that refetches the active queries of `scopes` and drops the inactive ones. */
export function useInvalidate() {
  const queryClient = useQueryClient();
  return useCallback(
    async (scopes: readonly QueryScope[]) => {
      // A dropped query loads afresh, so no screen renders stale rows that refer to deleted or missing ones.
      for (const scope of scopes) queryClient.removeQueries({ queryKey: [scope], type: 'inactive' });
      await Promise.all(scopes.map((scope) => queryClient.invalidateQueries({ queryKey: [scope] })));
    },
    [queryClient],
  );
}
