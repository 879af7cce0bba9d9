import { useState } from 'react';
import { buildClipPrompt } from '@/core/ai/clipPrompt';
import type { Exercise } from '@/core/exercise/exercise';
import type { AnimationDraft } from '@/core/pose/clip';
import { readClip, type AdjustedClip } from '@/core/transfer/readClip';
import { useAnimation, useKeepAnimation, useRestoreAnimation } from '../data/animationQueries';
import { useLocalize } from '../ui/useLanguage';
import { useAiExchange, type AiTask } from './useAiExchange';

export type AnimationStudio = ReturnType<typeof useAnimationStudio>;

/** `onFigureChange` is called whenever the figure starts to play a different clip. */
export function useAnimationStudio(exercise: Exercise, onFigureChange: () => void) {
  const localize = useLocalize();
  const exchange = useAiExchange<AdjustedClip>();
  const currentAnimation = useAnimation(exercise.animationId).data;
  const [draft, setDraft] = useState<(AnimationDraft & Pick<AdjustedClip, 'adjustments'>) | null>(null);
  const [isDraftShown, setIsDraftShown] = useState(false);
  const [feedback, setFeedback] = useState('');
  const shownDraft = isDraftShown ? draft : null;
  const shownClip = (shownDraft ?? currentAnimation)?.data;

  function selectShownClip(isDraft: boolean) {
    setIsDraftShown(isDraft);
    onFigureChange();
  }

  /** Creates a task that refines the shown clip with `taskFeedback` or, if that is empty, starts anew. */
  function createTask(taskFeedback: string): AiTask<AdjustedClip> {
    const trimmedFeedback = taskFeedback.trim();
    const revision =
      shownClip && trimmedFeedback !== '' ? { clip: shownClip, feedback: trimmedFeedback } : undefined;
    return {
      prompt: buildClipPrompt({
        name: localize(exercise.name),
        description: localize(exercise.description),
        cues: localize(exercise.cues),
        revision,
      }),
      readReply: readClip,
      onResult({ clip, adjustments }, origin) {
        setDraft({ data: clip, origin, feedback: revision?.feedback ?? null, adjustments });
        if (revision) setFeedback('');
        selectShownClip(true);
      },
    };
  }

  return {
    exchange,
    createTask,
    draft,
    shownDraft,
    canRefine: shownClip !== undefined,
    feedback,
    setFeedback,
    showDraft: () => selectShownClip(true),
    discardDraft: () => setDraft(null),
    keepAnimation: useKeepAnimation(exercise.id, () => setDraft(null)),
    restoreAnimation: useRestoreAnimation(() => selectShownClip(false)),
  };
}
