import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Exercise } from '@/core/exercise/exercise';
import { useLocalize } from '@/hooks/ui/useLanguage';
import { SPACE } from '@/theme/metrics';
import { ExerciseThumbnail } from '../figure/ExerciseThumbnail';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { layout } from '../ui/layoutStyles';
import { Touchable, type TouchableProps } from '../ui/Touchable';

interface ExerciseRowProps extends PropsWithChildren<Omit<TouchableProps, 'label' | 'children'>> {
  exercise: Exercise;
  caption: string;
  note?: string;
  badge?: string;
}

/** A pressable row with an exercise's picture and name. `children` trail the text. */
export function ExerciseRow({
  exercise,
  caption,
  note,
  badge,
  style,
  children,
  ...touchableProps
}: ExerciseRowProps) {
  const name = useLocalize()(exercise.name);
  const label = [name, caption, badge, note].filter(Boolean).join(', ');
  return (
    <Touchable label={label} haptic="light" style={[styles.row, style]} {...touchableProps}>
      <ExerciseThumbnail exercise={exercise} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <View style={styles.caption}>
          <AppText variant="caption" tone="secondary" style={layout.shrink}>
            {caption}
          </AppText>
          {badge !== undefined && <Badge text={badge} />}
        </View>
        {Boolean(note) && (
          <AppText variant="caption" tone="faint" style={styles.note}>
            {note}
          </AppText>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm + SPACE.xs, paddingVertical: SPACE.sm },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  note: { fontStyle: 'italic' },
});
