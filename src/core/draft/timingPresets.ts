import type { Circuit, CircuitItem } from '../program/program';

export const PRESET_IDS = ['tabata', 'interval40', 'interval30', 'interval45', 'straightSets'] as const;
export type PresetId = (typeof PRESET_IDS)[number];

type TimingPreset = Pick<CircuitItem, 'mode' | 'value' | 'restAfterSec'> &
  Pick<Circuit, 'rounds' | 'restBetweenRoundsSec'>;

export const TIMING_PRESETS: Record<PresetId, TimingPreset> = {
  tabata: { mode: 'timed', value: 20, restAfterSec: 10, rounds: 8, restBetweenRoundsSec: 10 },
  interval40: { mode: 'timed', value: 40, restAfterSec: 20, rounds: 3, restBetweenRoundsSec: 60 },
  interval30: { mode: 'timed', value: 30, restAfterSec: 30, rounds: 3, restBetweenRoundsSec: 60 },
  interval45: { mode: 'timed', value: 45, restAfterSec: 15, rounds: 3, restBetweenRoundsSec: 60 },
  straightSets: { mode: 'reps', value: 10, restAfterSec: 60, rounds: 3, restBetweenRoundsSec: 60 },
};

function matchesPreset(circuit: Circuit, preset: TimingPreset): boolean {
  return (
    circuit.rounds === preset.rounds &&
    circuit.restBetweenRoundsSec === preset.restBetweenRoundsSec &&
    circuit.items.every(
      (item) =>
        item.mode === preset.mode &&
        item.value === preset.value &&
        (circuit.items.length === 1 || item.restAfterSec === preset.restAfterSec) &&
        item.stepPerRound === 0,
    )
  );
}

export function findMatchingPresetId(circuit: Circuit): PresetId | null {
  return PRESET_IDS.find((presetId) => matchesPreset(circuit, TIMING_PRESETS[presetId])) ?? null;
}
