import { useMemo, useState } from 'react';
import type { ValidationIssue } from '@/core/validation/issue';

/** Returns the value for `RevealedIssueContext` and the function that sets its issue. */
export function useRevealRequest() {
  const [issue, revealIssue] = useState<ValidationIssue | null>(null);
  const request = useMemo(() => issue && { issue, onRevealed: () => revealIssue(null) }, [issue]);
  return [request, revealIssue] as const;
}
