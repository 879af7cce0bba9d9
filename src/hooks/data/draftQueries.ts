import { queryOptions, useQuery } from '@tanstack/react-query';
import { useStores } from '@/context/StoresContext';
import type { Stores } from '@/lib/db/openStores';
import { queryKeys } from './queryKeys';
import { useGuardedMutation } from './useGuardedMutation';

export function createDraftsQueryOptions({ drafts }: Stores) {
  return queryOptions({ queryKey: queryKeys.drafts, queryFn: drafts.listDrafts });
}

export function useDrafts() {
  return useQuery(createDraftsQueryOptions(useStores()));
}

/** Loads the saved program and its stored draft once for each visit to the editor. Null if neither exists. */
export function useEditorSource(programId: string) {
  const { programs, drafts } = useStores();
  return useQuery({
    queryKey: queryKeys.editorSource(programId),
    gcTime: 0,
    async queryFn() {
      const savedProgram = await programs.findProgram(programId);
      const storedDraft = await drafts.findDraft(programId);
      return savedProgram || storedDraft ? { savedProgram, storedDraft } : null;
    },
  });
}

export function useDeleteDraft(programId: string, onSuccess: () => void) {
  const { drafts } = useStores();
  return useGuardedMutation({
    mutationFn: () => drafts.deleteDraft(programId),
    invalidates: ['drafts'],
    onSuccess,
  });
}
