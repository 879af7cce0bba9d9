import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Mode } from '@/core/exercise/exercise';
import { LIMITS } from '@/core/limits';
import { layout } from '../ui/layoutStyles';
import { NumberField } from '../ui/NumberField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';
import { STEPPER_INCREMENTS } from './AmountField';

const DIRECTIONS = ['down', 'up'] as const;
type Direction = (typeof DIRECTIONS)[number];

interface LadderFieldProps {
  mode: Mode;
  stepPerRound: number;
  error?: ReactElement;
  onChange: (stepPerRound: number, isTyping: boolean) => void;
}

function getDirection(stepPerRound: number): Direction | null {
  if (stepPerRound === 0) return null;
  return stepPerRound > 0 ? 'up' : 'down';
}

/** Edits a signed step as a direction and a size, because phone number pads have no minus key. */
export function LadderField({ mode, stepPerRound, error, onChange }: LadderFieldProps) {
  const { t } = useTranslation();
  // Keeps the fields open while the size is emptied for typing.
  const [directionAtZero, setDirectionAtZero] = useState<Direction | null>(null);
  const direction = getDirection(stepPerRound) ?? directionAtZero;
  const size = Math.abs(stepPerRound);

  function changeStep(newDirection: Direction | null, newSize: number, isTyping = false) {
    setDirectionAtZero(newSize === 0 ? newDirection : null);
    onChange(newDirection === 'down' && newSize > 0 ? -newSize : newSize, isTyping);
  }

  return (
    <View style={layout.column}>
      <SwitchRow
        label={t('timing.ladder')}
        hint={t('timing.ladderHint')}
        value={direction !== null}
        onChange={(isOn) => (isOn ? changeStep('down', STEPPER_INCREMENTS[mode]) : changeStep(null, 0))}
      />
      {direction && (
        <>
          <SegmentedControl
            label={t('timing.ladderDirection')}
            options={DIRECTIONS}
            value={direction}
            getOptionLabel={(option) => t(`timing.directions.${option}`)}
            onChange={(option) => changeStep(option, size)}
          />
          <NumberField
            label={t('timing.changePerRound')}
            value={size}
            range={{ min: 1, max: LIMITS[mode].max }}
            step={STEPPER_INCREMENTS[mode]}
            error={error}
            onChange={(newSize, isTyping) => changeStep(direction, newSize, isTyping)}
          />
        </>
      )}
    </View>
  );
}
