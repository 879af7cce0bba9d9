import { getElementAt, splitIntoChunks } from '../collections';
import type { Circuit } from '../program/program';
import { buildSteps, getPlayTimeSec, type Step } from './steps';

// Above these counts, bars and labels are too narrow to read on a phone, so neighbors are merged.
const MAX_UNMERGED_STEP_COUNT = 120;
const MERGED_CHUNK_COUNT = 40;
const MAX_UNMERGED_CIRCUIT_COUNT = 10;
const MERGED_GROUP_COUNT = 5;

export interface TimelineBar {
  kind: Step['kind'];
  durationSec: number;
}

/** One circuit, or several consecutive circuits of a long program. */
export interface TimelineGroup {
  firstCircuitIndex: number;
  circuitCount: number;
  durationSec: number;
}

export interface Timeline {
  playTimeSec: number;
  workSec: number;
  restSec: number;
  /** The play time of each circuit, without the rest before the next one. */
  circuitDurationsSec: number[];
  groups: TimelineGroup[];
  bars: TimelineBar[];
}

function sumDurationOfKind(steps: readonly Step[], kind: Step['kind']): number {
  return getPlayTimeSec(steps.filter((step) => step.kind === kind));
}

function mergeIntoBars(steps: readonly Step[]): TimelineBar[] {
  return (['work', 'rest'] as const)
    .map((kind) => ({ kind, durationSec: sumDurationOfKind(steps, kind) }))
    .filter((bar) => bar.durationSec > 0);
}

function isWithinCircuit(step: Step): boolean {
  return step.kind === 'work' || step.restKind !== 'circuit';
}

export function buildTimeline(circuits: readonly Circuit[]): Timeline {
  const steps = buildSteps(circuits);
  const stepsByCircuit = circuits.map((): Step[] => []);
  for (const step of steps) getElementAt(stepsByCircuit, step.circuitIndex).push(step);

  const chunkSize = steps.length > MAX_UNMERGED_STEP_COUNT ? Math.ceil(steps.length / MERGED_CHUNK_COUNT) : 1;
  const groupSize =
    circuits.length > MAX_UNMERGED_CIRCUIT_COUNT ? Math.ceil(circuits.length / MERGED_GROUP_COUNT) : 1;
  const circuitGroups = splitIntoChunks(stepsByCircuit, groupSize);

  return {
    playTimeSec: getPlayTimeSec(steps),
    workSec: sumDurationOfKind(steps, 'work'),
    restSec: sumDurationOfKind(steps, 'rest'),
    circuitDurationsSec: stepsByCircuit.map((circuitSteps) =>
      getPlayTimeSec(circuitSteps.filter(isWithinCircuit)),
    ),
    groups: circuitGroups.map((group, groupIndex) => ({
      firstCircuitIndex: groupIndex * groupSize,
      circuitCount: group.length,
      durationSec: getPlayTimeSec(group.flat()),
    })),
    bars: circuitGroups.flatMap((group) => splitIntoChunks(group.flat(), chunkSize).flatMap(mergeIntoBars)),
  };
}
