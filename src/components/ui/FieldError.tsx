import { dequal } from 'dequal';
import { use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RevealedIssueContext } from '@/context/RevealedIssueContext';
import { ScrollContainerContext } from '@/context/ScrollContainerContext';
import type { ValidationIssue } from '@/core/validation/issue';
import { formatViolation } from '@/i18n/formatError';
import { ErrorText } from './ErrorText';

export function FieldError({ issue }: { issue: ValidationIssue }) {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const scrollContainer = use(ScrollContainerContext);
  const revealRequest = use(RevealedIssueContext);

  useEffect(() => {
    if (!revealRequest || !dequal(revealRequest.issue.path, issue.path)) return;
    scrollContainer?.scrollIntoView(viewRef.current);
    revealRequest.onRevealed();
  }, [revealRequest, issue, scrollContainer]);

  return (
    <View ref={viewRef} collapsable={false}>
      <ErrorText testID="editor.error" message={formatViolation(t, issue)} />
    </View>
  );
}

/** Renders the first of `issues` that concerns `field`, for a field's `error` prop. */
export function renderFieldError(issues: readonly ValidationIssue[], field: string) {
  const issue = issues.find(({ path }) => path.includes(field));
  return issue && <FieldError issue={issue} />;
}
