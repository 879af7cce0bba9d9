import { listWarnings } from '@/core/ai/programWarnings';
import { LEVELS } from '@/core/exercise/exercise';
import { MODEL_REPLIES } from '../../fixtures/ai/modelReplies';
import { buildChoices, exercisesById, getExerciseId, listExerciseNames, readReply } from './helpers';

function buildReply(exerciseNames, { rounds = 1, detected } = {}) {
  const items = exerciseNames.map((exerciseName) => ({
    exerciseName,
    mode: 'timed',
    value: 40,
    restAfterSec: 20,
  }));
  const circuits = [{ rounds, restBetweenRoundsSec: 70, items }];
  return JSON.stringify({ format: 'program-v1', detected, program: { name: 'Workout' }, circuits });
}

describe('a 28-minute reply with burpees to a request for 15 minutes without jumps', () => {
  const reply = buildReply(['Burpee', 'Squat', 'Push-up', 'Plank'], {
    rounds: 6,
    detected: { restrictions: ['noJumps'] },
  });
  const { original, checked, target, changes } = readReply(
    reply,
    buildChoices({ level: 'intermediate' }),
  ).value;

  it('fits the time and has no jumps', () => {
    expect(listWarnings(checked, target, exercisesById)).toEqual([]);
  });

  it('lists what was changed', () => {
    expect(changes).toEqual([
      {
        kind: 'swap',
        fromId: getExerciseId('Burpee'),
        toId: getExerciseId('Step-back burpee'),
        reason: 'noJumps',
      },
      { kind: 'rounds', circuitIndex: 0, from: 6, to: 3 },
      {
        kind: 'amounts',
        circuitIndex: 0,
        mode: 'timed',
        from: { min: 40, max: 40 },
        to: { min: 50, max: 50 },
      },
    ]);
  });

  it('warns about both when the changes are undone', () => {
    expect(listWarnings(original, target, exercisesById)).toEqual([
      { kind: 'playTime', playTimeSec: 1670, differenceSec: 770 },
      { kind: 'conflict', exerciseId: getExerciseId('Burpee'), reason: 'noJumps' },
    ]);
  });
});

describe('readGeneratedProgram', () => {
  it.each(LEVELS)('says how far one short item is from 20 minutes at the level %s', (level) => {
    const { checked, target } = readReply(buildReply(['Plank']), buildChoices({ minutes: 20, level })).value;
    expect(listWarnings(checked, target, exercisesById)).toEqual([
      { kind: 'playTime', playTimeSec: 40, differenceSec: -1160 },
    ]);
  });

  it('reads "Push ups" as the built-in Push-up', () => {
    const { original, newExercises } = readReply(buildReply(['Push ups']), buildChoices()).value;
    expect(listExerciseNames(original)).toEqual(['Push-up']);
    expect(newExercises).toEqual([]);
  });

  it('warns once that a new exercise is unchecked', () => {
    const reply = buildReply(['Kettle spin', 'Kettle spin'], { rounds: 2 });
    const { checked, target, newExercises } = readReply(reply, buildChoices({ minutes: 5 })).value;
    expect(listWarnings(checked, target, exercisesById)).toEqual([
      { kind: 'unchecked', exerciseId: newExercises[0].id },
    ]);
  });

  it('rejects a value outside the limits', () => {
    expect(readReply(buildReply(['Plank'], { rounds: 21 }), buildChoices()).error).toMatchObject({
      issue: { rule: 'rounds' },
    });
  });

  it('rejects a reply that is cut off', () => {
    expect(readReply(buildReply(['Plank']).slice(0, -3), buildChoices()).error.code).toBe('cutOff');
  });

  it('reads a chat message with prose and a code fence', () => {
    const reply = buildReply(['Plank'], { detected: { restrictions: ['noJumps'] } });
    const message = `Here you go:\n\`\`\`json\n${reply}\n\`\`\`\nEnjoy!`;
    expect(readReply(message, buildChoices())).toEqual(readReply(reply, buildChoices()));
  });
});

describe('the target', () => {
  const formTarget = { minutes: 15, level: 'beginner', restrictions: ['easyOnKnees'] };

  function readTarget(detected) {
    return readReply(buildReply(['Plank'], { detected }), buildChoices(formTarget)).value.target;
  }

  it('adds detected restrictions to those of the form', () => {
    expect(readTarget({ restrictions: ['NoJumps', 'unknown', 3] }).restrictions).toEqual([
      'noJumps',
      'easyOnKnees',
    ]);
  });

  it('prefers the detected minutes and level', () => {
    expect(readTarget({ minutes: 25, level: 'intermediate' })).toMatchObject({
      minutes: 25,
      level: 'intermediate',
    });
  });

  it.each([
    undefined,
    'none',
    { restrictions: [], minutes: null, level: null },
    { restrictions: 'none', minutes: 0, level: 'expert' },
  ])('is that of the form if the report is %j', (detected) => {
    expect(readTarget(detected)).toEqual(formTarget);
  });
});

describe('model-written replies', () => {
  function listMisfits({ reply, choices, language }, version) {
    const generated = readReply(reply, choices, language).value;
    const warnings = listWarnings(generated[version], generated.target, exercisesById);
    return warnings.filter((warning) => warning.kind !== 'unchecked');
  }

  it('fit in 8 of 12 cases before the checks', () => {
    const fitting = MODEL_REPLIES.filter((fixture) => listMisfits(fixture, 'original').length === 0);
    expect([fitting.length, MODEL_REPLIES.length]).toEqual([8, 12]);
  });

  it.each(MODEL_REPLIES)('$name fits after the checks', (fixture) => {
    expect(listMisfits(fixture, 'checked')).toEqual([]);
  });
});
