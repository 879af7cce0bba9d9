import { addNewExercises } from '@/core/ai/programPreview';
import { formatClock } from '@/core/text/formatClock';
import { buildSteps, getPlayTimeSec } from '@/core/workout/steps';
import routines from '../../fixtures/routines.json';
import { BUILT_IN_EXERCISES, BUILT_INS_BY_ID } from '../../support/catalog';
import { importText } from '../transfer/support';

// A rest that a source does not state is entered as 0.
describe.each(routines)('$name', ({ file, publishedWork, playTime, personalExercises }) => {
  const { content, newExercises } = importText(JSON.stringify(file), { exercises: BUILT_IN_EXERCISES }).value;
  const steps = buildSteps(content.circuits);

  test('plays the published order and amounts', () => {
    const exercisesById = addNewExercises(BUILT_INS_BY_ID, newExercises);
    const playedWork = steps
      .filter((step) => step.kind === 'work')
      .map(({ item, value, side }) => ({
        exercise: exercisesById.get(item.exerciseId).name.en,
        mode: item.mode,
        value,
        side,
      }));
    expect(playedWork).toEqual(publishedWork);
  });

  test(`plays for ${playTime}`, () => {
    expect(formatClock(getPlayTimeSec(steps))).toBe(playTime);
  });

  test('adds a personal exercise only for a move that the catalog lacks', () => {
    expect(newExercises.map(({ fields }) => fields.name.en)).toEqual(personalExercises);
  });
});
