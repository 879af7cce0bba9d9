export const TIMING_PRESETS = [
  { id: 'tabata', mode: 'timed', value: 20, restAfterSec: 10, rounds: 8, restBetweenRoundsSec: 10 },
  { id: 'interval40', mode: 'timed', value: 40, restAfterSec: 20, rounds: 3, restBetweenRoundsSec: 60 },
  { id: 'interval30', mode: 'timed', value: 30, restAfterSec: 30, rounds: 3, restBetweenRoundsSec: 60 },
  { id: 'interval45', mode: 'timed', value: 45, restAfterSec: 15, rounds: 3, restBetweenRoundsSec: 60 },
  { id: 'straightSets', mode: 'reps', value: 10, restAfterSec: 60, rounds: 3, restBetweenRoundsSec: 60 },
] as const;

export type TimingPreset = (typeof TIMING_PRESETS)[number];
