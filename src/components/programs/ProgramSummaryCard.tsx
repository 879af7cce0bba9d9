import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProgramSummary } from '@/core/program/program';
import { formatDay } from '@/i18n/formatDate';
import { formatEstimate } from '@/i18n/formatProgram';
import { SPACE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { IconCaption } from '../ui/IconCaption';
import { layout } from '../ui/layoutStyles';
import { useSurfaceStyles } from '../ui/Surface';
import { Touchable } from '../ui/Touchable';
import { OriginIcon } from './OriginIcon';

interface ProgramSummaryCardProps {
  program: ProgramSummary;
  onOpenMenu: (program: ProgramSummary) => void;
}

export const ProgramSummaryCard = memo(function ProgramSummaryCard({
  program,
  onOpenMenu,
}: ProgramSummaryCardProps) {
  const { t } = useTranslation();
  const surface = useSurfaceStyles();
  const { name, origin, lastDoneAt } = program;
  const circuitCount = t('programs.circuitCount', { count: program.circuitCount });
  const estimate = formatEstimate(t, program.estimatedSec);
  const lastDone = lastDoneAt
    ? t('programs.lastDone', { day: formatDay(t, lastDoneAt) })
    : t('programs.neverDone');
  const muscleGroups = program.muscleGroups.map((group) => t(`muscleGroups.${group}`));

  return (
    <View style={styles.container}>
      <Touchable
        testID="programs.card"
        label={[
          name,
          circuitCount,
          estimate,
          ...muscleGroups,
          lastDone,
          t(`programs.origins.${origin}`),
        ].join(', ')}
        haptic="light"
        style={[surface.whole, layout.column]}
        onPress={() => router.navigate(`/programs/${program.id}`)}
        onLongPress={() => onOpenMenu(program)}
      >
        <View style={[layout.row, styles.title]}>
          <OriginIcon origin={origin} />
          <AppText variant="bodyStrong" numberOfLines={2} style={layout.shrink}>
            {name}
          </AppText>
        </View>
        <View style={[layout.wrapRow, styles.badges]}>
          {muscleGroups.map((group) => (
            <Badge key={group} text={group} />
          ))}
        </View>
        <View style={layout.wrapRow}>
          <IconCaption icon="time-outline" tone="accent" text={estimate} />
          <IconCaption icon="repeat-outline" text={circuitCount} />
          <IconCaption icon="calendar-clear-outline" text={lastDone} />
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        tone="secondary"
        label={t('common.optionsFor', { name })}
        style={styles.menuButton}
        onPress={() => onOpenMenu(program)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingBottom: SPACE.sm + SPACE.xs },
  title: { paddingRight: SPACE.xl },
  badges: { gap: SPACE.xs },
  menuButton: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});
