import { useTranslation } from 'react-i18next';
import { ExercisesProvider } from '@/components/library/ExercisesProvider';
import { ImportForm } from '@/components/programs/ImportForm';

export default function ImportRoute() {
  const { t } = useTranslation();
  return (
    <ExercisesProvider title={t('transfer.importTitle')}>
      <ImportForm />
    </ExercisesProvider>
  );
}
