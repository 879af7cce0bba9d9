import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HistoryEntry } from '@/core/workout/sessionLog';
import { formatDayAndTime } from '@/i18n/formatDate';
import { SPACE } from '@/theme/metrics';
import { useSurfaceStyles } from '../ui/Surface';
import { Touchable } from '../ui/Touchable';
import { formatLogOutcome, WorkoutLogSummary } from './WorkoutLogSummary';

export function HistoryCard({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  const surface = useSurfaceStyles();
  const summary = <WorkoutLogSummary log={entry} title={entry.programName ?? t('history.deletedProgram')} />;

  return (
    <View testID="history.row" style={styles.container}>
      {entry.programName === null ? (
        <View accessible style={surface.whole}>
          {summary}
        </View>
      ) : (
        <Touchable
          label={[entry.programName, formatDayAndTime(t, entry.startedAt), formatLogOutcome(t, entry)].join(
            ', ',
          )}
          style={surface.whole}
          onPress={() => router.navigate(`/programs/${entry.programId}`)}
        >
          {summary}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACE.sm },
});
