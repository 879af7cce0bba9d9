import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useEditorActions } from '@/context/EditorContext';
import { findCommonValue } from '@/core/collections';
import type { DraftCircuit } from '@/core/draft/draft';
import type { ItemChanges } from '@/core/draft/itemEdits';
import { findMatchingPresetId, PRESET_IDS } from '@/core/draft/timingPresets';
import type { Mode } from '@/core/exercise/exercise';
import { AmountField } from '../timing/AmountField';
import { LadderField } from '../timing/LadderField';
import { ModeControl } from '../timing/ModeControl';
import { RestField } from '../timing/RestField';
import { Divider } from '../ui/Divider';
import { LabeledField } from '../ui/LabeledField';
import { RadioChips } from '../ui/RadioChips';

/** Sets the timing of every item of `circuit`. A field is empty where the items differ. */
export function CircuitTimingPanel({ circuit }: { circuit: DraftCircuit }) {
  const { t } = useTranslation();
  const { dispatchEdit } = useEditorActions();
  const amountInputRef = useRef<TextInput>(null);
  const { key: circuitKey, items } = circuit;
  const commonMode = findCommonValue(items, 'mode');
  const mode = commonMode ?? 'timed';
  const updateAllItems = (changes: ItemChanges, isTyping?: boolean) =>
    dispatchEdit({ type: 'updateAllItems', circuitKey, changes }, isTyping);

  function handleModeChange(newMode: Mode) {
    updateAllItems({ mode: newMode });
    // After the render, so that focusing selects the new mode's value.
    requestAnimationFrame(() => amountInputRef.current?.focus());
  }

  return (
    <>
      <Divider />
      <LabeledField label={t('editor.presets')}>
        <RadioChips
          label={t('editor.presets')}
          options={PRESET_IDS}
          value={findMatchingPresetId(circuit)}
          getOptionLabel={(presetId) => t(`timing.presets.${presetId}`)}
          onChange={(presetId) => dispatchEdit({ type: 'applyPreset', circuitKey, presetId })}
        />
      </LabeledField>
      <LabeledField label={t('editor.customTiming')}>
        <ModeControl value={commonMode} onChange={handleModeChange} />
      </LabeledField>
      <AmountField
        inputRef={amountInputRef}
        mode={mode}
        value={commonMode && findCommonValue(items, 'value')}
        onChange={(value, isTyping) => updateAllItems({ mode, value }, isTyping)}
      />
      {items.length > 1 && (
        <RestField
          label={t('timing.restAfterEach')}
          value={findCommonValue(items, 'restAfterSec')}
          onChange={(restAfterSec, isTyping) => updateAllItems({ restAfterSec }, isTyping)}
        />
      )}
      {circuit.rounds > 1 && (
        <LadderField
          mode={commonMode ?? 'reps'}
          stepPerRound={findCommonValue(items, 'stepPerRound') ?? 0}
          onChange={(stepPerRound, isTyping) => updateAllItems({ stepPerRound }, isTyping)}
        />
      )}
    </>
  );
}
