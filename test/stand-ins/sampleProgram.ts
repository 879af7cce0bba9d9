import { RESTRICTIONS, type Restriction } from '@/core/ai/generatorChoices';
import type { ProgramRequest } from '@/core/ai/programPrompt';
import { getElementAt } from '@/core/collections';

type ReplyCircuit = NonNullable<ProgramRequest['currentProgram']>['circuits'][number];

const ENGLISH_TEXTS = {
  name: 'Sample workout',
  revisedName: 'Revised sample workout',
  notes: 'This is a sample, not a reply from an AI provider.',
  warmUp: 'Warm-up',
  main: 'Block',
  coolDown: 'Cool-down',
  crunch: 'Crunch',
};

const SPANISH_TEXTS: typeof ENGLISH_TEXTS = {
  name: 'Entrenamiento de ejemplo',
  revisedName: 'Entrenamiento de ejemplo ajustado',
  notes: 'Esto es un ejemplo, no una respuesta de un proveedor de IA.',
  warmUp: 'Calentamiento',
  main: 'Bloque',
  coolDown: 'Vuelta a la calma',
  crunch: 'Abdominal corto',
};

const RESTRICTION_PATTERNS: Record<Restriction, RegExp> = {
  noJumps: /no jump|without jump|low.impact|sin salt|bajo impacto/i,
  easyOnWrists: /wrist|muñeca/i,
  easyOnKnees: /knee|rodilla/i,
  standingOnly: /standing|de pie/i,
};

// Restrictions are reported but not applied, so that the on-device checks have changes to show.
const MAIN_BLOCKS = [
  ['Jumping jack', 'Squat', 'Knee push-up', 'Plank'],
  ['Reverse lunge', 'Shadow boxing', 'Superman', 'Glute bridge'],
  ['Sumo squat', 'Standing row', 'Step-back burpee', 'Bird dog'],
];

const ROUND_SEC = 210;
const WARM_UP_AND_COOL_DOWN_SEC = 135;
const MAX_ROUNDS = 3;

function buildItem(exerciseName: string, restAfterSec: number): ReplyCircuit['items'][number] {
  return { exerciseName, mode: 'timed', value: 30, restAfterSec, eachSide: false, stepPerRound: 0, note: '' };
}

function buildLightCircuit(name: string, exerciseNames: string[]): ReplyCircuit {
  const items = exerciseNames.map((exerciseName) => buildItem(exerciseName, 5));
  return { name, items, rounds: 1, restBetweenRoundsSec: 5, restAfterCircuitSec: null };
}

function buildMainCircuits(name: string, minutes: number): ReplyCircuit[] {
  const totalRounds = Math.max(1, Math.round((minutes * 60 - WARM_UP_AND_COOL_DOWN_SEC) / ROUND_SEC));
  const circuitCount = Math.ceil(totalRounds / MAX_ROUNDS);
  return Array.from({ length: circuitCount }, (_, index) => ({
    name: `${name} ${index + 1}`,
    items: getElementAt(MAIN_BLOCKS, index % MAIN_BLOCKS.length).map((exerciseName) =>
      buildItem(exerciseName, 15),
    ),
    rounds: Math.ceil((totalRounds - index) / circuitCount),
    restBetweenRoundsSec: 45,
    restAfterCircuitSec: null,
  }));
}

/** Replaces the last exercise of the middle circuit with a different core exercise. */
function reviseCircuits(circuits: ReplyCircuit[], crunchName: string): ReplyCircuit[] {
  return circuits.map((circuit, index) => {
    if (index !== Math.floor(circuits.length / 2)) return circuit;
    const exerciseName = circuit.items.at(-1)?.exerciseName === crunchName ? 'Dead bug' : crunchName;
    return { ...circuit, items: [...circuit.items.slice(0, -1), buildItem(exerciseName, 15)] };
  });
}

function detectTarget({ goal, limitations, change }: ProgramRequest) {
  const minutesText = /\b(\d{1,2}) ?-?min/i.exec(change ?? goal)?.[1];
  const freeText = [goal, limitations, change].join(' ');
  return {
    restrictions: RESTRICTIONS.filter((restriction) => RESTRICTION_PATTERNS[restriction].test(freeText)),
    minutes: minutesText ? Number(minutesText) : null,
    level: null,
  };
}

export function buildSampleProgram(request: ProgramRequest): object {
  const texts = request.language === 'Spanish' ? SPANISH_TEXTS : ENGLISH_TEXTS;
  const detected = detectTarget(request);
  const name = request.currentProgram ? texts.revisedName : texts.name;
  const circuits = request.currentProgram
    ? reviseCircuits(request.currentProgram.circuits, texts.crunch)
    : [
        buildLightCircuit(texts.warmUp, ['March in place', 'Arm circle']),
        ...buildMainCircuits(texts.main, detected.minutes ?? request.minutes),
        buildLightCircuit(texts.coolDown, ['Forward fold', "Child's pose"]),
      ];
  return { format: 'program-v1', detected, program: { name, notes: texts.notes }, circuits };
}
