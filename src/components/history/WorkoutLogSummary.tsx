import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '@/core/text/formatClock';
import type { SessionLog } from '@/core/workout/sessionLog';
import { formatDayAndTime } from '@/i18n/formatDate';
import { joinCaption } from '@/i18n/formatProgram';
import { SPACE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layoutStyles';

export function formatLogOutcome(t: TFunction, log: SessionLog): string {
  return joinCaption(
    t(`history.statuses.${log.status}`),
    formatClock((Date.parse(log.endedAt) - Date.parse(log.startedAt)) / 1000),
    t('history.completedCount', { count: log.completedCount }),
    log.skippedCount > 0 && t('history.skippedCount', { count: log.skippedCount }),
  );
}

export function WorkoutLogSummary({ log, title }: { log: SessionLog; title?: string }) {
  const { t } = useTranslation();
  const isFinished = log.status === 'finished';
  return (
    <View style={styles.row}>
      <Icon
        name={isFinished ? 'checkmark-circle-outline' : 'stop-circle-outline'}
        size={28}
        tone={isFinished ? 'success' : 'warning'}
      />
      <View style={layout.fill}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant="label">{formatDayAndTime(t, log.startedAt)}</AppText>
        <AppText variant="caption" tone="secondary">
          {formatLogOutcome(t, log)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm + SPACE.xs },
});
