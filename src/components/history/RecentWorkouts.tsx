import { useTranslation } from 'react-i18next';
import { useRecentWorkouts } from '@/hooks/data/historyQueries';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { WorkoutLogSummary } from './WorkoutLogSummary';

export function RecentWorkouts({ programId }: { programId: string }) {
  const { t } = useTranslation();
  const { data: logs, isError } = useRecentWorkouts(programId);
  return (
    <Section title={t('history.recent')}>
      {logs?.map((log) => (
        <WorkoutLogSummary key={log.id} log={log} />
      ))}
      {(isError || logs?.length === 0) && (
        <AppText variant="label" tone="secondary">
          {t(isError ? 'faults.load.title' : 'history.noneForProgram')}
        </AppText>
      )}
    </Section>
  );
}
