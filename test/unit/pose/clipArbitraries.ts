import * as fc from 'fast-check';
import { JOINTS } from '@/core/pose/clip';
import { buildClip } from './fixtures';

const angle = fc.oneof(fc.constantFrom(-180, -90, 0, 90, 180), fc.integer({ min: -180, max: 180 }));
const rotation = fc.tuple(angle, angle, angle);
const loopFraction = fc.integer({ min: 0, max: 10 }).map((tenths) => tenths / 10);
const keys = fc.uniqueArray(fc.tuple(loopFraction, rotation), {
  minLength: 1,
  maxLength: 5,
  selector: ([fraction]) => fraction,
});

export const poseArbitrary = fc.dictionary(fc.constantFrom(...JOINTS), rotation);

export const clipArbitrary = fc
  .record({
    durationSec: fc.constantFrom(0.005, 0.3, 0.8),
    keysByJoint: fc.dictionary(fc.constantFrom(...JOINTS), keys),
    spans: fc.array(fc.tuple(loopFraction, loopFraction), { maxLength: 2 }),
  })
  .map(({ durationSec, keysByJoint, spans }) =>
    buildClip({
      durationSec,
      airborne: spans.map((span) => [Math.min(...span) * durationSec, Math.max(...span) * durationSec]),
      tracks: Object.entries(keysByJoint).map(([joint, jointKeys]) => ({
        joint,
        keys: jointKeys
          .map(([fraction, rot]) => ({ t: fraction * durationSec, rot }))
          .sort((a, b) => a.t - b.t),
      })),
    }),
  );
