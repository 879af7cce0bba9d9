import type { InputError } from '../input/inputError';
import { MAX_REPLY_BYTES } from '../input/inputLimits';
import { parseStructure } from '../input/parseStructure';
import { clampToRange, isInRange } from '../limits';
import type { AnimationClip, Keyframe, Rotation } from '../pose/clip';
import type { Result } from '../result';
import { AIRBORNE_ERROR, CLIP_LIMITS, clipSchema, type ParsedClip } from './clipSchema';
import { CLIP_FORMAT, findFormatError, readDocument } from './readDocument';

export type ClipAdjustment = 'durationClamped' | 'rotationClamped';

export interface AdjustedClip {
  clip: AnimationClip;
  adjustments: ClipAdjustment[];
}

/** Allows for rounding, as in a last key at 2.667 s in a clip of 2.66 s. */
const KEY_TIME_TOLERANCE_SEC = 0.01;
const FLOAT_TOLERANCE = 1e-9;

function findTrackError({ tracks, durationSec }: ParsedClip): InputError | null {
  const timeRange = { min: 0, max: durationSec + KEY_TIME_TOLERANCE_SEC };

  for (const [trackIndex, { joint, keys }] of tracks.entries()) {
    if (tracks.findIndex((track) => track.joint === joint) < trackIndex) {
      return { code: 'duplicateJoint', joint, path: ['tracks', trackIndex, 'joint'] };
    }
    const keyIndex = keys.findIndex(({ t }) => !isInRange(t, timeRange));
    if (keyIndex >= 0) {
      return {
        code: 'invalidKeyTime',
        max: durationSec,
        path: ['tracks', trackIndex, 'keys', keyIndex, 't'],
      };
    }
  }
  return null;
}

function sortSpans(spans: [number, number][]): [number, number][] {
  return [...spans].sort(([firstStart], [secondStart]) => firstStart - secondStart);
}

function findAirborneError({ airborne, durationSec }: ParsedClip): InputError | null {
  let previousEnd = 0;
  for (const [start, end] of sortSpans(airborne)) {
    const isTooLong = end - start > CLIP_LIMITS.maxAirborneSec + FLOAT_TOLERANCE;
    if (start < previousEnd || end <= start || end > durationSec || isTooLong) {
      return { ...AIRBORNE_ERROR, path: ['airborne'] };
    }
    previousEnd = end;
  }
  return null;
}

function clampRotation([x, y, z]: Rotation): Rotation {
  const clampAngle = (angle: number) => clampToRange(angle, CLIP_LIMITS.angle);
  return [clampAngle(x), clampAngle(y), clampAngle(z)];
}

/** Sorts `keys`, keeps the last of those that share a time, and drops those after the duration limit. */
function normalizeKeys(keys: Keyframe[], durationSec: number): Keyframe[] {
  const rotationsByTime = new Map(keys.map(({ t, rot }) => [Math.min(t, durationSec), rot]));
  return [...rotationsByTime]
    .map(([t, rot]) => ({ t, rot: clampRotation(rot) }))
    .filter(({ t }) => t <= CLIP_LIMITS.durationSec.max)
    .sort((first, second) => first.t - second.t);
}

function normalizeClip(parsed: ParsedClip): AnimationClip {
  const durationSec = Math.min(parsed.durationSec, CLIP_LIMITS.durationSec.max);
  const airborne = sortSpans(parsed.airborne).filter(([, end]) => end <= durationSec);
  const tracks = parsed.tracks
    .map(({ joint, keys }) => ({ joint, keys: normalizeKeys(keys, parsed.durationSec) }))
    .filter(({ keys }) => keys.length > 0);
  return {
    skeleton: CLIP_FORMAT.name,
    fps: parsed.fps,
    durationSec,
    loop: true,
    ...(airborne.length > 0 && { airborne }),
    tracks,
  };
}

function listAdjustments({ durationSec, tracks }: ParsedClip): ClipAdjustment[] {
  const adjustments: ClipAdjustment[] = [];
  const angles = tracks.flatMap(({ keys }) => keys.flatMap(({ rot }) => rot));
  if (durationSec > CLIP_LIMITS.durationSec.max) adjustments.push('durationClamped');
  if (angles.some((angle) => !isInRange(angle, CLIP_LIMITS.angle))) adjustments.push('rotationClamped');
  return adjustments;
}

/** Validates and normalizes the JSON `value` of a clip. Error paths start with `basePath`. */
export function parseClip(value: unknown, basePath: PropertyKey[] = []): Result<AdjustedClip, InputError> {
  const formatError = findFormatError(value, CLIP_FORMAT);
  if (formatError) return { ok: false, error: { ...formatError, path: basePath } };

  const parsed = parseStructure(clipSchema, value, basePath);
  if (!parsed.ok) return parsed;
  const error = findTrackError(parsed.value) ?? findAirborneError(parsed.value);
  if (error) return { ok: false, error: { ...error, path: [...basePath, ...(error.path ?? [])] } };

  const clip = normalizeClip(parsed.value);
  if (clip.tracks.length === 0) return { ok: false, error: { code: 'noKeys', path: basePath } };
  return { ok: true, value: { clip, adjustments: listAdjustments(parsed.value) } };
}

/** Reads a humanoid-v1 clip from pasted text or an AI reply. */
export function readClip(text: string): Result<AdjustedClip, InputError> {
  const document = readDocument(text, CLIP_FORMAT, MAX_REPLY_BYTES);
  return document.ok ? parseClip(document.value) : document;
}
