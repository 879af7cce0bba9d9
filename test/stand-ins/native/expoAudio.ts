import { device, throwIfFailing } from './device';

export async function setAudioModeAsync(mode) {
  throwIfFailing('expo-audio');
  device.audioMode = mode;
}

export function createAudioPlayer(source) {
  throwIfFailing('expo-audio');
  const status = { isRegistered: true, isReleased: false };
  let isAtStart = true;
  device.audioPlayers.push(status);

  return {
    async seekTo(positionSec) {
      isAtStart = positionSec === 0;
    },
    // A native player does not rewind when it reaches the end.
    play() {
      throwIfFailing('expo-audio');
      if (isAtStart && !status.isReleased) device.playedSounds.push(source);
      isAtStart = false;
    },
    remove() {
      status.isRegistered = false;
    },
    release() {
      status.isReleased = true;
    },
  };
}
