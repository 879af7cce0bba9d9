import { AiError } from '@/core/ai/aiError';
import { formatAiError, formatProgramChange, formatProgramWarning } from '@/i18n/formatAi';
import { buildCircuit } from '../../support/builders';
import { TRANSLATORS } from './support';

const t = TRANSLATORS.en;
const CIRCUITS = [buildCircuit({ name: 'Main' }), buildCircuit()];
const RANGES = { from: { min: 30, max: 45 }, to: { min: 25, max: 25 } };

const getName = (exerciseId) => exerciseId;

test.each([
  ['Burpee (has jumps) → Squat', { kind: 'swap', fromId: 'Burpee', toId: 'Squat', reason: 'noJumps' }],
  ['Burpee (above your level) was removed', { kind: 'removal', exerciseId: 'Burpee', reason: 'tooHard' }],
  ['Side plank now plays on each side', { kind: 'eachSide', exerciseId: 'Side plank' }],
  ['Circuit 2: rounds 5 → 3', { kind: 'rounds', circuitIndex: 1, from: 5, to: 3 }],
  ['Main: work 30–45 → 25 s', { kind: 'amounts', circuitIndex: 0, mode: 'timed', ...RANGES }],
  ['Main: rests 30–45 → 25 s', { kind: 'rests', circuitIndex: 0, restKind: 'item', ...RANGES }],
])('a change reads "%s"', (expected, change) => {
  expect(formatProgramChange(t, change, CIRCUITS, getName)).toBe(expected);
});

test.each([
  ['tooLong', 1680, '28:00', '8:00'],
  ['tooShort', 30, '0:30', '19:30'],
])(
  'a %s warning gives the play time and its distance from 20 minutes',
  (key, playTimeSec, playTime, difference) => {
    const warning = { kind: 'playTime', playTimeSec, differenceSec: playTimeSec - 1200 };
    const expected = t(`generator.warnings.${key}`, { playTime, difference, target: '20 min' });
    expect(formatProgramWarning(t, warning, 20, getName)).toBe(expected);
  },
);

test.each([
  ['timeout', 'ai.errors.timeout'],
  [{ code: 'cutOff' }, 'input.errors.cutOff'],
])('after failed retries, an error gives the last failure %j as its cause', (lastFailure, causeKey) => {
  expect(formatAiError(t, new AiError('unreadable', lastFailure))).toEqual({
    message: 'Could not read the result',
    details: [t(causeKey)],
  });
});

test('an error that was not retried has no details', () => {
  expect(formatAiError(t, new AiError('badKey'))).toEqual({ message: t('ai.errors.badKey'), details: [] });
});
