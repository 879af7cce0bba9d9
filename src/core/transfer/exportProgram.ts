import { getExercise, type Exercise, type ExercisesById } from '../exercise/exercise';
import type { InputError } from '../input/inputError';
import { exceedsByteLimit, MAX_IMPORT_BYTES, toMegabytes } from '../input/inputLimits';
import type { AnimationClip } from '../pose/clip';
import { listExerciseIds, type Circuit, type CircuitItem, type ProgramContent } from '../program/program';
import type { Result } from '../result';
import { countCodePoints, truncateCodePoints } from '../text/codePoints';
import { getLocalized, type Language } from '../text/language';
import { PROGRAM_FORMAT } from './readDocument';

const FILE_EXTENSION = '.json';
const DEFAULT_FILE_STEM = 'roundwork';
const MAX_FILE_STEM_BYTES = 255 - FILE_EXTENSION.length;
// Control characters, directional marks and lone surrogates.
const UNPRINTABLE_CHARACTERS =
  /[\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
// Reserved in paths or in file URIs.
const RESERVED_CHARACTERS = /[/\\:*?"<>|%#[\]{}^`]/g;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;

// Optional fields with their default value are set to undefined, which JSON.stringify omits.
function toFileItem(item: CircuitItem, exerciseName: string) {
  return {
    exerciseId: item.exerciseId,
    exerciseName,
    mode: item.mode,
    value: item.value,
    restAfterSec: item.restAfterSec,
    eachSide: item.eachSide || undefined,
    stepPerRound: item.stepPerRound || undefined,
    note: item.note || undefined,
  };
}

function toFileCircuit(circuit: Circuit, exercisesById: ExercisesById, language: Language) {
  return {
    name: circuit.name || undefined,
    rounds: circuit.rounds,
    restBetweenRoundsSec: circuit.restBetweenRoundsSec,
    restAfterCircuitSec: circuit.restAfterCircuitSec ?? undefined,
    items: circuit.items.map((item) =>
      toFileItem(item, getLocalized(getExercise(exercisesById, item.exerciseId).name, language)),
    ),
  };
}

function toFileExercise(exercise: Exercise, animation: AnimationClip | null, language: Language) {
  const { id, source, name, muscleGroup, defaultMode, defaultValue, description } = exercise;
  const cues = getLocalized(exercise.cues, language);
  return { id, source, name, muscleGroup, defaultMode, defaultValue, description, cues, animation };
}

/** Writes one element a line. Full indentation would make a clip several times larger. */
function formatList(elements: unknown[]): string {
  if (elements.length === 0) return '[]';
  return `[\n${elements.map((element) => `    ${JSON.stringify(element)}`).join(',\n')}\n  ]`;
}

/** Writes `content` as program-v1 text, with the personal exercises that it uses and their current clips. */
export function exportProgram(
  content: ProgramContent,
  exercisesById: ExercisesById,
  clipsByExerciseId: ReadonlyMap<string, AnimationClip>,
  language: Language,
): Result<string, InputError> {
  const circuits = content.circuits.map((circuit) => toFileCircuit(circuit, exercisesById, language));
  const exercises = listExerciseIds(content.circuits)
    .map((exerciseId) => getExercise(exercisesById, exerciseId))
    .filter(({ source }) => source === 'user')
    .map((exercise) => toFileExercise(exercise, clipsByExerciseId.get(exercise.id) ?? null, language));

  const text = `{
  "format": "${PROGRAM_FORMAT.name}",
  "program": ${JSON.stringify({ name: content.name, notes: content.notes })},
  "circuits": ${formatList(circuits)},
  "exercises": ${formatList(exercises)}
}
`;
  if (exceedsByteLimit(text, MAX_IMPORT_BYTES)) {
    return { ok: false, error: { code: 'exportTooLarge', maxMegabytes: toMegabytes(MAX_IMPORT_BYTES) } };
  }
  return { ok: true, value: text };
}

/** Returns a file name of at most 255 bytes that is valid on iOS and Android. */
export function createFileName(programName: string): string {
  let stem = programName
    .replace(UNPRINTABLE_CHARACTERS, ' ')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ');
  // iOS passes file names to the file system in decomposed form, which can be longer.
  while ([stem, stem.normalize('NFD')].some((form) => exceedsByteLimit(form, MAX_FILE_STEM_BYTES))) {
    stem = truncateCodePoints(stem, countCodePoints(stem) - 1);
  }
  return (stem.replace(OUTER_DOTS_AND_SPACES, '') || DEFAULT_FILE_STEM) + FILE_EXTENSION;
}
