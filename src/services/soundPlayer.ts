import { createAudioPlayer, setAudioModeAsync, type AudioPlayer, type AudioSource } from 'expo-audio';
import type { SoundName } from '@/core/workout/sounds';
import type { SoundPlayer } from '@/lib/services';
import { runBestEffort } from './bestEffort';

const SOURCES: Record<SoundName, AudioSource> = {
  tick: require('../../assets/sounds/tick.wav'),
  work: require('../../assets/sounds/work.wav'),
  rest: require('../../assets/sounds/rest.wav'),
  roundEnd: require('../../assets/sounds/round-end.wav'),
  finish: require('../../assets/sounds/finish.wav'),
};

function releasePlayer(player: AudioPlayer): void {
  // On Android, `release` alone leaves the player in the module's registry.
  player.remove();
  player.release();
}

export function createSoundPlayer(): SoundPlayer {
  const playersByName = new Map<string, AudioPlayer>();
  runBestEffort(() => setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }));
  for (const [name, source] of Object.entries(SOURCES)) {
    runBestEffort(() => playersByName.set(name, createAudioPlayer(source)));
  }

  return {
    playSound: (name) =>
      runBestEffort(async () => {
        const player = playersByName.get(name);
        await player?.seekTo(0);
        player?.play();
      }),
    release: () => playersByName.forEach((player) => runBestEffort(() => releasePlayer(player))),
  };
}
