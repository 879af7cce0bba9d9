import { z } from 'zod';
import {
  createListSchema,
  createOptionalSchema,
  decimalSchema,
  integerSchema,
  keywordSchema,
  reportAs,
} from '../input/fieldSchemas';
import type { InputError } from '../input/inputError';
import { isInRange } from '../limits';
import { JOINTS } from '../pose/clip';
import { truncateCodePoints } from '../text/codePoints';

export const CLIP_LIMITS = {
  fps: { min: 1, max: 120 },
  durationSec: { min: 0.1, max: 10 },
  angle: { min: -180, max: 180 },
  maxKeyCount: 1_201,
  maxAirborneSec: 0.8,
} as const;

const MAX_REPORTED_JOINT_LENGTH = 40;
const ROTATION_ERROR: InputError = { code: 'invalidRotation' };
export const AIRBORNE_ERROR: InputError = { code: 'invalidAirborne', max: CLIP_LIMITS.maxAirborneSec };

function createLengthSchema(length: number, error: InputError) {
  return z.unknown().refine((value) => Array.isArray(value) && value.length === length, reportAs(error));
}

const jointSchema = keywordSchema.transform((name, context) => {
  const joint = JOINTS.find((candidate) => candidate === name);
  if (joint) return joint;
  const reportedName = truncateCodePoints(name, MAX_REPORTED_JOINT_LENGTH);
  context.addIssue({ code: 'custom', ...reportAs({ code: 'unknownJoint', joint: reportedName }) });
  return z.NEVER;
});

const keySchema = z.object({
  t: decimalSchema,
  rot: createLengthSchema(3, ROTATION_ERROR).pipe(z.tuple([decimalSchema, decimalSchema, decimalSchema])),
});

const trackSchema = z.object({
  joint: jointSchema,
  keys: createListSchema(keySchema, CLIP_LIMITS.maxKeyCount, {
    code: 'tooManyKeys',
    max: CLIP_LIMITS.maxKeyCount,
  }),
});

const spanSchema = createLengthSchema(2, AIRBORNE_ERROR).pipe(z.tuple([decimalSchema, decimalSchema]));

// Above the joint count, so that a few surplus tracks are reported by the name of their joint.
const MAX_PARSED_TRACK_COUNT = 4 * JOINTS.length;

export const clipSchema = z.object({
  fps: integerSchema.refine(
    (fps) => isInRange(fps, CLIP_LIMITS.fps),
    reportAs({ code: 'invalidFps', ...CLIP_LIMITS.fps }),
  ),
  durationSec: decimalSchema.refine(
    (durationSec) => durationSec >= CLIP_LIMITS.durationSec.min,
    reportAs({ code: 'invalidDuration', min: CLIP_LIMITS.durationSec.min }),
  ),
  tracks: createListSchema(trackSchema, MAX_PARSED_TRACK_COUNT, {
    code: 'tooManyTracks',
    max: JOINTS.length,
  }),
  airborne: createOptionalSchema(createListSchema(spanSchema, CLIP_LIMITS.maxKeyCount, AIRBORNE_ERROR), []),
});

export type ParsedClip = z.output<typeof clipSchema>;
