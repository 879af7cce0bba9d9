import type { ClipRequest } from '@/core/ai/clipPrompt';
import type { AnimationClip, Joint, Rotation, Track } from '@/core/pose/clip';

interface JointMotion {
  joints: Joint[];
  /** At the top, middle and bottom of a squat. */
  rotations: [Rotation, Rotation, Rotation];
}

// prettier-ignore
const SQUAT: JointMotion[] = [
  { joints: ['hips'], rotations: [[0, 0, 0], [22.5, 0, 0], [35, 0, 0]] },
  { joints: ['neck'], rotations: [[0, 0, 0], [-10, 0, 0], [-20, 0, 0]] },
  { joints: ['l_hip', 'r_hip'], rotations: [[0, 12, 8], [54.5, 9, 14.5], [109, -2, 22]] },
  { joints: ['l_knee', 'r_knee'], rotations: [[0, 0, 0], [55, 0, 0], [115, 0, 0]] },
  { joints: ['l_ankle', 'r_ankle'], rotations: [[0, 0, -8], [21, 0, -4], [40, 0, 0]] },
];

// prettier-ignore
const ARM_MOTIONS: Record<'forward' | 'sideways', JointMotion> = {
  forward: { joints: ['l_shoulder', 'r_shoulder'], rotations: [[0, 0, 8], [60, 0, 6], [120, 0, 5]] },
  sideways: { joints: ['l_shoulder', 'r_shoulder'], rotations: [[0, 0, 45], [0, 0, 70], [0, 0, 85]] },
};

const MIN_DURATION_SEC = 3;
const MAX_DURATION_SEC = 8;

function buildTracks(
  { joints, rotations: [top, middle, bottom] }: JointMotion,
  durationSec: number,
): Track[] {
  const keys = [top, middle, bottom, middle, top].map((rot, index) => ({
    t: (index / 4) * durationSec,
    rot,
  }));
  return joints.map((joint) => ({ joint, keys }));
}

/** Builds a squat. Each revision is a second slower, up to a limit, and alternates the arm motion. */
export function buildSampleClip({ currentClip }: ClipRequest): AnimationClip {
  const canSlowDown = currentClip && currentClip.durationSec < MAX_DURATION_SEC;
  const durationSec = canSlowDown ? Math.floor(currentClip.durationSec) + 1 : MIN_DURATION_SEC;
  const armMotion = durationSec % 2 === 1 ? ARM_MOTIONS.forward : ARM_MOTIONS.sideways;
  const tracks = [...SQUAT, armMotion].flatMap((motion) => buildTracks(motion, durationSec));
  return { skeleton: 'humanoid-v1', fps: 30, durationSec, loop: true, tracks };
}
