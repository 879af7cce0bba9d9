import { dequal } from 'dequal';
import { useCallback, useMemo, useReducer, useState } from 'react';
import type { DraftEdit } from '@/core/draft/applyEdit';
import { createDraft, createEmptyProgram, toProgramContent } from '@/core/draft/draft';
import { createHistory, reduceHistory } from '@/core/draft/history';
import type { ProgramContent } from '@/core/program/program';
import { validateProgram } from '@/core/program/validateProgram';
import type { RuleName } from '@/core/validation/issue';
import { buildTimeline } from '@/core/workout/timeline';
import { useSettings } from '../data/useSettings';

const TIMING_RULES: RuleName[] = ['rounds', 'rest', 'timed', 'reps', 'timedLadder', 'repsLadder'];

export interface EditorSource {
  savedProgram: ProgramContent | null;
  storedDraft: ProgramContent | null;
}

/** The draft with its undo history and everything derived from it. */
export function useDraft({ savedProgram, storedDraft }: EditorSource) {
  const { defaultRestSec } = useSettings();
  const [baseline] = useState(() => createDraft(savedProgram ?? createEmptyProgram(defaultRestSec)));
  const [history, dispatch] = useReducer(reduceHistory, storedDraft, (stored) =>
    stored ? createHistory(createDraft(stored), savedProgram ? [baseline] : []) : createHistory(baseline),
  );

  const baselineContent = useMemo(() => toProgramContent(baseline), [baseline]);
  const derived = useMemo(() => {
    const content = toProgramContent(history.present);
    const issues = validateProgram(content);
    const hasValidTiming = !issues.some((issue) => TIMING_RULES.includes(issue.rule));
    const timeline = hasValidTiming ? buildTimeline(content.circuits) : null;
    return { content, issues, timeline, isDirty: !dequal(content, baselineContent) };
  }, [history.present, baselineContent]);

  return {
    ...derived,
    draft: history.present,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    dispatchEdit: useCallback(
      (edit: DraftEdit, isTyping?: boolean) => dispatch({ type: 'edit', edit, isTyping }),
      [],
    ),
    undoEdit: () => dispatch({ type: 'undo' }),
    redoEdit: () => dispatch({ type: 'redo' }),
  };
}
