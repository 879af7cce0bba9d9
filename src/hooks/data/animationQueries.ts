import { skipToken, useQuery } from '@tanstack/react-query';
import { useStores } from '@/context/StoresContext';
import type { AnimationDraft } from '@/core/pose/clip';
import { queryKeys } from './queryKeys';
import { useGuardedMutation } from './useGuardedMutation';

/** A stored version never changes, so this query is never invalidated. */
export function useAnimation(id: string | null) {
  const { animations } = useStores();
  return useQuery({
    queryKey: queryKeys.animation(id),
    queryFn: id === null ? skipToken : () => animations.findAnimation(id),
  });
}

export function useAnimationVersions(exerciseId: string) {
  const { animations } = useStores();
  return useQuery({
    queryKey: queryKeys.animationVersions(exerciseId),
    queryFn: () => animations.listVersions(exerciseId),
  });
}

export function useKeepAnimation(exerciseId: string, onSuccess: () => void) {
  const { animations } = useStores();
  return useGuardedMutation({
    mutationFn: (draft: AnimationDraft) => animations.keepAnimation(exerciseId, draft),
    invalidates: ['exercises'],
    onSuccess,
  });
}

export function useRestoreAnimation(onSuccess: () => void) {
  const { animations } = useStores();
  return useGuardedMutation({ mutationFn: animations.restoreVersion, invalidates: ['exercises'], onSuccess });
}
