import fc from 'fast-check';
import { JOINTS } from '@/core/pose/clip';
import { readClip } from '@/core/transfer/readClip';
import { buildClip, buildTrack } from '../../support/builders';
import { PROGRAM_TEXT } from './support';

function readClipWith(overrides) {
  return readClip(JSON.stringify(buildClip(overrides)));
}

test('returns a valid clip unchanged', () => {
  const clip = buildClip({ airborne: [[0.3, 1.1]] });
  expect(readClipWith(clip).value).toStrictEqual({ clip, adjustments: [] });
});

test.each([
  ['null airborne', { airborne: null }],
  ['empty airborne', { airborne: [] }],
  ['loop set to false', { loop: false }],
  ['numbers as strings', { fps: '30', tracks: [buildTrack('hips', ['0', '1.0'], ['10', 0, 0])] }],
  ['a joint in another case', { tracks: [buildTrack('Hips')] }],
  ['unsorted keys', { tracks: [buildTrack('hips', [1, 0])] }],
  ['a track without keys', { tracks: [buildTrack(), buildTrack('neck', [])] }],
])('normalizes %s', (_, overrides) => {
  expect(readClipWith(overrides).value).toStrictEqual({ clip: buildClip(), adjustments: [] });
});

test('keeps the last of two keys at one time', () => {
  const keys = [
    { t: 0, rot: [1, 0, 0] },
    { t: 0, rot: [2, 0, 0] },
  ];
  expect(readClipWith({ tracks: [{ joint: 'hips', keys }] }).value.clip.tracks[0].keys).toEqual([keys[1]]);
});

test('moves a key that rounding put after the end to the end', () => {
  const { clip } = readClipWith({ durationSec: 2.66, tracks: [buildTrack('hips', [0, 2.667])] }).value;
  expect(clip.tracks).toEqual([buildTrack('hips', [0, 2.66])]);
});

test('cuts a clip at 10 s and reports it', () => {
  const result = readClipWith({
    durationSec: 12,
    airborne: [[9.8, 10.2]],
    tracks: [buildTrack('hips', [0, 6, 12])],
  });
  expect(result.value).toEqual({
    clip: buildClip({ durationSec: 10, tracks: [buildTrack('hips', [0, 6])] }),
    adjustments: ['durationClamped'],
  });
});

test('clamps angles to ±180° and reports it', () => {
  expect(readClipWith({ tracks: [buildTrack('hips', [0], [270, -181, 180])] }).value).toEqual({
    clip: buildClip({ tracks: [buildTrack('hips', [0], [180, -180, 180])] }),
    adjustments: ['rotationClamped'],
  });
});

test.each([
  ['unknownJoint', { tracks: [...JOINTS, 'l_wrist'].map((joint) => buildTrack(joint)) }],
  ['duplicateJoint', { tracks: [buildTrack(), buildTrack()] }],
  ['noKeys', { tracks: [] }],
  ['tooManyTracks', { tracks: Array(1000).fill({}) }],
  ['tooManyKeys', { tracks: [buildTrack('hips', Array(1202).fill(0))] }],
  ['invalidRotation', { tracks: [buildTrack('hips', [0], [1, 2])] }],
  ['invalidRotation', { tracks: [buildTrack('hips', [0], [0, 0, 0, 1])] }],
  ['invalidKeyTime', { tracks: [buildTrack('hips', [0, 30, 60])] }],
  ['invalidKeyTime', { tracks: [buildTrack('hips', [-1])] }],
  ['invalidDuration', { durationSec: 0 }],
  ['invalidFps', { fps: 0 }],
  ['missingField', { durationSec: undefined }],
  ['newerFormat', { skeleton: 'humanoid-v2' }],
  ['notClip', { skeleton: 'quadruped' }],
  ['tooLarge', { padding: 'x'.repeat(2 * 1024 * 1024) }],
])('rejects a clip with %s (%#)', (code, overrides) => {
  expect(readClipWith(overrides).error.code).toBe(code);
});

test.each([
  ['longer than 0.8 s', [[0, 0.9]]],
  ['reversed', [[1, 0.5]]],
  ['before the start', [[-0.1, 0.2]]],
  ['after the end', [[1.8, 2.2]]],
  [
    'overlapping',
    [
      [0.4, 0.8],
      [0.2, 0.5],
    ],
  ],
  ['not a pair', [0.2, 0.5]],
])('rejects an airborne span that is %s', (_, airborne) => {
  expect(readClipWith({ airborne }).error).toMatchObject({ code: 'invalidAirborne', max: 0.8 });
});

test('identifies a program pasted as a clip', () => {
  expect(readClip(PROGRAM_TEXT).error).toEqual({ code: 'programAsClip' });
});

test('does not take the clip out of a partial program', () => {
  expect(readClip(PROGRAM_TEXT.slice(PROGRAM_TEXT.indexOf('"cues"'))).error).toEqual({ code: 'cutOff' });
});

test('reading a result again changes nothing', () => {
  const angle = fc.double({ min: -400, max: 400, noNaN: true });
  const clipArbitrary = fc.integer({ min: 1, max: 15 }).chain((durationSec) => {
    const t = fc.integer({ min: 0, max: durationSec * 4 }).map((quarters) => quarters / 4);
    const keys = fc.array(fc.record({ t, rot: fc.tuple(angle, angle, angle) }));
    return keys.map((neckKeys) => ({
      durationSec,
      tracks: [buildTrack(), { joint: 'neck', keys: neckKeys }],
    }));
  });
  fc.assert(
    fc.property(clipArbitrary, (overrides) => {
      const { clip } = readClipWith(overrides).value;
      expect(readClip(JSON.stringify(clip)).value).toEqual({ clip, adjustments: [] });
    }),
  );
});
