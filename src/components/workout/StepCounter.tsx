import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatClock } from '@/core/text/formatClock';
import { REST_EXTENSION_SEC, type PlayerCommand } from '@/core/workout/player';
import { formatAmount } from '@/i18n/formatProgram';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACE } from '@/theme/metrics';
import { FIXED_LAYOUT_FONT_SCALE } from '@/theme/textStyles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layoutStyles';
import { ToggleChip } from '../ui/ToggleChip';
import { Touchable } from '../ui/Touchable';

const COUNTER_HEIGHT = 104;

interface StepCounterProps {
  phase: 'ready' | 'work' | 'rest';
  /** Null in a reps step. */
  remainingSec: number | null;
  reps: number;
  isPaused: boolean;
  onCommand: (command: PlayerCommand) => void;
}

/** The countdown or, in a reps step, the target and its Done area. */
export function StepCounter({ phase, remainingSec, reps, isPaused, onCommand }: StepCounterProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (remainingSec === null) {
    const target = formatAmount(t, 'reps', reps);
    return (
      <Touchable
        key="done"
        label={t('player.done')}
        accessibilityHint={target}
        haptic="success"
        disabled={isPaused}
        style={[styles.counter, styles.doneArea]}
        onPress={() => onCommand('complete')}
      >
        <AppText testID="player.target" variant="display" tone="onAccent">
          {target}
        </AppText>
        <View style={layout.row}>
          <Icon name="checkmark-circle" size={24} tone="onAccent" />
          <AppText variant="heading" tone="onAccent">
            {t('player.done')}
          </AppText>
        </View>
      </Touchable>
    );
  }

  const runningTone = phase === 'work' ? 'main' : 'rest';
  const timer = (
    <AppText testID="player.timer" role="timer" variant="timer" tone={isPaused ? 'warning' : runningTone}>
      {formatClock(remainingSec)}
    </AppText>
  );

  if (phase === 'ready') {
    return (
      <Touchable label={t('player.startNow')} style={styles.counter} onPress={() => onCommand('complete')}>
        {timer}
        <AppText variant="captionStrong" tone="accent" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          {t('player.startNow')}
        </AppText>
      </Touchable>
    );
  }
  return (
    <View style={[styles.counter, styles.timerRow]}>
      {timer}
      {phase === 'rest' && (
        <ToggleChip
          role="button"
          label={t('player.extendRest', { seconds: REST_EXTENSION_SEC })}
          onPress={() => onCommand('extendRest')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  counter: { minHeight: COUNTER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  timerRow: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', columnGap: SPACE.md },
  doneArea: { borderRadius: RADIUS.sheet, backgroundColor: palette.accentFill },
}));
