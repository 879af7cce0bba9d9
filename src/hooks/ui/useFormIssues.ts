import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { ValidationIssue } from '@/core/validation/issue';
import { useRevealRequest } from './useRevealRequest';

/** Hides a form's `issues` until it is first submitted, and then scrolls to the first one. */
export function useFormIssues(issues: ValidationIssue[]) {
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [revealRequest, revealIssue] = useRevealRequest();

  /** Returns true if the form is valid. */
  function validateForm(): boolean {
    const [firstIssue] = issues;
    Keyboard.dismiss();
    setWasSubmitted(firstIssue !== undefined);
    revealIssue(firstIssue ?? null);
    return firstIssue === undefined;
  }

  return { visibleIssues: wasSubmitted ? issues : [], revealRequest, validateForm };
}
