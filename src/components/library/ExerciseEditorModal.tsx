import { dequal } from 'dequal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RevealedIssueContext } from '@/context/RevealedIssueContext';
import { useServices } from '@/context/ServicesContext';
import type { Exercise } from '@/core/exercise/exercise';
import { createFormValues, toExerciseFields, toFormValues } from '@/core/exercise/exerciseForm';
import { validateExercise } from '@/core/exercise/validateExercise';
import { useSaveExercise } from '@/hooks/data/exerciseQueries';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useFormIssues } from '@/hooks/ui/useFormIssues';
import { useModalDismissal } from '@/hooks/ui/useModalDismissal';
import { ActionButton } from '../ui/ActionButton';
import { BottomBar } from '../ui/BottomBar';
import { DiscardChangesDialog } from '../ui/DiscardChangesDialog';
import { FullScreenModal } from '../ui/FullScreenModal';
import { SaveErrorNotice } from '../ui/SaveErrorNotice';
import { ScrollBody } from '../ui/ScrollBody';
import { ExerciseFormFields } from './ExerciseFormFields';

interface ExerciseEditorModalProps {
  /** Omit to create an exercise. */
  exercise?: Exercise;
  initialName?: string;
  onSaved?: (exercise: Exercise) => void;
  onClose: () => void;
}

export function ExerciseEditorModal({
  exercise,
  initialName = '',
  onSaved,
  onClose,
}: ExerciseEditorModalProps) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const language = useLanguage();
  const [id] = useState(() => exercise?.id ?? createId());
  const [initialValues] = useState(() =>
    exercise ? toFormValues(exercise, language) : createFormValues(initialName),
  );
  const [values, setValues] = useState(initialValues);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const editorModal = useModalDismissal();
  const discardDialog = useModalDismissal();
  const saveExercise = useSaveExercise(id, (saved) =>
    editorModal.runAfterDismissal(() => {
      onClose();
      onSaved?.(saved);
    }),
  );
  const fields = toExerciseFields(values, language, exercise);
  const { visibleIssues, revealRequest, validateForm } = useFormIssues(validateExercise(fields));

  function handleSave() {
    if (validateForm()) saveExercise.mutate(fields);
  }

  function handleClose() {
    if (dequal(values, initialValues)) onClose();
    else setIsConfirmingClose(true);
  }

  return (
    <FullScreenModal
      title={t(exercise ? 'exercise.editTitle' : 'exercise.newTitle')}
      onClose={handleClose}
      {...editorModal.dismissalProps}
    >
      <RevealedIssueContext value={revealRequest}>
        <ScrollBody>
          <ExerciseFormFields
            values={values}
            issues={visibleIssues}
            isNew={!exercise}
            onChange={(changes) => setValues({ ...values, ...changes })}
          />
        </ScrollBody>
      </RevealedIssueContext>
      <BottomBar>
        {saveExercise.isError && <SaveErrorNotice onRetry={handleSave} />}
        <ActionButton label={t('common.save')} isBusy={saveExercise.isPending} onPress={handleSave} />
      </BottomBar>
      {isConfirmingClose && (
        <DiscardChangesDialog
          onDiscard={() => discardDialog.runAfterDismissal(onClose)}
          onCancel={() => setIsConfirmingClose(false)}
          {...discardDialog.dismissalProps}
        />
      )}
    </FullScreenModal>
  );
}
