import { useTranslation } from 'react-i18next';
import { getShownContent, type ProgramPreview } from '@/core/ai/programPreview';
import { listWarnings } from '@/core/ai/programWarnings';
import { getExercise, type ExercisesById } from '@/core/exercise/exercise';
import { useLocalize } from '@/hooks/ui/useLanguage';
import { formatProgramChange, formatProgramWarning, formatTargetTime } from '@/i18n/formatAi';
import { joinCaption } from '@/i18n/formatProgram';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';

interface CheckReportProps {
  preview: ProgramPreview;
  exercisesById: ExercisesById;
  onToggleChanges: () => void;
}

/** What the on-device checks changed, and what they could not fix or check. */
export function CheckReport({ preview, exercisesById, onToggleChanges }: CheckReportProps) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { target, changes, checked, shownVersion } = preview;
  const getName = (exerciseId: string) => localize(getExercise(exercisesById, exerciseId).name);
  const warnings = listWarnings(getShownContent(preview), target, exercisesById);
  const areChangesApplied = shownVersion === 'checked';
  const targetSummary = joinCaption(
    formatTargetTime(t, target.minutes),
    t(`levels.${target.level}`),
    ...target.restrictions.map((restriction) => t(`generator.restrictions.${restriction}`)),
  );

  return (
    <>
      {warnings.length === 0 ? (
        <Notice tone="success" message={t('generator.fitsRequest')} details={[targetSummary]} />
      ) : (
        <Notice
          testID="generator.warnings"
          tone="warning"
          message={t('generator.warningsTitle')}
          details={warnings.map((warning) => formatProgramWarning(t, warning, target.minutes, getName))}
        />
      )}
      {changes.length > 0 && (
        <Notice
          testID="generator.changes"
          tone="accent"
          message={
            areChangesApplied
              ? t('generator.changeCount', { count: changes.length })
              : t('generator.showingOriginal')
          }
          details={
            areChangesApplied
              ? changes.map((change) => formatProgramChange(t, change, checked.circuits, getName))
              : []
          }
        >
          <ActionButton
            variant="text"
            icon={areChangesApplied ? 'arrow-undo-outline' : 'arrow-redo-outline'}
            label={t(areChangesApplied ? 'generator.undoChanges' : 'generator.applyChanges')}
            onPress={onToggleChanges}
          />
        </Notice>
      )}
    </>
  );
}
