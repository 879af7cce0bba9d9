import { checkProgram } from '@/core/ai/checkProgram';
import { getShownContent, swapPreviewItem, toggleChanges } from '@/core/ai/programPreview';
import { buildCircuit, buildProgram } from '../../support/builders';
import {
  buildCatalogItem,
  buildChoices,
  exercises,
  exercisesById,
  getExerciseId,
  listExerciseNames,
} from './helpers';

/** The checks replace its Jumping jack with Step jack, and leave its Plank. */
function buildPreview() {
  const items = [buildCatalogItem('Jumping jack'), buildCatalogItem('Plank')];
  const original = buildProgram({ circuits: [buildCircuit({ items })] });
  const target = buildChoices({ restrictions: ['noJumps'] });
  return { original, ...checkProgram(original, target, exercises), shownVersion: 'checked' };
}

function swapExercise(preview, itemIndex, fromName, toName) {
  const [from, to] = [fromName, toName].map((name) => exercisesById.get(getExerciseId(name)));
  return swapPreviewItem(preview, { circuitIndex: 0, itemIndex }, from, to);
}

const listShownNames = (preview) => listExerciseNames(getShownContent(preview));

describe("the user's swap in a preview", () => {
  it('applies to the shown version', () => {
    const swapped = swapExercise(buildPreview(), 1, 'Plank', 'Crunch');
    expect(listShownNames(swapped)).toEqual(['Step jack', 'Crunch']);
  });

  it('stays when the checks are undone', () => {
    const swapped = swapExercise(buildPreview(), 1, 'Plank', 'Crunch');
    expect(listShownNames(toggleChanges(swapped))).toEqual(['Jumping jack', 'Crunch']);
  });

  it('stays when the checks are applied again', () => {
    const swapped = swapExercise(toggleChanges(buildPreview()), 1, 'Plank', 'Crunch');
    expect(listShownNames(toggleChanges(swapped))).toEqual(['Step jack', 'Crunch']);
  });

  it('is undone with the checks if they chose the exercise that it replaces', () => {
    const swapped = swapExercise(buildPreview(), 0, 'Step jack', 'Squat');
    expect(listShownNames(toggleChanges(swapped))).toEqual(['Jumping jack', 'Plank']);
  });
});
