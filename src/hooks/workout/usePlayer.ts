import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import {
  createPlayerState,
  getRemainingMs,
  reducePlayer,
  type PlayerCommand,
  type PlayerEvent,
  type PlayerState,
} from '@/core/workout/player';
import type { Step } from '@/core/workout/steps';

/** Runs the player's state machine on the wall clock. */
export function usePlayer(steps: readonly Step[]) {
  const [state, dispatch] = useReducer(
    (previous: PlayerState, event: PlayerEvent) => reducePlayer(steps, previous, event),
    null,
    () => createPlayerState(Date.now()),
  );

  // Ticks when the displayed second changes, and at once on a return from the background.
  useEffect(() => {
    const remainingMs = getRemainingMs(state);
    if (remainingMs === null || state.isPaused) return;

    const dispatchTick = () => dispatch({ command: 'tick', nowMs: Date.now(), stepIndex: state.stepIndex });
    const msSinceEvent = Math.max(0, Date.now() - state.wallClockMs);
    const timeoutId = setTimeout(dispatchTick, (remainingMs % 1000 || 1000) - msSinceEvent);
    const subscription = AppState.addEventListener('change', dispatchTick);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [state]);

  const sendCommand = (command: PlayerCommand) =>
    dispatch({ command, nowMs: Date.now(), stepIndex: state.stepIndex });

  return { state, sendCommand };
}
