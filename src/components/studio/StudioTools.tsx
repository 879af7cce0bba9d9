import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RevealedIssueContext } from '@/context/RevealedIssueContext';
import { validateFeedback } from '@/core/ai/validateFeedback';
import type { AnimationStudio } from '@/hooks/ai/useAnimationStudio';
import { useFormIssues } from '@/hooks/ui/useFormIssues';
import { AiAccessHint } from '../ai/AiAccessHint';
import { AiButton } from '../ai/AiButton';
import { OutsideChatButtons } from '../ai/OutsideChatButtons';
import { OutsideChatSection } from '../ai/OutsideChatSection';
import { FieldError } from '../ui/FieldError';
import { layout } from '../ui/layoutStyles';
import { Surface } from '../ui/Surface';
import { TextField } from '../ui/TextField';

/** The ways to get a clip: generate, refine, or copy and paste through an outside chat. */
export function StudioTools({ studio }: { studio: AnimationStudio }) {
  const { t } = useTranslation();
  const { exchange, feedback, canRefine } = studio;
  const { visibleIssues, revealRequest, validateForm } = useFormIssues(validateFeedback(feedback));
  const createGenerateTask = () => studio.createTask('');
  const createRefineTask = () => (validateForm() ? studio.createTask(feedback) : null);
  const createChatTask = canRefine && feedback.trim() !== '' ? createRefineTask : createGenerateTask;

  function copyPrompt() {
    const task = createChatTask();
    if (task) exchange.copyPrompt(task);
  }

  return (
    <RevealedIssueContext value={revealRequest}>
      {canRefine && (
        <Surface>
          <TextField
            multiline
            label={t('studio.feedback')}
            placeholder={t('studio.feedbackPlaceholder')}
            value={feedback}
            error={visibleIssues[0] && <FieldError issue={visibleIssues[0]} />}
            onChangeText={studio.setFeedback}
          />
          <AiButton
            variant="secondary"
            label={t('ai.refine')}
            exchange={exchange}
            createTask={createRefineTask}
            onUseOutsideChat={copyPrompt}
          />
        </Surface>
      )}
      <View style={layout.column}>
        <AiButton
          variant={canRefine ? 'secondary' : 'primary'}
          icon="sparkles-outline"
          label={t('ai.generateWithAi')}
          exchange={exchange}
          createTask={createGenerateTask}
          onUseOutsideChat={copyPrompt}
        />
        <AiAccessHint />
      </View>
      <OutsideChatSection exchange={exchange} createTask={createChatTask}>
        <OutsideChatButtons exchange={exchange} createTask={createChatTask} />
      </OutsideChatSection>
    </RevealedIssueContext>
  );
}
