import fc from 'fast-check';
import { sumBy } from '@/core/collections';
import { buildTimeline } from '@/core/workout/timeline';
import { createProgramArbitrary } from '../../support/arbitraries';
import { buildCircuit, buildItem, buildPlankAndPushUpCircuit } from '../../support/builders';
import { startWorkout } from './testPlayer';

const sumDurations = (parts) => sumBy(parts, (part) => part.durationSec);

/** Lets each timer expire and taps Done after 3 s a rep. Excludes the get-ready count. */
function measureWorkoutSec(circuits) {
  const player = startWorkout(...circuits);
  const startMs = player.nowMs;
  while (player.getStatus().phase !== 'done') {
    const { stepIndex, remainingSec } = player.getStatus();
    if (remainingSec === null) {
      player.nowMs += player.steps[stepIndex].value * 3000;
      player.sendCommand('complete');
    } else {
      player.tickAfter(remainingSec * 1000);
    }
  }
  return (player.nowMs - startMs) / 1000;
}

test('totals work and rest', () => {
  const timeline = buildTimeline([buildPlankAndPushUpCircuit()]);
  expect(timeline).toMatchObject({ workSec: 100, restSec: 50, playTimeSec: 150 });
});

test('a short program has one bar for each step', () => {
  expect(buildTimeline([buildCircuit({ rounds: 2 })]).bars).toEqual([
    { kind: 'work', durationSec: 20 },
    { kind: 'rest', durationSec: 30 },
    { kind: 'work', durationSec: 20 },
  ]);
});

test("a circuit's own time excludes the rest before the next circuit", () => {
  const circuits = [buildPlankAndPushUpCircuit({ restAfterCircuitSec: 90 }), buildCircuit()];
  expect(buildTimeline(circuits)).toMatchObject({ circuitDurationsSec: [150, 20], playTimeSec: 260 });
});

test('an empty circuit of a draft takes no time', () => {
  const circuits = [buildCircuit(), buildCircuit({ rounds: 3, items: [] })];
  expect(buildTimeline(circuits)).toMatchObject({ circuitDurationsSec: [20, 0], playTimeSec: 20 });
});

describe('a program of 100 circuits', () => {
  const timeline = buildTimeline(
    Array(100).fill(buildCircuit({ rounds: 20, items: Array(10).fill(buildItem()) })),
  );

  test('is labelled in five groups', () => {
    expect(timeline.groups).toMatchObject(
      [0, 20, 40, 60, 80].map((firstCircuitIndex) => ({ firstCircuitIndex, circuitCount: 20 })),
    );
  });

  test('is merged into fewer than 100 bars', () => {
    expect(timeline.bars.length).toBeLessThan(100);
  });
});

test('the play time of any program equals the time that the player takes', () => {
  fc.assert(
    fc.property(createProgramArbitrary(), ({ circuits }) => {
      expect(buildTimeline(circuits).playTimeSec).toBe(measureWorkoutSec(circuits));
    }),
  );
});

test('the bars and groups of any program are to scale', () => {
  fc.assert(
    fc.property(createProgramArbitrary(), ({ circuits }) => {
      const { bars, groups, workSec, playTimeSec } = buildTimeline(circuits);
      expect(sumDurations(bars.filter((bar) => bar.kind === 'work'))).toBe(workSec);
      expect(sumDurations(bars)).toBe(playTimeSec);
      expect(sumDurations(groups)).toBe(playTimeSec);
    }),
  );
});
