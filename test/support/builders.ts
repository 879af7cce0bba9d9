export function buildItem(overrides = {}) {
  return {
    exerciseId: 'exercise-1',
    mode: 'timed',
    value: 20,
    restAfterSec: 10,
    eachSide: false,
    stepPerRound: 0,
    note: '',
    ...overrides,
  };
}

export function buildCircuit(overrides = {}) {
  return {
    name: '',
    rounds: 1,
    restBetweenRoundsSec: 30,
    restAfterCircuitSec: null,
    items: [buildItem()],
    ...overrides,
  };
}

export function buildProgram(overrides = {}) {
  return { name: 'Core A', notes: '', circuits: [buildCircuit()], ...overrides };
}

export function buildExerciseFields(overrides = {}) {
  return {
    name: { en: 'Wall sit', es: '' },
    muscleGroup: 'legs',
    defaultMode: 'timed',
    defaultValue: 30,
    description: { en: 'Sit against a wall with the knees at a right angle.', es: '' },
    cues: ['Back flat on the wall'],
    ...overrides,
  };
}

/** User text with characters that are special in HTML, i18next, String.replace and SQL. */
export const SPECIAL_CHARACTER_TEXT = "Mom's <b>day</b> {{x}} $& 100%_";

/** Two rounds of a 20 s plank and 10 push-ups, with 10 s after each item and 30 s between rounds. */
export function buildPlankAndPushUpCircuit(overrides = {}) {
  return buildCircuit({
    rounds: 2,
    items: [
      buildItem({ exerciseId: 'plank' }),
      buildItem({ exerciseId: 'push-up', mode: 'reps', value: 10 }),
    ],
    ...overrides,
  });
}

export function buildSessionLog(overrides = {}) {
  return {
    id: 'log-1',
    programId: 'program-1',
    startedAt: '2027-01-04T08:00:00.000Z',
    endedAt: '2027-01-04T08:10:00.000Z',
    completedCount: 3,
    skippedCount: 1,
    status: 'finished',
    ...overrides,
  };
}

export function buildTrack(joint = 'hips', times = [0, 1], rot = [10, 0, 0]) {
  return { joint, keys: times.map((t) => ({ t, rot })) };
}

export function buildClip(overrides = {}) {
  return {
    skeleton: 'humanoid-v1',
    fps: 30,
    durationSec: 2,
    loop: true,
    tracks: [buildTrack()],
    ...overrides,
  };
}

export function buildAnimationDraft(overrides = {}) {
  return { data: buildClip(), origin: 'ai', feedback: null, ...overrides };
}
