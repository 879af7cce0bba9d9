import { z } from 'zod';
import { getElementAt } from '@/core/collections';
import { JOINTS, type AnimationClip } from '@/core/pose/clip';
import { getClearance } from '@/core/pose/kinematics';
import { prepareMotion, sampleMotion, type Motion } from '@/core/pose/motion';
import { lerp } from '@/core/pose/scalar';
import { CONTACT_SPHERES, type ContactName } from '@/core/pose/skeleton';
import { computeHorizontalDistance } from '@/core/pose/vector';

const MAX_GAP_CM = 2;
const MAX_SLIDE_CM = 3;
const MAX_STEPPING_SLIDE_CM = 5;
const SAMPLES_PER_SEC = 60;
const AXES = ['x', 'y', 'z'] as const;
const CONTACT_NAMES = CONTACT_SPHERES.map(({ name }) => name);

const spanSchema = z
  .tuple([z.number().nonnegative(), z.number()])
  .refine(([startSec, endSec]) => startSec <= endSec, 'A span must not end before it starts');

/** Contacts that stay on the floor during each of `spans`, or by default during the whole clip. */
const plantedSchema = z.strictObject({
  contacts: z.array(z.enum(CONTACT_NAMES)).min(1),
  spans: z.array(spanSchema).min(1).optional(),
});

/** At some time the angle rises to `risesTo` degrees or more, and falls to `fallsTo` degrees or less. */
const definingAngleSchema = z
  .strictObject({
    joint: z.enum(JOINTS),
    axis: z.enum(AXES),
    risesTo: z.number().optional(),
    fallsTo: z.number().optional(),
  })
  .refine(
    ({ risesTo, fallsTo }) => risesTo !== undefined || fallsTo !== undefined,
    'An angle needs risesTo or fallsTo',
  );

export const clipChecksSchema = z.strictObject({
  planted: z.array(plantedSchema).min(1),
  stepsOrJumps: z.boolean().optional(),
  angles: z.array(definingAngleSchema).min(1).max(2),
});

type ClipChecks = z.infer<typeof clipChecksSchema>;
type Span = z.infer<typeof spanSchema>;

function findLoopViolations({ tracks, durationSec }: AnimationClip): string[] {
  return tracks.flatMap(({ joint, keys }) => {
    const first = getElementAt(keys, 0);
    const last = getElementAt(keys, keys.length - 1);
    const hasEqualEnds = first.rot.every((angle, axis) => angle === last.rot[axis]);
    if (hasEqualEnds && first.t === 0 && last.t === durationSec) return [];
    return `loop: ${joint} runs from [${first.rot}] at ${first.t} s to [${last.rot}] at ${last.t} s; expected equal keys at 0 s and ${durationSec} s`;
  });
}

function findAngleViolations(
  clip: AnimationClip,
  { joint, axis, risesTo, fallsTo }: z.infer<typeof definingAngleSchema>,
): string[] {
  // Interpolation is monotone, so the extremes are at keys.
  const track = clip.tracks.find((candidate) => candidate.joint === joint);
  const angles = track?.keys.map(({ rot }) => getElementAt(rot, AXES.indexOf(axis))) ?? [0];
  const max = Math.max(...angles);
  const min = Math.min(...angles);
  const violations: string[] = [];
  if (risesTo !== undefined && max < risesTo) {
    violations.push(`angle: ${joint}.${axis} rises to ${max}°; expected at least ${risesTo}°`);
  }
  if (fallsTo !== undefined && min > fallsTo) {
    violations.push(`angle: ${joint}.${axis} falls to ${min}°; expected at most ${fallsTo}°`);
  }
  return violations;
}

function findContactViolations(
  motion: Motion,
  contacts: ContactName[],
  [startSec, endSec]: Span,
  maxSlideCm: number,
): string[] {
  if (endSec > motion.durationSec) {
    return [`span: ${startSec}-${endSec} s ends after durationSec ${motion.durationSec}`];
  }
  const intervalCount = Math.max(1, Math.ceil((endSec - startSec) * SAMPLES_PER_SEC));
  const times = Array.from({ length: intervalCount + 1 }, (_, index) =>
    lerp(startSec, endSec, index / intervalCount),
  );
  const bodies = times.map((timeSec) => sampleMotion(motion, timeSec));

  function checkLimit(label: string, distances: number[], limitCm: number): string[] {
    const maxCm = Math.max(...distances);
    if (maxCm <= limitCm) return [];
    const timeSec = getElementAt(times, distances.indexOf(maxCm));
    return [
      `${label} ${maxCm.toFixed(1)} cm at ${timeSec.toFixed(2)} s (span ${startSec}-${endSec} s); limit ${limitCm} cm`,
    ];
  }

  return contacts.flatMap((contact) => {
    const spheres = bodies.map((body) => getElementAt(body.spheres, CONTACT_NAMES.indexOf(contact)));
    const startPosition = getElementAt(spheres, 0).center;
    const slides = spheres.map(({ center }) => computeHorizontalDistance(center, startPosition));
    return [
      ...checkLimit(`gap: ${contact}`, spheres.map(getClearance), MAX_GAP_CM),
      ...checkLimit(`slide: ${contact}`, slides, maxSlideCm),
    ];
  });
}

/** One message, with the measured value, for each limit that a built-in clip exceeds. */
export function findClipViolations(clip: AnimationClip, checks: ClipChecks): string[] {
  const motion = prepareMotion(clip, { settle: false });
  const maxSlideCm = checks.stepsOrJumps ? MAX_STEPPING_SLIDE_CM : MAX_SLIDE_CM;
  const wholeClip: Span = [0, clip.durationSec];
  return [
    ...findLoopViolations(clip),
    ...checks.angles.flatMap((angle) => findAngleViolations(clip, angle)),
    ...checks.planted.flatMap(({ contacts, spans = [wholeClip] }) =>
      spans.flatMap((span) => findContactViolations(motion, contacts, span, maxSlideCm)),
    ),
  ];
}
