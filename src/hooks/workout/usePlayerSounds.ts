import { useEffect, useRef } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { PlayerState } from '@/core/workout/player';
import { selectSound } from '@/core/workout/sounds';
import type { Step } from '@/core/workout/steps';
import type { SoundPlayer } from '@/lib/services';
import { useSettings } from '../data/useSettings';

export function usePlayerSounds(steps: readonly Step[], state: PlayerState): void {
  const { createSoundPlayer } = useServices();
  const { soundOn } = useSettings();
  const soundPlayer = useRef<SoundPlayer | null>(null);
  const previousState = useRef(state);

  useEffect(() => {
    const player = soundOn ? createSoundPlayer() : null;
    soundPlayer.current = player;
    return () => player?.release();
  }, [soundOn, createSoundPlayer]);

  useEffect(() => {
    const soundName = selectSound(steps, previousState.current, state);
    previousState.current = state;
    if (soundName) soundPlayer.current?.playSound(soundName);
  }, [steps, state]);
}
