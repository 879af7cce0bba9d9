import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getElementAt } from '@/core/collections';
import type { Circuit } from '@/core/program/program';
import type { WorkStep } from '@/core/workout/steps';
import { useSettings, useUpdateSettings } from '@/hooks/data/useSettings';
import { joinCaption } from '@/i18n/formatProgram';
import { navigateBack } from '@/lib/navigation';
import { SPACE } from '@/theme/metrics';
import { FIXED_LAYOUT_FONT_SCALE } from '@/theme/textStyles';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layoutStyles';
import { ProgressBar } from '../ui/ProgressBar';

interface PlayerHeaderProps {
  circuits: Circuit[];
  step: WorkStep;
  percentDone: number;
}

export const PlayerHeader = memo(function PlayerHeader({ circuits, step, percentDone }: PlayerHeaderProps) {
  const { t } = useTranslation();
  const { soundOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const circuit = getElementAt(circuits, step.circuitIndex);
  const textProps = {
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: FIXED_LAYOUT_FONT_SCALE,
  } as const;

  return (
    <View>
      <View style={styles.bar}>
        <IconButton icon="close" label={t('player.exit')} onPress={navigateBack} />
        <View accessible testID="player.position" style={layout.fill}>
          <AppText variant="caption" tone="secondary" {...textProps}>
            {joinCaption(
              t('player.circuitPosition', { number: step.circuitIndex + 1, total: circuits.length }),
              circuit.name,
            )}
          </AppText>
          <AppText variant="bodyStrong" {...textProps}>
            {t('player.roundPosition', { number: step.round, total: circuit.rounds })}
          </AppText>
        </View>
        <IconButton
          icon={soundOn ? 'volume-high-outline' : 'volume-mute-outline'}
          role="switch"
          aria-checked={soundOn}
          label={t('settings.sound')}
          onPress={() => updateSettings.mutate({ soundOn: !soundOn })}
        />
      </View>
      <View style={layout.gutter}>
        <ProgressBar label={t('player.progress')} percent={percentDone} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
});
