import { createContext } from 'react';
import type { ValidationIssue } from '@/core/validation/issue';

interface RevealRequest {
  issue: ValidationIssue;
  onRevealed(): void;
}

/** Asks the error message of `issue` to scroll itself into view. */
export const RevealedIssueContext = createContext<RevealRequest | null>(null);
