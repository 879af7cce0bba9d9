import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEditorActions } from '@/context/EditorContext';
import { useExercisesById } from '@/context/ExercisesContext';
import { getExercise } from '@/core/exercise/exercise';
import { useLocalize } from '@/hooks/ui/useLanguage';
import { formatItemAmount, formatItemRest, joinCaption } from '@/i18n/formatProgram';
import { ExerciseRow } from '../library/ExerciseRow';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layoutStyles';
import { useSurfaceStyles } from '../ui/Surface';
import { DragHandle } from './DragHandle';
import { editorStyles } from './editorStyles';
import { ItemFields, type ItemFieldsProps } from './ItemFields';

interface ItemRowProps extends ItemFieldsProps {
  rowKey: string;
  isExpanded: boolean;
}

export const ItemRow = memo(function ItemRow({ rowKey, isExpanded, ...fieldProps }: ItemRowProps) {
  const { item, circuitKey, itemIndex, rounds, followedBy, issues } = fieldProps;
  const { t } = useTranslation();
  const localize = useLocalize();
  const { showOverlay, togglePanel } = useEditorActions();
  const exercise = getExercise(useExercisesById(), item.exerciseId);
  const surface = useSurfaceStyles();
  const rest =
    followedBy === 'itemRest' ? formatItemRest(t, item.restAfterSec) : t(`editor.followedBy.${followedBy}`);

  return (
    <View testID="editor.item" style={surface.middle}>
      <View style={editorStyles.rowWithHandle}>
        <ExerciseRow
          exercise={exercise}
          caption={joinCaption(formatItemAmount(t, item, rounds), rest)}
          aria-expanded={isExpanded}
          style={layout.fill}
          onPress={() => togglePanel({ type: 'item', key: item.key })}
        >
          {item.note !== '' && <Icon name="document-text-outline" size={16} tone="faint" />}
        </ExerciseRow>
        <DragHandle
          rowKey={rowKey}
          name={localize(exercise.name)}
          onPress={() => showOverlay({ type: 'moveItemMenu', location: { circuitKey, itemIndex } })}
        />
      </View>
      {/* The key resets the fields' state when the list recycles this row. */}
      {isExpanded && <ItemFields key={item.key} {...fieldProps} />}
      {!isExpanded && issues[0] && (
        <View style={editorStyles.fields}>
          <FieldError issue={issues[0]} />
        </View>
      )}
    </View>
  );
});
