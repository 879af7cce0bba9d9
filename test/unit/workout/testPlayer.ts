import {
  countOutcomes,
  createPlayerState,
  getPhase,
  getRemainingSec,
  READY_SEC,
  reducePlayer,
} from '@/core/workout/player';
import { selectSound } from '@/core/workout/sounds';
import { buildSteps } from '@/core/workout/steps';

/** Drives the player's state machine with a simulated wall clock and records its sounds. */
export class TestPlayer {
  nowMs = Date.UTC(2027, 0, 1);
  state = createPlayerState(this.nowMs);
  sounds = [];

  constructor(...circuits) {
    this.steps = buildSteps(circuits);
  }

  getStatus() {
    return {
      phase: getPhase(this.steps, this.state),
      stepIndex: this.state.stepIndex,
      remainingSec: getRemainingSec(this.state),
      ...countOutcomes(this.state.outcomes),
    };
  }

  sendCommand(command, stepIndex = this.state.stepIndex) {
    const previous = this.state;
    this.state = reducePlayer(this.steps, previous, { command, nowMs: this.nowMs, stepIndex });
    const sound = selectSound(this.steps, previous, this.state);
    if (sound) this.sounds.push(sound);
  }

  /** Moves the wall clock by `gapMs`, which may be negative, and ticks once. */
  tickAfter(gapMs) {
    this.nowMs += gapMs;
    this.sendCommand('tick');
  }

  /** Ticks once a second, as in the foreground. */
  runForSeconds(durationSec) {
    for (let second = 0; second < durationSec; second++) this.tickAfter(1000);
  }
}

/** Returns a player at the start of the first work step, with no recorded sounds. */
export function startWorkout(...circuits) {
  const player = new TestPlayer(...circuits);
  player.runForSeconds(READY_SEC);
  player.sounds = [];
  return player;
}
