import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RevealedIssueContext } from '@/context/RevealedIssueContext';
import type { GeneratorRequest } from '@/core/ai/programPreview';
import { validateFeedback } from '@/core/ai/validateFeedback';
import type { ProgramGenerator } from '@/hooks/ai/useProgramGenerator';
import { useFormIssues } from '@/hooks/ui/useFormIssues';
import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/FieldError';
import { layout } from '../ui/layoutStyles';
import { Surface } from '../ui/Surface';
import { TextField } from '../ui/TextField';
import { ToggleChip } from '../ui/ToggleChip';
import { RequestScreen } from './RequestScreen';

const SUGGESTION_KEYS = ['easier', 'harder', 'moreCore', 'shorterRests'] as const;

interface RevisionFormProps {
  generator: ProgramGenerator;
  title: string;
  submitLabel: string;
  intro: string;
  instruction: string;
  onInstructionChange: (instruction: string) => void;
  createRequest: (instruction: string) => GeneratorRequest;
}

/** Asks for a change to an existing program in one sentence. */
export function RevisionForm({
  intro,
  instruction,
  onInstructionChange,
  createRequest,
  ...screenProps
}: RevisionFormProps) {
  const { t } = useTranslation();
  const { visibleIssues, revealRequest, validateForm } = useFormIssues(validateFeedback(instruction));

  function appendSuggestion(suggestion: string) {
    onInstructionChange(
      instruction.trim() === '' ? suggestion : `${instruction.trim()}, ${suggestion.toLowerCase()}`,
    );
  }

  return (
    <RevealedIssueContext value={revealRequest}>
      <RequestScreen
        {...screenProps}
        submitForm={() => (validateForm() ? createRequest(instruction.trim()) : null)}
      >
        <AppText tone="secondary">{intro}</AppText>
        <Surface>
          <TextField
            multiline
            label={t('generator.instruction')}
            placeholder={t('generator.instructionPlaceholder')}
            value={instruction}
            error={visibleIssues[0] && <FieldError issue={visibleIssues[0]} />}
            onChangeText={onInstructionChange}
          />
          <View style={layout.wrapRow}>
            {SUGGESTION_KEYS.map((key) => t(`generator.suggestions.${key}`)).map((suggestion) => (
              <ToggleChip
                key={suggestion}
                role="button"
                label={suggestion}
                onPress={() => appendSuggestion(suggestion)}
              />
            ))}
          </View>
        </Surface>
      </RequestScreen>
    </RevealedIssueContext>
  );
}
