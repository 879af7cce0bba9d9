import { useTranslation } from 'react-i18next';
import { ExerciseLoader } from '@/components/library/ExerciseLoader';
import { StudioScreen } from '@/components/studio/StudioScreen';

export default function StudioRoute() {
  const { t } = useTranslation();
  return (
    <ExerciseLoader isPersonalOnly title={t('studio.title')}>
      {(exercise) => <StudioScreen exercise={exercise} />}
    </ExerciseLoader>
  );
}
