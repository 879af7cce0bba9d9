import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useExercisesById } from '@/context/ExercisesContext';
import { createRefineRequest, getShownContent } from '@/core/ai/programPreview';
import { useProgramGenerator, type ProgramGenerator } from '@/hooks/ai/useProgramGenerator';
import { useLeaveGuard } from '@/hooks/ui/useLeaveGuard';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { DiscardChangesDialog } from '../ui/DiscardChangesDialog';
import { PreviewScreen } from './PreviewScreen';
import { RevisionForm } from './RevisionForm';

interface GeneratorFlowProps {
  renderRequestForm: (generator: ProgramGenerator) => ReactNode;
}

/** Holds the generator's state above the leave guard, whose updates then do not render the preview again. */
export function GeneratorFlow({ renderRequestForm }: GeneratorFlowProps) {
  const generator = useProgramGenerator(useLocalSearchParams().via === 'chat');
  return <GeneratorViews generator={generator} renderRequestForm={renderRequestForm} />;
}

/** The request, preview and refine views. Once there is a result, Back from a form returns to the preview. */
function GeneratorViews({
  generator,
  renderRequestForm,
}: GeneratorFlowProps & { generator: ProgramGenerator }) {
  const { t } = useTranslation();
  const library = useExercisesById();
  const { view, preview } = generator;
  const hasUnsavedWork = preview !== undefined || generator.adjustInstruction.trim() !== '';
  const leaveGuard = useLeaveGuard(hasUnsavedWork, (cancelLeave) => {
    if (!preview || view === 'preview') return;
    cancelLeave();
    generator.showView('preview');
  });

  const { allowLeave } = leaveGuard;
  const openInEditor = useCallback(
    (programId: string) => {
      allowLeave();
      router.replace(`/programs/${programId}/edit`);
    },
    [allowLeave],
  );

  if (!preview || view === 'request') {
    return (
      <>
        {renderRequestForm(generator)}
        {leaveGuard.isConfirming && (
          <DiscardChangesDialog onDiscard={leaveGuard.confirmLeave} onCancel={leaveGuard.cancelLeave} />
        )}
      </>
    );
  }
  if (view === 'refine') {
    return (
      <RevisionForm
        generator={generator}
        title={t('ai.refine')}
        submitLabel={t('ai.refine')}
        intro={t('generator.refineIntro', { name: getShownContent(preview).name })}
        instruction={generator.refineInstruction}
        onInstructionChange={generator.setRefineInstruction}
        createRequest={(instruction) => createRefineRequest(preview, library, instruction)}
      />
    );
  }
  return (
    <>
      <PreviewScreen generator={generator} preview={preview} onSaved={openInEditor} />
      {leaveGuard.isConfirming && (
        <ConfirmDialog
          title={t('generator.leaveTitle')}
          message={t('generator.leaveMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={leaveGuard.confirmLeave}
          onCancel={leaveGuard.cancelLeave}
        />
      )}
    </>
  );
}
