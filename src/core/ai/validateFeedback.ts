import { LIMITS } from '../limits';
import { collectIssues, type ValidationIssue, type Violation } from '../validation/issue';
import { createTextSchema } from '../validation/rules';

const feedbackSchema = createTextSchema('textLength', LIMITS.aiTextLength).refine(
  (text) => text.trim() !== '',
  {
    params: { rule: 'feedbackRequired' } satisfies Violation,
  },
);

/** Validates the sentence that asks for a change to a program or an animation. Empty means valid. */
export function validateFeedback(feedback: string): ValidationIssue[] {
  return collectIssues(feedbackSchema, feedback);
}
