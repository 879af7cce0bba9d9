import {
  getExercise,
  LEVELS,
  ROLES,
  type Exercise,
  type ExercisesById,
  type ExerciseTraits,
} from '../exercise/exercise';
import type { CircuitItem, ProgramContent } from '../program/program';
import { getLocalized, type Language, type Localized } from '../text/language';
import type { AiPrompt } from './aiClient';
import type { GeneratorChoices } from './generatorChoices';
import { PROGRAM_INSTRUCTIONS, REVISION_INSTRUCTIONS } from './programInstructions';
import { PROGRAM_REPLY_SCHEMA } from './programReplySchema';
import { formatUserText } from './promptText';

export interface ProgramRevision {
  content: ProgramContent;
  /** Holds every exercise of `content`, including those that are not saved yet. */
  exercisesById: ExercisesById;
  instruction: string;
}

interface ProgramPromptInput {
  choices: GeneratorChoices;
  exercises: readonly Exercise[];
  language: Language;
  revision?: ProgramRevision;
}

/** The JSON in the user text of a program prompt. */
export type ProgramRequest = ReturnType<typeof buildRequest>;

const LANGUAGE_NAMES: Localized<string> = { en: 'English', es: 'Spanish' };

/** Bounds the cost of a request, since the library has no size limit. */
const MAX_PERSONAL_EXERCISES = 200;

const TRAIT_FLAGS = [
  { trait: 'jumps', letter: 'J', meaning: 'jumps' },
  { trait: 'loadsWrists', letter: 'W', meaning: 'loads the wrists' },
  { trait: 'loadsKnees', letter: 'K', meaning: 'loads the knees' },
  { trait: 'standing', letter: 'S', meaning: 'standing' },
  { trait: 'oneSided', letter: 'E', meaning: 'one side at a time' },
] as const;

function formatTypicalAmount({ defaultMode, defaultValue }: Exercise): string {
  return `${defaultValue} ${defaultMode === 'timed' ? 's' : 'reps'}`;
}

function formatFlags(traits: ExerciseTraits | null): string {
  const letters = TRAIT_FLAGS.filter(({ trait }) => traits?.[trait]).map(({ letter }) => letter);
  return letters.join(' ') || '-';
}

function formatCatalogRow(exercise: Exercise, language: Language): string {
  const { name, muscleGroup, traits } = exercise;
  return [name[language], muscleGroup, formatTypicalAmount(exercise), formatFlags(traits)].join(' | ');
}

function formatCatalog(exercises: readonly Exercise[], language: Language): string {
  const legend = TRAIT_FLAGS.map(({ letter, meaning }) => `${letter} ${meaning}`).join(', ');
  const lines = ['# Catalog', `name | muscle group | typical amount | flags (${legend})`];
  for (const role of ROLES) {
    for (const level of LEVELS) {
      const section = exercises.filter(({ traits }) => traits?.role === role && traits.level === level);
      if (section.length === 0) continue;
      lines.push(`## ${role}, ${level}`, ...section.map((exercise) => formatCatalogRow(exercise, language)));
    }
  }
  return lines.join('\n');
}

function describePersonalExercises(exercises: readonly Exercise[], language: Language) {
  return exercises
    .filter((exercise) => exercise.source === 'user')
    .slice(0, MAX_PERSONAL_EXERCISES)
    .map((exercise) => ({
      name: getLocalized(exercise.name, language),
      muscleGroup: exercise.muscleGroup,
      typicalAmount: formatTypicalAmount(exercise),
    }));
}

function describeCurrentProgram({ content, exercisesById }: ProgramRevision, language: Language) {
  // Fields are named one by one because a stored program also carries ids and times.
  const describeItem = ({
    exerciseId,
    mode,
    value,
    restAfterSec,
    eachSide,
    stepPerRound,
    note,
  }: CircuitItem) => {
    const exerciseName = getLocalized(getExercise(exercisesById, exerciseId).name, language);
    return { exerciseName, mode, value, restAfterSec, eachSide, stepPerRound, note };
  };
  return {
    program: { name: content.name, notes: content.notes },
    circuits: content.circuits.map(({ name, items, restBetweenRoundsSec, rounds, restAfterCircuitSec }) => ({
      name,
      items: items.map(describeItem),
      restBetweenRoundsSec,
      rounds,
      restAfterCircuitSec,
    })),
  };
}

function buildRequest({ choices, exercises, language, revision }: ProgramPromptInput) {
  const { minutes, level, focusAreas, restrictions, goal, limitations, includePersonalExercises } = choices;
  return {
    language: LANGUAGE_NAMES[language],
    minutes: Number(minutes.toFixed(1)),
    level,
    focusAreas,
    restrictions,
    goal,
    limitations,
    personalExercises: includePersonalExercises ? describePersonalExercises(exercises, language) : undefined,
    currentProgram: revision && describeCurrentProgram(revision, language),
    change: revision?.instruction,
  };
}

export function buildProgramPrompt(input: ProgramPromptInput): AiPrompt {
  const sections = [PROGRAM_INSTRUCTIONS, formatCatalog(input.exercises, input.language)];
  if (input.revision) sections.push(REVISION_INSTRUCTIONS);
  return {
    system: sections.join('\n\n'),
    user: formatUserText(buildRequest(input)),
    schemaName: 'program',
    schema: PROGRAM_REPLY_SCHEMA,
  };
}
