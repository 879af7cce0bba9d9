import type { Step, WorkStep } from './steps';

export const READY_SEC = 5;
export const REST_EXTENSION_SEC = 15;
export const DOUBLE_TAP_INTERVAL_MS = 350;

const READY_STEP_INDEX = -1;

type Outcome = 'completed' | 'skipped';

/** All times except `wallClockMs` are offsets from the start of the workout. */
export interface PlayerState {
  /** -1 during the get-ready count, and `steps.length` once the workout is done. */
  stepIndex: number;
  isPaused: boolean;
  /** The time of the last event. */
  wallClockMs: number;
  /** Never decreases, even if the wall clock is set back. */
  elapsedMs: number;
  /** Null when the step ends on a tap. */
  deadlineMs: number | null;
  /** The time of the last accepted `complete` or `skip` event. */
  lastAdvanceMs: number;
  /** One outcome for each work step before `stepIndex`. */
  outcomes: readonly Outcome[];
}

export type PlayerCommand = 'tick' | 'pause' | 'resume' | 'complete' | 'skip' | 'back' | 'extendRest';

export interface PlayerEvent {
  command: PlayerCommand;
  nowMs: number;
  /** The step that was on screen. A command for a step that has since ended is ignored. */
  stepIndex: number;
}

export function createPlayerState(nowMs: number): PlayerState {
  return {
    stepIndex: READY_STEP_INDEX,
    isPaused: false,
    wallClockMs: nowMs,
    elapsedMs: 0,
    deadlineMs: READY_SEC * 1000,
    lastAdvanceMs: -Infinity,
    outcomes: [],
  };
}

export function getPhase(steps: readonly Step[], state: PlayerState) {
  if (state.stepIndex === steps.length) return 'done';
  if (state.isPaused) return 'paused';
  return steps[state.stepIndex]?.kind ?? 'ready';
}

export function getRemainingMs({ deadlineMs, elapsedMs }: PlayerState): number | null {
  return deadlineMs === null ? null : deadlineMs - elapsedMs;
}

export function getRemainingSec(state: PlayerState): number | null {
  const remainingMs = getRemainingMs(state);
  return remainingMs === null ? null : Math.ceil(remainingMs / 1000);
}

export function countOutcomes(outcomes: PlayerState['outcomes']) {
  const skippedCount = outcomes.filter((outcome) => outcome === 'skipped').length;
  return { completedCount: outcomes.length - skippedCount, skippedCount };
}

/** Returns the work step at `stepIndex` or, during a rest or the get-ready count, the next one. */
export function getFeaturedStep(steps: readonly Step[], stepIndex: number): WorkStep {
  const step = [steps[stepIndex], steps[stepIndex + 1]].find((candidate) => candidate?.kind === 'work');
  if (!step) throw new RangeError(`no work step is at or directly after stepIndex ${stepIndex}`);
  return step;
}

function getDeadlineMs(step: Step | undefined, startMs: number): number | null {
  if (!step || (step.kind === 'work' && step.item.mode === 'reps')) return null;
  return startMs + step.durationSec * 1000;
}

/** Moves the clock to `nowMs` and passes every deadline up to it. */
function advanceClock(steps: readonly Step[], state: PlayerState, nowMs: number): PlayerState {
  const gapMs = Math.max(0, nowMs - state.wallClockMs);
  const next = { ...state, wallClockMs: nowMs, elapsedMs: state.elapsedMs + gapMs };
  if (next.deadlineMs === null) return next;
  if (next.isPaused) return { ...next, deadlineMs: next.deadlineMs + gapMs };
  if (next.deadlineMs > next.elapsedMs) return next;

  const outcomes = [...state.outcomes];
  while (next.deadlineMs !== null && next.deadlineMs <= next.elapsedMs) {
    if (steps[next.stepIndex]?.kind === 'work') outcomes.push('completed');
    next.stepIndex += 1;
    if (next.stepIndex === steps.length) next.elapsedMs = next.deadlineMs;
    next.deadlineMs = getDeadlineMs(steps[next.stepIndex], next.deadlineMs);
  }
  return { ...next, outcomes };
}

function enterStep(steps: readonly Step[], state: PlayerState, stepIndex: number): PlayerState {
  return { ...state, stepIndex, deadlineMs: getDeadlineMs(steps[stepIndex], state.elapsedMs) };
}

function isDoubleTap(state: PlayerState): boolean {
  return state.elapsedMs - state.lastAdvanceMs < DOUBLE_TAP_INTERVAL_MS;
}

/** Ends the current step on a tap. Only a work step records `outcome`. */
function endStep(steps: readonly Step[], state: PlayerState, outcome: Outcome): PlayerState {
  if (isDoubleTap(state)) return state;

  const outcomes = steps[state.stepIndex]?.kind === 'work' ? [...state.outcomes, outcome] : state.outcomes;
  const skipsNextRest = outcome === 'skipped' && steps[state.stepIndex + 1]?.kind === 'rest';
  const nextIndex = state.stepIndex + (skipsNextRest ? 2 : 1);
  return enterStep(steps, { ...state, outcomes, lastAdvanceMs: state.elapsedMs }, nextIndex);
}

function returnToPreviousWork(steps: readonly Step[], state: PlayerState): PlayerState {
  if (state.stepIndex <= 0) return enterStep(steps, state, state.stepIndex);

  const previousIndex = state.stepIndex - (steps[state.stepIndex - 1]?.kind === 'rest' ? 2 : 1);
  return enterStep(steps, { ...state, outcomes: state.outcomes.slice(0, -1) }, previousIndex);
}

function extendRest(steps: readonly Step[], state: PlayerState): PlayerState {
  if (steps[state.stepIndex]?.kind !== 'rest' || state.deadlineMs === null) return state;
  // The button appears where Done was, under the second tap of a double tap.
  if (isDoubleTap(state)) return state;
  return { ...state, deadlineMs: state.deadlineMs + REST_EXTENSION_SEC * 1000 };
}

export function reducePlayer(steps: readonly Step[], previous: PlayerState, event: PlayerEvent): PlayerState {
  if (getPhase(steps, previous) === 'done') return previous;

  const state = advanceClock(steps, previous, event.nowMs);
  if (event.command === 'pause') return { ...state, isPaused: true };
  if (event.command === 'resume') return { ...state, isPaused: false };
  if (event.stepIndex !== state.stepIndex) return state;

  switch (event.command) {
    case 'tick':
      return state;
    case 'complete':
      return endStep(steps, state, 'completed');
    case 'skip':
      return endStep(steps, state, 'skipped');
    case 'back':
      return returnToPreviousWork(steps, state);
    case 'extendRest':
      return extendRest(steps, state);
  }
}
