import * as fc from 'fast-check';
import { computeBody } from '@/core/pose/kinematics';
import { mirrorClip } from '@/core/pose/mirror';
import { createPoseSampler } from '@/core/pose/sampling';
import { clipArbitrary } from './clipArbitraries';
import { getSphere } from './fixtures';

test('mirroring twice restores the clip', () => {
  fc.assert(
    fc.property(clipArbitrary, (clip) => {
      expect(mirrorClip(mirrorClip(clip))).toEqual(clip);
    }),
  );
});

test.each(['wrist', 'ball'])('the mirrored right %s is the reflection of the left', (contact) => {
  const getCenter = (clip, name) => getSphere(computeBody(createPoseSampler(clip)(0.1)), name).center;
  fc.assert(
    fc.property(clipArbitrary, (clip) => {
      const { x, y, z } = getCenter(clip, `l_${contact}`);
      expect(getCenter(mirrorClip(clip), `r_${contact}`)).toEqual({
        x: expect.closeTo(-x),
        y: expect.closeTo(y),
        z: expect.closeTo(z),
      });
    }),
  );
});
