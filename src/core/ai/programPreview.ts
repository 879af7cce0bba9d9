import { produce } from 'immer';
import {
  createPersonalExercise,
  type Exercise,
  type ExercisesById,
  type NewExercise,
} from '../exercise/exercise';
import { listExerciseIds, type ItemPosition, type ProgramContent } from '../program/program';
import { swapItemExercise } from '../program/swapExercise';
import type { GeneratedProgram } from './generatedProgram';
import type { GeneratorChoices } from './generatorChoices';
import type { ProgramRevision } from './programPrompt';

export interface GeneratorRequest {
  choices: GeneratorChoices;
  revision?: ProgramRevision;
}

/** A generated program that has not been saved, with the request that Regenerate repeats. */
export interface ProgramPreview extends GeneratedProgram {
  request: GeneratorRequest;
  shownVersion: 'checked' | 'original';
}

export function getShownContent(preview: ProgramPreview): ProgramContent {
  return preview[preview.shownVersion];
}

/** Omits the new exercises that the user has swapped out. */
export function listUsedNewExercises(preview: ProgramPreview): NewExercise[] {
  const usedIds = new Set(listExerciseIds(getShownContent(preview).circuits));
  return preview.newExercises.filter(({ id }) => usedIds.has(id));
}

export function addNewExercises(library: ExercisesById, newExercises: readonly NewExercise[]): ExercisesById {
  if (newExercises.length === 0) return library;
  const exercisesById = new Map(library);
  for (const { id, fields } of newExercises) exercisesById.set(id, createPersonalExercise(id, fields));
  return exercisesById;
}

export function toggleChanges(preview: ProgramPreview): ProgramPreview {
  return { ...preview, shownVersion: preview.shownVersion === 'checked' ? 'original' : 'checked' };
}

/** Swaps the item in each version that has `from` at `position`, so that undoing the checks keeps the swap. */
export function swapPreviewItem(
  preview: ProgramPreview,
  { circuitIndex, itemIndex }: ItemPosition,
  from: Exercise,
  to: Exercise,
): ProgramPreview {
  return produce(preview, (draft) => {
    for (const { circuits } of [draft.checked, draft.original]) {
      const items = circuits[circuitIndex]?.items ?? [];
      const item = items[itemIndex];
      if (item?.exerciseId === from.id) items[itemIndex] = swapItemExercise(item, from, to);
    }
  });
}

/** The request keeps the minutes, level and restrictions that `preview` was checked against. */
export function createRefineRequest(
  preview: ProgramPreview,
  library: ExercisesById,
  instruction: string,
): GeneratorRequest {
  return {
    choices: { ...preview.request.choices, ...preview.target },
    revision: {
      content: getShownContent(preview),
      exercisesById: addNewExercises(library, preview.newExercises),
      instruction,
    },
  };
}
