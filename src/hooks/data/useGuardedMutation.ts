import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { QueryScope } from './queryKeys';
import { useInvalidate } from './useInvalidate';

interface GuardedMutationOptions<Data, Variables> {
  mutationFn: (variables: Variables) => Promise<Data>;
  invalidates?: readonly QueryScope[];
  onSuccess?: (data: Data) => void;
}

/** A mutation that ignores calls while one is in flight, so that a double tap runs it once. */
export function useGuardedMutation<Data, Variables = void>({
  mutationFn,
  invalidates = [],
  onSuccess,
}: GuardedMutationOptions<Data, Variables>) {
  const invalidate = useInvalidate();
  // `isPending` only changes on the next render, which a second tap can precede.
  const isInFlight = useRef(false);
  const mutation = useMutation({
    mutationFn,
    async onSuccess(data) {
      await invalidate(invalidates);
      onSuccess?.(data);
    },
    onSettled() {
      isInFlight.current = false;
    },
  });

  function mutate(variables: Variables) {
    if (isInFlight.current) return;
    isInFlight.current = true;
    mutation.mutate(variables);
  }

  return { ...mutation, mutate };
}
