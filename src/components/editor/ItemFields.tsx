import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEditorActions } from '@/context/EditorContext';
import type { DraftItem } from '@/core/draft/draft';
import type { ItemChanges, ItemLocation } from '@/core/draft/itemEdits';
import type { ValidationIssue } from '@/core/validation/issue';
import { AmountField } from '../timing/AmountField';
import { LadderField } from '../timing/LadderField';
import { ModeControl } from '../timing/ModeControl';
import { RestField } from '../timing/RestField';
import { ActionButton } from '../ui/ActionButton';
import { Divider } from '../ui/Divider';
import { renderFieldError } from '../ui/FieldError';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';
import { editorStyles } from './editorStyles';

export interface ItemFieldsProps extends ItemLocation {
  item: DraftItem;
  rounds: number;
  isOnlyItem: boolean;
  /** What plays after the item. The last item of a round never plays its own rest. */
  followedBy: 'itemRest' | 'roundRest' | 'circuitEnd';
  issues: readonly ValidationIssue[];
}

export function ItemFields({
  item,
  circuitKey,
  itemIndex,
  rounds,
  isOnlyItem,
  followedBy,
  issues,
}: ItemFieldsProps) {
  const { t } = useTranslation();
  const { dispatchEdit, showOverlay, togglePanel } = useEditorActions();
  const location = { circuitKey, itemIndex };
  const updateItem = (changes: ItemChanges, isTyping?: boolean) =>
    dispatchEdit({ type: 'updateItem', location, changes }, isTyping);

  function handleDuplicate() {
    dispatchEdit({ type: 'duplicateItem', location });
    // The open fields would push the copy off the screen.
    togglePanel({ type: 'item', key: item.key });
  }

  return (
    <View style={editorStyles.fields}>
      <ModeControl value={item.mode} onChange={(mode) => updateItem({ mode })} />
      <AmountField
        mode={item.mode}
        value={item.value}
        error={renderFieldError(issues, 'value')}
        onChange={(value, isTyping) => updateItem({ value }, isTyping)}
      />
      {!isOnlyItem && (
        <RestField
          label={t('timing.restAfter')}
          unusedReason={followedBy === 'itemRest' ? undefined : t(`editor.unusedItemRest.${followedBy}`)}
          value={item.restAfterSec}
          error={renderFieldError(issues, 'restAfterSec')}
          onChange={(restAfterSec, isTyping) => updateItem({ restAfterSec }, isTyping)}
        />
      )}
      <SwitchRow
        label={t('timing.eachSide')}
        hint={t('timing.eachSideHint')}
        value={item.eachSide}
        onChange={(eachSide) => updateItem({ eachSide })}
      />
      {(rounds > 1 || item.stepPerRound !== 0) && (
        <LadderField
          mode={item.mode}
          stepPerRound={item.stepPerRound}
          error={renderFieldError(issues, 'stepPerRound')}
          onChange={(stepPerRound, isTyping) => updateItem({ stepPerRound }, isTyping)}
        />
      )}
      <TextField
        label={t('editor.itemNote')}
        placeholder={t('editor.itemNotePlaceholder')}
        value={item.note}
        error={renderFieldError(issues, 'note')}
        onChangeText={(note) => updateItem({ note }, true)}
      />
      <View style={styles.actions}>
        <ActionButton
          variant="text"
          icon="swap-horizontal-outline"
          label={t('editor.swap')}
          onPress={() => showOverlay({ type: 'swapExercise', location })}
        />
        <ActionButton
          variant="text"
          icon="copy-outline"
          label={t('common.duplicate')}
          onPress={handleDuplicate}
        />
        <ActionButton
          variant="text"
          icon="trash-outline"
          label={t('common.delete')}
          onPress={() => dispatchEdit({ type: 'deleteItem', location })}
        />
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
