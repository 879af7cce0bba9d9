import { useTranslation } from 'react-i18next';
import { ExerciseDetail } from '@/components/library/ExerciseDetail';
import { ExerciseLoader } from '@/components/library/ExerciseLoader';

export default function ExerciseRoute() {
  const { t } = useTranslation();
  return (
    <ExerciseLoader title={t('exercise.title')}>
      {(exercise) => <ExerciseDetail exercise={exercise} />}
    </ExerciseLoader>
  );
}
