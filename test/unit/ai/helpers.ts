import { randomUUID } from 'node:crypto';
import { readGeneratedProgram } from '@/core/ai/generatedProgram';
import { DEFAULT_GENERATOR_CHOICES } from '@/core/ai/generatorChoices';
import { indexById } from '@/core/collections';
import { BUNDLED_CATALOG } from '@/data/bundledCatalog';
import { buildItem } from '../../support/builders';

export const exercises = BUNDLED_CATALOG.loadExercises();
export const exercisesById = indexById(exercises);

export function getExerciseId(englishName) {
  return exercises.find((exercise) => exercise.name.en === englishName).id;
}

export function listExerciseNames(content) {
  const items = content.circuits.flatMap((circuit) => circuit.items);
  return items.map((item) => exercisesById.get(item.exerciseId).name.en);
}

/** Builds an item of 30 s work and 15 s rest. */
export function buildCatalogItem(englishName, overrides = {}) {
  return buildItem({ exerciseId: getExerciseId(englishName), value: 30, restAfterSec: 15, ...overrides });
}

export function buildChoices(overrides = {}) {
  return { ...DEFAULT_GENERATOR_CHOICES, ...overrides };
}

export function readReply(text, choices, language = 'en') {
  return readGeneratedProgram(text, { choices, exercises, language, createId: randomUUID });
}
