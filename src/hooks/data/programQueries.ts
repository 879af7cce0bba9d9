import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import type { ProgramContent, ProgramFilter } from '@/core/program/program';
import type { Stores } from '@/lib/db/openStores';
import { queryKeys } from './queryKeys';
import { useGuardedMutation } from './useGuardedMutation';
import { createPagedQueryOptions, usePagedQuery } from './usePagedQuery';

export function createSummariesQueryOptions({ programs }: Stores, filter: ProgramFilter) {
  return createPagedQueryOptions(queryKeys.programSummaries(filter), (page) =>
    programs.listSummaries(filter, page),
  );
}

export function useProgramSummaries(filter: ProgramFilter) {
  return usePagedQuery(createSummariesQueryOptions(useStores(), filter));
}

export function useProgram(id: string) {
  const { programs } = useStores();
  return useQuery({ queryKey: queryKeys.program(id), queryFn: () => programs.findProgram(id) });
}

export function useSaveProgram(id: string, onSaved: () => void) {
  const { programs } = useStores();
  const { triggerHaptic } = useServices();
  return useGuardedMutation({
    mutationFn: (content: ProgramContent) => programs.saveProgram(id, content),
    invalidates: ['programs', 'drafts', 'history'],
    onSuccess() {
      triggerHaptic('success');
      onSaved();
    },
  });
}

export function useCreateProgram(onCreated: (id: string) => void) {
  const { programs } = useStores();
  const { triggerHaptic } = useServices();
  return useGuardedMutation({
    mutationFn: programs.createProgram,
    invalidates: ['exercises', 'programs'],
    onSuccess(id) {
      triggerHaptic('success');
      onCreated(id);
    },
  });
}

export function useDuplicateProgram(onSuccess?: (id: string) => void) {
  const { programs } = useStores();
  return useGuardedMutation({ mutationFn: programs.duplicateProgram, invalidates: ['programs'], onSuccess });
}

export function useRenameProgram(id: string, onSuccess: () => void) {
  const { programs } = useStores();
  return useGuardedMutation({
    mutationFn: (name: string) => programs.renameProgram(id, name),
    invalidates: ['programs', 'drafts', 'history'],
    onSuccess,
  });
}

/** `onDeleted` runs before the queries refetch, so that a screen showing the program can close first. */
export function useDeleteProgram(id: string, onDeleted: () => void) {
  const { programs } = useStores();
  return useGuardedMutation({
    mutationFn: () => programs.deleteProgram(id).then(onDeleted),
    invalidates: ['programs', 'drafts', 'history'],
  });
}
