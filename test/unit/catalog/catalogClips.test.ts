import { readClip } from '@/core/transfer/readClip';
import { BUNDLED_CATALOG } from '@/data/bundledCatalog';
import { CATALOG_DIRECTORY, listSlugs, readCatalogFile } from '../../../scripts/catalog/catalogFile';
import { findClipViolations } from '../../../scripts/figure/clipChecks';

const exercises = BUNDLED_CATALOG.loadExercises();

/** The names of the exercises for which `selectValue` returns the same JSON as for another. */
function listDuplicateNames(selectValue) {
  const values = exercises.map((exercise) => JSON.stringify(selectValue(exercise)));
  const isDuplicate = (value) => values.indexOf(value) !== values.lastIndexOf(value);
  return exercises.filter((_, index) => isDuplicate(values[index])).map(({ name }) => name.en);
}

describe.each(listSlugs(CATALOG_DIRECTORY))('the bundled clip of %s', (slug) => {
  const { id, checks } = readCatalogFile(CATALOG_DIRECTORY, slug);
  const { clip } = exercises.find((exercise) => exercise.id === id);

  it('holds its contact limits and defining angles', () => {
    expect(findClipViolations(clip, checks)).toEqual([]);
  });

  it('passes through readClip unchanged', () => {
    expect(readClip(JSON.stringify(clip))).toEqual({ ok: true, value: { clip, adjustments: [] } });
  });
});

describe('built-in exercises', () => {
  it('have distinct clips', () => {
    expect(listDuplicateNames(({ clip }) => clip.tracks)).toEqual([]);
  });

  it('have distinct still poses', () => {
    expect(listDuplicateNames(({ stillPose }) => stillPose)).toEqual([]);
  });

  it('have the jumps trait if their clip has an airborne span', () => {
    const mislabelled = exercises.filter(({ clip, traits }) => clip.airborne && !traits.jumps);
    expect(mislabelled.map(({ name }) => name.en)).toEqual([]);
  });
});
