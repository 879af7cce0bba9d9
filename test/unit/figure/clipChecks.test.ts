import { clipChecksSchema, findClipViolations } from '../../../scripts/figure/clipChecks';
import { buildClip, buildLoop, buildPose, PUSH_UP_CLIP } from '../pose/fixtures';

function buildChecks(overrides) {
  return {
    planted: [{ contacts: ['l_ball'] }],
    angles: [{ joint: 'head', axis: 'x', fallsTo: 0 }],
    ...overrides,
  };
}

const KNEE_RAISE_CLIP = buildLoop({}, buildPose({ l_hip: 90, l_knee: 90 }), {}, {});
const SLIDING_CLIP = buildLoop({}, buildPose({ hip: [0, 0, 2.5] }));

test('a correct push-up has no violations', () => {
  const checks = {
    planted: [{ contacts: ['l_wrist', 'r_wrist', 'l_ball', 'r_ball'] }],
    angles: [{ joint: 'l_elbow', axis: 'x', risesTo: 90, fallsTo: 5 }],
  };
  expect(findClipViolations(PUSH_UP_CLIP, clipChecksSchema.parse(checks))).toEqual([]);
});

test('reports the gap under a planted contact', () => {
  expect(findClipViolations(KNEE_RAISE_CLIP, buildChecks())).toContain(
    'gap: l_ball 43.0 cm at 0.50 s (span 0-2 s); limit 2 cm',
  );
});

test('checks a contact only during its spans', () => {
  const checks = buildChecks({ planted: [{ contacts: ['l_ball'], spans: [[1, 2]] }] });
  expect(findClipViolations(KNEE_RAISE_CLIP, checks)).toEqual([]);
});

test('reports a span that ends after the clip', () => {
  const checks = buildChecks({ planted: [{ contacts: ['l_ball'], spans: [[1, 3]] }] });
  expect(findClipViolations(buildClip(), checks)).toEqual(['span: 1-3 s ends after durationSec 2']);
});

test('reports the slide of a planted contact', () => {
  expect(findClipViolations(SLIDING_CLIP, buildChecks())).toEqual([
    'slide: l_ball 3.9 cm at 1.00 s (span 0-2 s); limit 3 cm',
  ]);
});

test('allows more slide in a clip that steps or jumps', () => {
  expect(findClipViolations(SLIDING_CLIP, buildChecks({ stepsOrJumps: true }))).toEqual([]);
});

test('reports a track whose first and last keys differ', () => {
  const keys = [
    { t: 0, rot: [0, 0, 0] },
    { t: 2, rot: [5, 0, 0] },
  ];
  const clip = buildClip({ tracks: [{ joint: 'neck', keys }] });
  expect(findClipViolations(clip, buildChecks())).toEqual([expect.stringContaining('loop: neck')]);
});

test.each([
  [{ risesTo: 120 }, 'angle: l_elbow.x rises to 105.5°; expected at least 120°'],
  [{ fallsTo: -10 }, 'angle: l_elbow.x falls to 0°; expected at most -10°'],
])('reports a defining angle that misses %j', (limit, expectedMessage) => {
  const checks = buildChecks({ angles: [{ joint: 'l_elbow', axis: 'x', ...limit }] });
  expect(findClipViolations(PUSH_UP_CLIP, checks)).toEqual([expectedMessage]);
});

test.each([
  ['an unknown contact', { planted: [{ contacts: ['l_hand'] }] }],
  ['no planted contact', { planted: [] }],
  ['an angle without a limit', { angles: [{ joint: 'hips', axis: 'x' }] }],
])('the schema rejects %s', (_, overrides) => {
  expect(clipChecksSchema.safeParse(buildChecks(overrides)).success).toBe(false);
});
