import fc from 'fast-check';
import { getRemainingMs } from '@/core/workout/player';
import { createProgramArbitrary } from '../../support/arbitraries';
import { buildCircuit, buildItem, buildPlankAndPushUpCircuit } from '../../support/builders';
import { startWorkout, TestPlayer } from './testPlayer';

const HOUR_MS = 3_600_000;

/** Each of the six items takes one minute: 40 s of work and 20 s of rest. */
function buildIntervalCircuit(rounds = 1) {
  const items = Array(6).fill(buildItem({ value: 40, restAfterSec: 20 }));
  return buildCircuit({ rounds, restBetweenRoundsSec: 20, items });
}

describe('returning from the background', () => {
  test('carries the elapsed time through timed steps and rests', () => {
    const player = startWorkout(buildIntervalCircuit());
    player.tickAfter(130_000);
    expect(player.steps[player.state.stepIndex].itemIndex).toBe(2);
    expect(player.getStatus()).toMatchObject({ phase: 'work', remainingSec: 30, completedCount: 2 });
  });

  test('stops at the first reps step', () => {
    const player = startWorkout(buildPlankAndPushUpCircuit());
    player.tickAfter(HOUR_MS);
    expect(player.getStatus()).toMatchObject({ phase: 'work', stepIndex: 2, completedCount: 1 });
  });

  test('stays paused', () => {
    const player = startWorkout(buildIntervalCircuit());
    player.sendCommand('pause');
    player.tickAfter(HOUR_MS);
    expect(player.getStatus()).toMatchObject({ phase: 'paused', stepIndex: 0, remainingSec: 40 });
  });

  test('ends the total time at the last deadline', () => {
    const player = startWorkout(buildCircuit());
    player.tickAfter(HOUR_MS);
    expect(player.state.elapsedMs).toBe(25_000);
  });
});

test('a wall clock that is set back neither adds time nor stalls the timer', () => {
  const player = startWorkout(buildIntervalCircuit());
  player.runForSeconds(10);
  player.tickAfter(-HOUR_MS);
  player.runForSeconds(1);
  expect(player.getStatus()).toMatchObject({ stepIndex: 0, remainingSec: 29 });
});

test('an hour of irregular ticks does not drift', () => {
  const gapsArbitrary = fc.array(fc.integer({ min: 100, max: 2_500 }), { minLength: 20 });
  fc.assert(
    fc.property(gapsArbitrary, (gapsMs) => {
      const player = startWorkout(buildIntervalCircuit(11));
      const endMs = player.nowMs + HOUR_MS;
      for (let tickIndex = 0; player.nowMs < endMs; tickIndex++) {
        player.tickAfter(Math.min(gapsMs[tickIndex % gapsMs.length], endMs - player.nowMs));
      }
      expect(player.getStatus().completedCount).toBe(60);
      expect(getRemainingMs(player.state)).toBe(40_000);
    }),
    { numRuns: 20 },
  );
});

describe('under any order of taps, pauses and clock gaps', () => {
  const eventArbitrary = fc.record({
    command: fc.constantFrom('tick', 'pause', 'resume', 'complete', 'skip', 'back', 'extendRest'),
    gapMs: fc.oneof(fc.nat(1_000), fc.nat(30_000), fc.integer({ min: -600_000, max: 600_000 })),
  });
  const playerArbitrary = fc
    .tuple(createProgramArbitrary(), fc.array(eventArbitrary, { size: 'medium' }))
    .map(([{ circuits }, events]) => {
      const player = new TestPlayer(...circuits);
      for (const { command, gapMs } of events) {
        player.nowMs += gapMs;
        player.sendCommand(command);
      }
      return player;
    });

  const countWorkSteps = (steps) => steps.filter((step) => step.kind === 'work').length;

  test('completed plus skipped equals the work steps passed so far', () => {
    fc.assert(
      fc.property(playerArbitrary, (player) => {
        const { stepIndex, completedCount, skippedCount } = player.getStatus();
        const passedSteps = player.steps.filter((_, index) => index < stepIndex);
        expect(completedCount + skippedCount).toBe(countWorkSteps(passedSteps));
      }),
    );
  });

  test('any program ends with completed plus skipped equal to its work steps', () => {
    fc.assert(
      fc.property(playerArbitrary, (player) => {
        player.sendCommand('resume');
        for (let tapCount = 0; tapCount <= player.steps.length; tapCount++) {
          player.tickAfter(1000);
          player.sendCommand('complete');
        }
        const { phase, completedCount, skippedCount } = player.getStatus();
        expect(phase).toBe('done');
        expect(completedCount + skippedCount).toBe(countWorkSteps(player.steps));
      }),
    );
  });
});
