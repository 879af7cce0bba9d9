import { useTranslation } from 'react-i18next';
import { MUSCLE_GROUPS, type ExerciseFields } from '@/core/exercise/exercise';
import type { ExerciseFormValues } from '@/core/exercise/exerciseForm';
import type { ValidationIssue } from '@/core/validation/issue';
import { AmountField } from '../timing/AmountField';
import { ModeControl } from '../timing/ModeControl';
import { renderFieldError } from '../ui/FieldError';
import { LabeledField } from '../ui/LabeledField';
import { RadioChips } from '../ui/RadioChips';
import { Surface } from '../ui/Surface';
import { TextField } from '../ui/TextField';

interface ExerciseFormFieldsProps {
  values: ExerciseFormValues;
  issues: ValidationIssue[];
  isNew: boolean;
  onChange: (changes: Partial<ExerciseFormValues>) => void;
}

export function ExerciseFormFields({ values, issues, isNew, onChange }: ExerciseFormFieldsProps) {
  const { t } = useTranslation();
  const { defaultMode, valuesByMode } = values;
  const renderError = (field: keyof ExerciseFields) => renderFieldError(issues, field);

  return (
    <>
      <TextField
        autoFocus={isNew}
        label={t('common.name')}
        value={values.name}
        error={renderError('name')}
        onChangeText={(name) => onChange({ name })}
      />
      <LabeledField label={t('exercise.muscleGroup')}>
        <RadioChips
          label={t('exercise.muscleGroup')}
          options={MUSCLE_GROUPS}
          value={values.muscleGroup}
          getOptionLabel={(group) => t(`muscleGroups.${group}`)}
          onChange={(muscleGroup) => onChange({ muscleGroup })}
        />
      </LabeledField>
      <LabeledField label={t('exercise.defaults')}>
        <Surface>
          <ModeControl value={defaultMode} onChange={(mode) => onChange({ defaultMode: mode })} />
          <AmountField
            mode={defaultMode}
            value={valuesByMode[defaultMode]}
            error={renderError('defaultValue')}
            onChange={(value) => onChange({ valuesByMode: { ...valuesByMode, [defaultMode]: value } })}
          />
        </Surface>
      </LabeledField>
      <TextField
        multiline
        label={t('exercise.description')}
        hint={t('exercise.descriptionHint')}
        value={values.description}
        error={renderError('description')}
        onChangeText={(description) => onChange({ description })}
      />
      <TextField
        multiline
        label={t('exercise.cues')}
        hint={t('exercise.cuesHint')}
        value={values.cuesText}
        error={renderError('cues')}
        onChangeText={(cuesText) => onChange({ cuesText })}
      />
    </>
  );
}
