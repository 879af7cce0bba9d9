import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Exercise } from '@/core/exercise/exercise';
import { useLocalize } from '@/hooks/ui/useLanguage';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layoutStyles';
import { LibraryRow } from './LibraryRow';

const MARK_SIZE = 28;

interface PickerRowProps {
  exercise: Exercise;
  /** -1 when not selected, undefined in a single-choice picker. */
  selectionIndex: number | undefined;
  onPick: (exercise: Exercise) => void;
  onShowDemo: (exercise: Exercise) => void;
}

export const PickerRow = memo(function PickerRow({
  exercise,
  selectionIndex,
  onPick,
  onShowDemo,
}: PickerRowProps) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const styles = useStyles();
  const isCheckbox = selectionIndex !== undefined;
  const isSelected = isCheckbox && selectionIndex >= 0;

  return (
    <View style={styles.row}>
      <LibraryRow
        exercise={exercise}
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isCheckbox ? isSelected : undefined}
        haptic="selection"
        style={layout.fill}
        onPress={() => onPick(exercise)}
      >
        {isCheckbox && (
          <View style={[styles.mark, isSelected && styles.selectedMark]}>
            <AppText variant="captionStrong" tone="onAccent" maxFontSizeMultiplier={1}>
              {isSelected && selectionIndex + 1}
            </AppText>
          </View>
        )}
      </LibraryRow>
      <IconButton
        icon="eye-outline"
        tone="secondary"
        label={t('picker.showDemo', { name: localize(exercise.name) })}
        onPress={() => onShowDemo(exercise)}
      />
    </View>
  );
});

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginRight: -SPACE.sm },
  mark: {
    minWidth: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: palette.fieldBorder,
    borderRadius: RADIUS.pill,
  },
  selectedMark: { borderColor: palette.accentFill, backgroundColor: palette.accentFill },
}));
