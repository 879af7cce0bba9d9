import { JOINTS } from '../pose/clip';
import type { ValidationIssue } from '../validation/issue';

/** Each code but `invalid` is a key under `input.errors`, whose message interpolates the other properties. */
export type InputError = {
  /** Location in the document, such as `['circuits', 1, 'items', 2, 'mode']`. `invalid` has `issue.path`. */
  path?: PropertyKey[];
} & (
  | { code: 'empty' | 'emptyClipboard' | 'unreadableFile' | 'notUtf8' | 'noJson' | 'cutOff' }
  | { code: 'tooLarge' | 'exportTooLarge'; maxMegabytes: number }
  | { code: 'syntax' | 'abbreviated'; line: number }
  | { code: 'notProgram' | 'notClip' | 'clipAsProgram' | 'programAsClip' }
  | { code: 'newerFormat'; formatName: string }
  | { code: 'missingField' | 'expectedText' | 'expectedNumber' | 'expectedInteger'; field: string }
  | { code: 'expectedBoolean' | 'expectedList' | 'expectedObject'; field: string }
  | { code: 'unknownOption'; field: string; options: string }
  | { code: 'duplicateExerciseId' | 'noKeys' | 'invalidRotation' }
  | { code: 'unknownJoint' | 'duplicateJoint'; joint: string }
  | { code: 'tooDeep' | 'tooManyExercises' | 'tooManyTracks' | 'tooManyKeys'; max: number }
  | { code: 'invalidKeyTime' | 'invalidAirborne'; max: number }
  | { code: 'invalidDuration'; min: number }
  | { code: 'invalidFps'; min: number; max: number }
  | { code: 'invalid'; issue: ValidationIssue }
);

const DESCRIPTIONS: Record<InputError['code'], string> = {
  empty: 'the text is empty',
  emptyClipboard: 'the clipboard is empty or unreadable',
  unreadableFile: 'the file could not be read',
  notUtf8: 'the bytes are not valid UTF-8',
  noJson: 'the text contains no JSON object',
  cutOff: 'the JSON is truncated or its brackets are unbalanced',
  tooLarge: 'the text exceeds the size limit',
  exportTooLarge: 'the export exceeds the size limit',
  syntax: 'the JSON has a syntax error',
  abbreviated: 'an ellipsis replaces entries; every entry must be written out',
  notProgram: 'expected one object with "format": "program-v1"',
  notClip: 'expected one object with "skeleton": "humanoid-v1"',
  clipAsProgram: 'expected a program-v1 program, received an animation clip',
  programAsClip: 'expected a humanoid-v1 clip, received a program',
  newerFormat: 'only version 1 of the format is supported',
  missingField: 'a required field is missing',
  expectedText: 'expected a string',
  expectedNumber: 'expected a number',
  expectedInteger: 'expected an integer',
  expectedBoolean: 'expected a boolean',
  expectedList: 'expected an array',
  expectedObject: 'expected an object',
  unknownOption: 'expected one of the options',
  duplicateExerciseId: 'the id is already used by another exercise',
  noKeys: 'expected at least one track with at least one key',
  invalidRotation: 'expected exactly three numbers [x, y, z]',
  unknownJoint: `unknown joint; expected one of ${JOINTS.join(', ')}`,
  duplicateJoint: 'the joint already has a track',
  tooDeep: 'the JSON is nested too deeply',
  tooManyExercises: 'too many exercises',
  tooManyTracks: 'too many tracks',
  tooManyKeys: 'too many keys',
  invalidKeyTime: 'expected a time in seconds from 0 to durationSec',
  invalidAirborne: 'expected disjoint [start, end] spans within durationSec, each at most max seconds long',
  invalidDuration: 'the duration is too short',
  invalidFps: 'the frame rate is out of range',
  invalid: 'a validation rule is violated',
};

function formatPath(path: PropertyKey[]): string {
  const segments = path.map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`));
  return segments.join('').replace(/^\./, '');
}

/** Describes `error` in technical English, for the prompt of an AI retry. */
export function describeInputError(error: InputError): string {
  const {
    code,
    path = [],
    ...values
  } = error.code === 'invalid' ? { code: error.code, ...error.issue } : error;
  const location = path.length > 0 ? `${formatPath(path)}: ` : '';
  const details = Object.entries(values).map(([name, value]) => `${name}: ${value}`);
  return location + DESCRIPTIONS[code] + (details.length > 0 ? ` (${details.join('; ')})` : '');
}
