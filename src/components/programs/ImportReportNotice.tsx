import { useTranslation } from 'react-i18next';
import { useImportReport } from '@/context/ImportReportContext';
import { useLocalize } from '@/hooks/ui/useLanguage';
import { Notice } from '../ui/Notice';

export function ImportReportNotice({ programId }: { programId: string }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const [report] = useImportReport();
  if (report?.programId !== programId) return null;

  const addedNames = report.newExercises.map(({ fields }) => localize(fields.name));
  const added = addedNames.length > 0 ? [t('transfer.exercisesAdded', { names: addedNames.join(', ') })] : [];
  const renamed = report.renamedExercises.map(({ from, to }) => t('transfer.exerciseRenamed', { from, to }));
  return <Notice tone="success" message={t('transfer.imported')} details={[...added, ...renamed]} />;
}
