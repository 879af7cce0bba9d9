import { useTranslation } from 'react-i18next';
import { RevealedIssueContext } from '@/context/RevealedIssueContext';
import { FOCUS_AREAS, MINUTES_RANGE, RESTRICTIONS } from '@/core/ai/generatorChoices';
import { LEVELS } from '@/core/exercise/exercise';
import { useGeneratorChoices } from '@/hooks/ai/useGeneratorChoices';
import type { ProgramGenerator } from '@/hooks/ai/useProgramGenerator';
import { useFormIssues } from '@/hooks/ui/useFormIssues';
import { CheckboxChips } from '../ui/CheckboxChips';
import { renderFieldError } from '../ui/FieldError';
import { LabeledField } from '../ui/LabeledField';
import { NumberField } from '../ui/NumberField';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Surface } from '../ui/Surface';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import { RequestScreen } from './RequestScreen';

const MINUTES_STEP = 5;

export function ChoicesForm({ generator }: { generator: ProgramGenerator }) {
  const { t } = useTranslation();
  const { choices, issues, updateChoices, rememberChoices } = useGeneratorChoices();
  const { visibleIssues, revealRequest, validateForm } = useFormIssues(issues);

  function submitForm() {
    if (!validateForm()) return null;
    rememberChoices();
    return { choices };
  }

  return (
    <RevealedIssueContext value={revealRequest}>
      <RequestScreen
        generator={generator}
        title={t('ai.generateWithAi')}
        submitLabel={t('generator.generate')}
        submitForm={submitForm}
      >
        <Surface>
          <TextField
            multiline
            label={t('generator.goal')}
            placeholder={t('generator.goalPlaceholder')}
            value={choices.goal}
            error={renderFieldError(visibleIssues, 'goal')}
            onChangeText={(goal) => updateChoices({ goal })}
          />
          <LabeledField label={t('generator.level')}>
            <SegmentedControl
              label={t('generator.level')}
              options={LEVELS}
              value={choices.level}
              getOptionLabel={(level) => t(`levels.${level}`)}
              onChange={(level) => updateChoices({ level })}
            />
          </LabeledField>
          <NumberField
            label={t('generator.minutes')}
            value={choices.minutes}
            range={MINUTES_RANGE}
            step={MINUTES_STEP}
            error={renderFieldError(visibleIssues, 'minutes')}
            onChange={(minutes) => updateChoices({ minutes })}
          />
        </Surface>
        <Section title={t('generator.focus')}>
          <CheckboxChips
            label={t('generator.focus')}
            options={FOCUS_AREAS}
            values={choices.focusAreas}
            getOptionLabel={(area) =>
              t(area === 'cardio' || area === 'mobility' ? `generator.${area}` : `muscleGroups.${area}`)
            }
            onChange={(focusAreas) => updateChoices({ focusAreas })}
          />
        </Section>
        <Section title={t('generator.limits')}>
          <CheckboxChips
            label={t('generator.limits')}
            options={RESTRICTIONS}
            values={choices.restrictions}
            getOptionLabel={(restriction) => t(`generator.restrictions.${restriction}`)}
            onChange={(restrictions) => updateChoices({ restrictions })}
          />
          <TextField
            multiline
            label={t('generator.limitations')}
            placeholder={t('generator.limitationsPlaceholder')}
            value={choices.limitations}
            error={renderFieldError(visibleIssues, 'limitations')}
            onChangeText={(limitations) => updateChoices({ limitations })}
          />
        </Section>
        <Surface>
          <SwitchRow
            label={t('generator.includePersonal')}
            hint={t('generator.includePersonalHint')}
            value={choices.includePersonalExercises}
            onChange={(includePersonalExercises) => updateChoices({ includePersonalExercises })}
          />
        </Surface>
      </RequestScreen>
    </RevealedIssueContext>
  );
}
