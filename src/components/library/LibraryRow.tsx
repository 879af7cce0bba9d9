import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { joinCaption } from '@/i18n/formatProgram';
import { ExerciseRow } from './ExerciseRow';

export function LibraryRow(props: Omit<ComponentProps<typeof ExerciseRow>, 'caption' | 'badge'>) {
  const { t } = useTranslation();
  const { muscleGroup, traits, animationId } = props.exercise;
  return (
    <ExerciseRow
      testID="library.row"
      caption={joinCaption(
        t(`muscleGroups.${muscleGroup}`),
        traits ? t(`levels.${traits.level}`) : t('exercise.personal'),
      )}
      badge={animationId === null ? t('figure.noAnimation') : undefined}
      {...props}
    />
  );
}
