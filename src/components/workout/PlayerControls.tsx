import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlayerCommand } from '@/core/workout/player';
import { SPACE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

const CONTROL_SIZE = 64;

interface PlayerControlsProps {
  phase: 'ready' | 'work' | 'rest';
  isPaused: boolean;
  onCommand: (command: PlayerCommand) => void;
}

function LabeledControl(buttonProps: ComponentProps<typeof IconButton>) {
  return (
    <View style={styles.control}>
      <IconButton variant="inset" size={CONTROL_SIZE} haptic="light" {...buttonProps} />
      <AppText aria-hidden variant="caption" tone="secondary" align="center" maxFontSizeMultiplier={1}>
        {buttonProps.label}
      </AppText>
    </View>
  );
}

export function PlayerControls({ phase, isPaused, onCommand }: PlayerControlsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <LabeledControl
        icon="play-skip-back"
        label={t('common.back')}
        disabled={phase === 'ready'}
        onPress={() => onCommand('back')}
      />
      {isPaused ? (
        <LabeledControl
          icon="play"
          variant="accent"
          label={t('player.resume')}
          onPress={() => onCommand('resume')}
        />
      ) : (
        <LabeledControl icon="pause" label={t('player.pause')} onPress={() => onCommand('pause')} />
      )}
      <LabeledControl
        icon="play-skip-forward"
        label={t(phase === 'rest' ? 'player.skipRest' : 'player.skip')}
        onPress={() => onCommand('skip')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', marginHorizontal: -SPACE.sm },
  control: { flex: 1, alignItems: 'center', gap: SPACE.xs },
});
