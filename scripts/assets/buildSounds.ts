import { writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';

const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 0.8 * 2 ** 15;
const ATTACK_SEC = 0.005;

type Note = [frequencyHz: number, durationSec: number];

const NOTES_BY_SOUND: Record<string, Note[]> = {
  tick: [[880, 0.07]],
  work: [[1319, 0.4]],
  rest: [
    [880, 0.14],
    [587, 0.28],
  ],
  'round-end': [
    [988, 0.12],
    [988, 0.12],
    [659, 0.32],
  ],
  finish: [
    [523, 0.13],
    [659, 0.13],
    [784, 0.13],
    [1047, 0.5],
  ],
};

function synthesizeNote([frequencyHz, durationSec]: Note): number[] {
  return Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    const envelope = Math.min(timeSec / ATTACK_SEC, Math.sqrt(1 - timeSec / durationSec));
    return Math.round(PEAK_AMPLITUDE * envelope * Math.sin(2 * Math.PI * frequencyHz * timeSec));
  });
}

for (const [name, notes] of Object.entries(NOTES_BY_SOUND)) {
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE_HZ, '16', notes.flatMap(synthesizeNote));
  writeFileSync(`assets/sounds/${name}.wav`, wave.toBuffer());
}
