import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useExercisesById } from '@/context/ExercisesContext';
import { estimateDurationSec } from '@/core/program/duration';
import type { ProgramContent } from '@/core/program/program';
import { listTemplates } from '@/data/programTemplates';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { formatEstimate, joinCaption } from '@/i18n/formatProgram';
import { SPACE } from '@/theme/metrics';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

interface TemplateSheetProps {
  onPick: (template: ProgramContent) => void;
  onClose: () => void;
}

export function TemplateSheet({ onPick, onClose }: TemplateSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const exercisesById = useExercisesById();
  const [templates] = useState(() => listTemplates(language, [...exercisesById.values()]));

  return (
    <Sheet title={t('editor.templates')} onClose={onClose}>
      {templates.map(({ id, level, content }) => {
        const caption = joinCaption(
          t(`levels.${level}`),
          formatEstimate(t, estimateDurationSec(content.circuits)),
        );
        return (
          <View key={id}>
            <Divider />
            <Touchable
              label={`${content.name}, ${caption}`}
              accessibilityHint={content.notes}
              haptic="light"
              style={styles.row}
              onPress={() => onPick(content)}
            >
              <AppText variant="bodyStrong">{content.name}</AppText>
              <AppText variant="captionStrong" tone="accent">
                {caption}
              </AppText>
              <AppText variant="caption" tone="secondary">
                {content.notes}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: SPACE.sm + SPACE.xs },
});
