import { getFeaturedStep } from '@/core/workout/player';
import { buildCircuit, buildItem, buildPlankAndPushUpCircuit } from '../../support/builders';
import { startWorkout, TestPlayer } from './testPlayer';

// Steps: 0 plank 20 s, 1 rest 10 s, 2 push-ups, 3 rest 30 s, 4 plank 20 s, 5 rest 10 s, 6 push-ups.
const CIRCUIT = buildPlankAndPushUpCircuit();
const REPS_CIRCUIT = buildCircuit({
  rounds: 3,
  restBetweenRoundsSec: 0,
  items: [buildItem({ mode: 'reps' })],
});

function runWorkoutFor(durationSec) {
  const player = startWorkout(CIRCUIT);
  player.runForSeconds(durationSec);
  return player;
}

describe('get ready', () => {
  test('counts 5 s before the first exercise', () => {
    expect(new TestPlayer(CIRCUIT).getStatus()).toMatchObject({ phase: 'ready', remainingSec: 5 });
  });

  test.each(['complete', 'skip'])('%s starts the first exercise and counts nothing', (command) => {
    const player = new TestPlayer(CIRCUIT);
    player.sendCommand(command);
    expect(player.getStatus()).toEqual({
      phase: 'work',
      stepIndex: 0,
      remainingSec: 20,
      completedCount: 0,
      skippedCount: 0,
    });
  });
});

describe('advancing', () => {
  test('a work timer at zero completes the exercise and starts the rest', () => {
    expect(runWorkoutFor(20).getStatus()).toMatchObject({
      phase: 'rest',
      remainingSec: 10,
      completedCount: 1,
    });
  });

  test('a rest timer at zero starts the next exercise', () => {
    expect(runWorkoutFor(30).getStatus()).toMatchObject({ phase: 'work', stepIndex: 2, completedCount: 1 });
  });

  test('a reps step has no timer', () => {
    expect(runWorkoutFor(600).getStatus()).toMatchObject({ stepIndex: 2, remainingSec: null });
  });

  test('Done completes a reps step and starts the full rest', () => {
    const player = runWorkoutFor(47);
    player.sendCommand('complete');
    expect(player.getStatus()).toMatchObject({ phase: 'rest', remainingSec: 30, completedCount: 2 });
  });

  test.each(['tick', 'pause', 'back', 'skip'])('%s changes nothing once the workout is done', (command) => {
    const player = startWorkout(buildCircuit());
    player.runForSeconds(20);
    player.sendCommand(command);
    expect(player.getStatus()).toMatchObject({ phase: 'done', completedCount: 1, skippedCount: 0 });
  });
});

describe('Skip', () => {
  test('counts the exercise as skipped and skips the rest after it', () => {
    const player = runWorkoutFor(3);
    player.sendCommand('skip');
    expect(player.getStatus()).toMatchObject({ stepIndex: 2, completedCount: 0, skippedCount: 1 });
  });

  test('in a rest, starts the next exercise and counts nothing', () => {
    const player = runWorkoutFor(22);
    player.sendCommand('skip');
    expect(player.getStatus()).toMatchObject({ stepIndex: 2, completedCount: 1, skippedCount: 0 });
  });

  test('on the left side, starts the right side', () => {
    const player = startWorkout(buildCircuit({ items: [buildItem({ eachSide: true })] }));
    player.sendCommand('skip');
    expect(player.steps[player.state.stepIndex].side).toBe('right');
  });

  test('on the last exercise, ends the workout', () => {
    const player = startWorkout(buildCircuit());
    player.sendCommand('skip');
    expect(player.getStatus()).toMatchObject({ phase: 'done', skippedCount: 1 });
  });

  test('is ignored if the step on screen ended before the tap', () => {
    const player = runWorkoutFor(29);
    player.nowMs += 1001;
    player.sendCommand('skip');
    expect(player.getStatus()).toMatchObject({ stepIndex: 2, skippedCount: 0 });
  });
});

describe.each(['complete', 'skip'])('two %s taps', (command) => {
  test.each([
    [150, 1],
    [1000, 2],
  ])('%d ms apart reach step index %d', (intervalMs, expectedIndex) => {
    const player = startWorkout(REPS_CIRCUIT);
    player.sendCommand(command);
    player.nowMs += intervalMs;
    player.sendCommand(command);
    expect(player.state.stepIndex).toBe(expectedIndex);
  });
});

describe('Back', () => {
  test.each([
    ['on the first exercise, restarts it', 8],
    ['in a rest, replays the exercise just done', 22],
    ['on a later exercise, restarts the previous one', 35],
  ])('%s', (_, elapsedSec) => {
    const player = runWorkoutFor(elapsedSec);
    player.sendCommand('back');
    expect(player.getStatus()).toMatchObject({ stepIndex: 0, remainingSec: 20, completedCount: 0 });
  });

  test('clears only the outcome of the step that it returns to', () => {
    const player = runWorkoutFor(30);
    player.sendCommand('skip');
    player.sendCommand('back');
    expect(player.getStatus()).toMatchObject({ stepIndex: 2, completedCount: 1, skippedCount: 0 });
  });
});

describe('Pause', () => {
  test('freezes the timer', () => {
    const player = runWorkoutFor(8);
    player.sendCommand('pause');
    player.runForSeconds(10);
    expect(player.getStatus()).toMatchObject({ phase: 'paused', remainingSec: 12 });
  });

  test.each([
    ['work', 8, 12],
    ['rest', 23, 7],
  ])('Resume restores the %s phase and its remaining time', (phase, elapsedSec, remainingSec) => {
    const player = runWorkoutFor(elapsedSec);
    player.sendCommand('pause');
    player.nowMs += 60_000;
    player.sendCommand('resume');
    expect(player.getStatus()).toMatchObject({ phase, remainingSec });
  });

  test('lasts through a change of step', () => {
    const player = runWorkoutFor(30);
    player.sendCommand('pause');
    player.sendCommand('skip');
    player.runForSeconds(10);
    expect(player.getStatus()).toMatchObject({ phase: 'paused', stepIndex: 4, remainingSec: 20 });
  });
});

describe('+15 s', () => {
  test.each([
    ['extends a rest', 24, 21],
    ['does not extend work', 14, 6],
  ])('%s', (_, elapsedSec, expectedSec) => {
    const player = runWorkoutFor(elapsedSec);
    player.sendCommand('extendRest');
    expect(player.getStatus().remainingSec).toBe(expectedSec);
  });
});

test.each([
  ['the first exercise during the get-ready count', -1, 'plank'],
  ['the current exercise during work', 0, 'plank'],
  ['the next exercise during a rest', 1, 'push-up'],
])('features %s', (_, stepIndex, exerciseId) => {
  expect(getFeaturedStep(new TestPlayer(CIRCUIT).steps, stepIndex).item.exerciseId).toBe(exerciseId);
});
