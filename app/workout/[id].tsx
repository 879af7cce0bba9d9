import { useTranslation } from 'react-i18next';
import { ProgramLoader } from '@/components/programs/ProgramLoader';
import { WorkoutSession } from '@/components/workout/WorkoutSession';

export default function WorkoutRoute() {
  const { t } = useTranslation();
  return (
    <ProgramLoader title={t('player.title')}>
      {(program) => <WorkoutSession program={program} />}
    </ProgramLoader>
  );
}
