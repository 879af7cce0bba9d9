import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { device } from '../stand-ins/native/device';
import {
  advanceTime,
  closeApp,
  createFigureSurface,
  resizeFigure,
  setAppState,
  suspendApp,
  tapControl,
  waitUntilIdle,
} from './support/app';
import { consumeConsoleMessage } from './support/consoleMessages';
import {
  finishWorkout,
  launchWithProgram,
  listSessionLogs,
  PLANK,
  PLANK_MS,
  READY_MS,
  startWorkout,
} from './support/programs';

const getTimer = () => screen.getByTestId('player.timer');

test('closing the app mid-workout leaves an abandoned log', async () => {
  await startWorkout();
  await advanceTime(READY_MS + PLANK_MS);
  await closeApp();
  expect(await listSessionLogs()).toEqual([{ status: 'abandoned', completedCount: 1, skippedCount: 0 }]);
});

test.each(['expo-audio', 'expo-haptics', 'expo-keep-awake'])(
  'a workout reaches the summary while %s fails',
  async (moduleName) => {
    device.failingModules = [moduleName];
    await startWorkout();
    await finishWorkout();
    expect(screen.getByTestId('summary.completed')).toHaveTextContent('2');
  },
);

describe('keep-awake', () => {
  beforeEach(() => startWorkout());

  test('is held in a paused rest', async () => {
    await advanceTime(READY_MS + PLANK_MS);
    await tapControl('Pause');
    expect(device.keepAwakeTags.size).toBe(1);
  });

  test('is released at the summary', async () => {
    await finishWorkout();
    expect(device.keepAwakeTags.size).toBe(0);
  });

  test('is released once an exit is confirmed', async () => {
    await tapControl('Exit');
    expect(device.keepAwakeTags.size).toBe(1);
    await tapControl('Exit');
    expect(device.keepAwakeTags.size).toBe(0);
  });
});

describe('sound', () => {
  beforeEach(() => startWorkout());

  test('counts each timer down and marks each step', async () => {
    const countdown = ['tick', 'tick', 'tick'];
    await finishWorkout();
    expect(device.playedSounds).toEqual([
      ...countdown,
      'work',
      ...countdown,
      'rest',
      ...countdown,
      'work',
      'finish',
    ]);
  });

  test('plays over other audio and in silent mode', () => {
    expect(device.audioMode).toEqual({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  });

  test('does not play once it is turned off', async () => {
    await tapControl('Sound', 'switch');
    await finishWorkout();
    expect(device.playedSounds).toEqual([]);
  });

  test('frees its native players after the workout', async () => {
    await finishWorkout();
    await tapControl('Finish');
    expect(device.audioPlayers).toEqual(Array(5).fill({ isRegistered: false, isReleased: true }));
  });
});

describe('haptics', () => {
  beforeEach(async () => {
    await startWorkout();
    device.haptics = [];
  });

  test('Done gives a success notification', async () => {
    await finishWorkout();
    expect(device.haptics).toEqual(['success']);
  });

  test('Skip gives a light impact', async () => {
    await tapControl('Skip');
    expect(device.haptics).toEqual(['light']);
  });
});

describe('return from the background', () => {
  beforeEach(() => startWorkout());

  test('the timer catches up at once, across steps', async () => {
    await suspendApp(READY_MS + PLANK_MS + 1_000);
    expect(screen.getByTestId('player.rest')).toBeOnTheScreen();
    expect(getTimer()).toHaveTextContent('0:04');
  });

  test('the catch-up stops at the first reps step', async () => {
    await suspendApp(3_600_000);
    expect(screen.getByTestId('player.target')).toHaveTextContent('8 reps');
  });

  test('the missed sounds do not play', async () => {
    await suspendApp(READY_MS + PLANK_MS);
    await waitUntilIdle();
    expect(device.playedSounds).toEqual([]);
  });

  test('a paused timer has not moved', async () => {
    await tapControl('Tap to start now');
    await advanceTime(1_500);
    await tapControl('Pause');
    expect(getTimer()).toHaveTextContent('0:08');
    await suspendApp(60_000);
    await tapControl('Resume');
    expect(getTimer()).toHaveTextContent('0:08');
  });
});

describe('screen reader', () => {
  test('hears each step and the summary', async () => {
    await launchWithProgram();
    device.announcements = [];
    await tapControl('Start');
    await finishWorkout();
    expect(device.announcements).toEqual([
      'Get ready. Up next: Plank. 10 s. Round 1',
      'Plank. 10 s. Round 1',
      'Rest. Up next: Push-up. 8 reps. Round 1',
      'Push-up. 8 reps. Round 1',
      'Workout complete',
    ]);
  });

  test('hears a step that repeats the previous one', async () => {
    await startWorkout({ items: [{ ...PLANK, restAfterSec: 0 }, PLANK] });
    device.announcements = [];
    await advanceTime(READY_MS + PLANK_MS);
    expect(device.announcements).toEqual(['Plank. 10 s. Round 1', 'Plank. 10 s. Round 1']);
  });
});

describe('figure', () => {
  beforeEach(() => startWorkout());

  test('is drawn at the size of its view, in physical pixels', async () => {
    const surface = await createFigureSurface();
    await resizeFigure(320, 240);
    expect(surface.viewportSize).toEqual({ width: 320 * PixelRatio.get(), height: 240 * PixelRatio.get() });
  });

  test('makes no GL call while the app is inactive', async () => {
    const surface = await createFigureSurface();
    await setAppState('inactive');
    const { callCount } = surface;
    await waitUntilIdle();
    expect(surface.callCount).toBe(callCount);
  });

  test('waits for the app to be active before it uses a new context', async () => {
    await setAppState('inactive');
    const surface = await createFigureSurface();
    expect(surface.callCount).toBe(0);
    await setAppState('active');
    await waitUntilIdle();
    expect(surface.frameCount).toBeGreaterThan(0);
  });

  test('continues on a new context after the first is destroyed', async () => {
    const firstSurface = await createFigureSurface();
    firstSurface.isDestroyed = true;
    await waitUntilIdle();
    const secondSurface = await createFigureSurface();
    expect(secondSurface.frameCount).toBeGreaterThan(0);
  });

  describe('after a GL failure', () => {
    beforeEach(async () => {
      await createFigureSurface({ canLinkShaders: false });
      consumeConsoleMessage('Shader program failed to link');
    });

    test('is replaced by the fallback', () => {
      expect(screen.getByText('3D isn’t available right now')).toBeOnTheScreen();
    });

    test('does not stop the timer', async () => {
      await finishWorkout();
      expect(screen.getByTestId('summary.completed')).toHaveTextContent('2');
    });
  });
});
