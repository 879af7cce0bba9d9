import { useTranslation } from 'react-i18next';
import { useImportReport } from '@/context/ImportReportContext';
import { useLocalize } from '@/hooks/ui/useLanguage';
import { Notice } from '../ui/Notice';

export function ImportReportNotice({ programId }: { programId: string }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const [report] = useImportReport();
  if (report?.programId !== programId) return null;

  const { newExercises, renamedExercises } = report;
  const renamedNames = new Set(renamedExercises.map(({ to }) => to));
  const renamed = renamedExercises.map(({ from, to }) => t('transfer.exerciseRenamed', { from, to }));
  const added = newExercises
    .map(({ fields }) => localize(fields.name))
    .filter((name) => !renamedNames.has(name))
    .map((name) => t('transfer.exerciseAdded', { name }));
  return (
    <Notice
      testID="import.report"
      tone="success"
      message={t('transfer.imported')}
      details={[...renamed, ...added]}
    />
  );
}
