import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatClock } from '@/core/text/formatClock';
import { countOutcomes, DOUBLE_TAP_INTERVAL_MS, type PlayerState } from '@/core/workout/player';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { navigateBack } from '@/lib/navigation';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACE } from '@/theme/metrics';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { BottomBar } from '../ui/BottomBar';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layoutStyles';
import { SaveErrorNotice } from '../ui/SaveErrorNotice';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { Surface } from '../ui/Surface';

interface SummaryScreenProps {
  programName: string;
  state: PlayerState;
  hasLogFailed: boolean;
  onRetryLog: () => void;
}

export function SummaryScreen({ programName, state, hasLogFailed, onRetryLog }: SummaryScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { completedCount, skippedCount } = countOutcomes(state.outcomes);
  const statistics = [
    { name: 'time', value: formatClock(state.elapsedMs / 1000) },
    { name: 'completed', value: completedCount },
    { name: 'skipped', value: skippedCount },
  ] as const;
  useAnnouncement(t('summary.title'));

  // Finish appears where Skip was, under the second tap of a double tap.
  const [canFinish, setCanFinish] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setCanFinish(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Screen>
      <ScrollBody>
        <View style={styles.content}>
          <View style={styles.checkCircle}>
            <Icon name="checkmark" size={56} tone="success" />
          </View>
          <View style={layout.tightColumn}>
            <AppText role="heading" variant="title" align="center">
              {t('summary.title')}
            </AppText>
            <AppText tone="secondary" align="center">
              {programName}
            </AppText>
          </View>
          <Surface style={layout.tileRow}>
            {statistics.map(({ name, value }) => (
              <View key={name} accessible style={styles.statistic}>
                <AppText testID={`summary.${name}`} variant="title" tone="accent">
                  {value}
                </AppText>
                <AppText variant="caption" tone="secondary">
                  {t(`summary.${name}`)}
                </AppText>
              </View>
            ))}
          </Surface>
        </View>
      </ScrollBody>
      <BottomBar>
        {hasLogFailed && <SaveErrorNotice onRetry={onRetryLog} />}
        <ActionButton label={t('summary.finish')} disabled={!canFinish} onPress={navigateBack} />
      </BottomBar>
    </Screen>
  );
}

const useStyles = createStyleHook((palette) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg },
  checkCircle: {
    width: 104,
    height: 104,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: palette.text.success,
    borderRadius: RADIUS.pill,
  },
  statistic: { flexGrow: 1, alignItems: 'center' },
}));
