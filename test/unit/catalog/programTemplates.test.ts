import { indexById } from '@/core/collections';
import { createPersonalExercise, LEVELS } from '@/core/exercise/exercise';
import { validateProgram } from '@/core/program/validateProgram';
import { LANGUAGES } from '@/core/text/language';
import { BUNDLED_CATALOG } from '@/data/bundledCatalog';
import { listTemplates } from '@/data/programTemplates';
import { buildExerciseFields } from '../../support/builders';

const exercises = BUNDLED_CATALOG.loadExercises();
const exercisesById = indexById(exercises);
const templates = listTemplates('en', exercises);

function getContent(templateId, language = 'en') {
  return listTemplates(language, exercises).find(({ id }) => id === templateId).content;
}

function listItems(content) {
  return content.circuits.flatMap(({ items }) => items);
}

function getTraits(item) {
  return exercisesById.get(item.exerciseId).traits;
}

describe('listTemplates', () => {
  it('returns ten templates with distinct ids', () => {
    expect(new Set(templates.map(({ id }) => id)).size).toBe(10);
  });

  it('covers every level, easiest first', () => {
    expect([...new Set(templates.map(({ level }) => level))]).toEqual(LEVELS);
  });

  it('returns texts in the requested language', () => {
    const content = getContent('push', 'es');
    expect(content.name).toBe('Fuerza de empuje');
    expect(content.circuits[1]).toMatchObject({
      name: 'Series de flexiones',
      items: [{ note: 'Detente cuando aún puedas hacer dos más' }],
    });
  });

  it('ignores a personal exercise with the name of a built-in', () => {
    const personalSquat = createPersonalExercise(
      'personal',
      buildExerciseFields({ name: { en: 'Squat', es: '' } }),
    );
    expect(listTemplates('en', [personalSquat, ...exercises])).toEqual(templates);
  });

  it('throws if a built-in is missing', () => {
    const remainingExercises = exercises.filter(({ name }) => name.en !== 'Squat');
    expect(() => listTemplates('en', remainingExercises)).toThrow('"Squat"');
  });

  it('uses only standing exercises without jumps in the no-jumps template', () => {
    for (const item of listItems(getContent('no-jumps'))) {
      expect(getTraits(item)).toMatchObject({ jumps: false, standing: true });
    }
  });
});

describe.each(templates)('template $id', ({ id, level, content }) => {
  it.each(LANGUAGES)('is a valid program in %s', (language) => {
    expect(validateProgram(getContent(id, language))).toEqual([]);
  });

  it('has the level of its hardest exercise', () => {
    const levelIndexes = listItems(content).map((item) => LEVELS.indexOf(getTraits(item).level));
    expect(LEVELS[Math.max(...levelIndexes)]).toBe(level);
  });

  it('sets eachSide on exactly the one-sided exercises', () => {
    expect(listItems(content).filter((item) => item.eachSide !== getTraits(item).oneSided)).toEqual([]);
  });

  it('has no item rest in a one-item circuit', () => {
    expect(content.circuits.filter(({ items }) => items.length === 1 && items[0].restAfterSec > 0)).toEqual(
      [],
    );
  });
});
