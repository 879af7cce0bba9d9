import { getControl, getField, tapControl } from './support/app';
import {
  dragRow,
  dragRowToEdge,
  getDragHandle,
  getItemRow,
  getItemRows,
  launchEditor,
  saveProgram,
  selectMenuAction,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { DESKTOP_OPTIONS, dragByMouse } from './support/mouse';
import { playWorkout } from './support/player';
import {
  buildFileCircuit,
  buildRepsItems,
  copyProgramFile,
  getProgramCards,
  restartApp,
} from './support/programs';
import { expectRowNames, scrollToEnd } from './support/rows';
import { dragByTouch } from './support/touch';

const THREE_ITEMS = buildFileCircuit(buildRepsItems(['Squat', 'Push-up', 'Crunch']));
const WARM_UP = buildFileCircuit(buildRepsItems(['Squat', 'Lunge']), { name: 'Warm-up' });
const MAIN = buildFileCircuit(buildRepsItems(['Burpee']), { name: 'Main' });

test.use({ reducedMotion: 'reduce' });

/** From the detail screen, returns the exercise names of each exported circuit. */
async function readExportedNames(page) {
  const { circuits } = await copyProgramFile(page);
  return circuits.map(({ items }) => items.map((item) => item.exerciseName));
}

test('after a drag, a save and a restart, the export, the editor and the player agree', async ({ page }) => {
  const expectedNames = ['Crunch', 'Squat', 'Push-up'];
  await launchEditor(page, [THREE_ITEMS]);

  await dragRow(page, 'Crunch', 'above', 'Squat');
  await saveProgram(page);
  await restartApp(page);
  await getProgramCards(page).tap();

  expect(await readExportedNames(page)).toEqual([expectedNames]);
  await tapControl(page, 'Edit');
  await expectRowNames(getItemRows(page), expectedNames);
  await tapControl(page, 'Back');
  expect(await playWorkout(page)).toEqual([
    'Crunch 10 reps',
    'Rest 0:10',
    'Squat 10 reps',
    'Rest 0:10',
    'Push-up 10 reps',
  ]);
});

test('among 25 items, the rows that are held are the ones that move', async ({ page }) => {
  const names = Array.from({ length: 25 }, (_, index) => `Drill ${index + 1}`);
  await launchEditor(page, [buildFileCircuit(buildRepsItems(names))]);
  await scrollToEnd(page, getControl(page, 'Add circuit'));

  await dragRowToEdge(page, 'Drill 25', 'top', getField(page, 'Name'));
  await dragRow(page, 'Drill 2', 'below', 'Drill 4');
  await saveProgram(page);

  expect(await readExportedNames(page)).toEqual([
    ['Drill 25', 'Drill 1', 'Drill 3', 'Drill 4', 'Drill 2', ...names.slice(4, 24)],
  ]);
});

test('an item is dragged into another circuit', async ({ page }) => {
  await launchEditor(page, [WARM_UP, MAIN]);

  await dragRowToEdge(page, 'Squat', 'bottom', getControl(page, 'Add circuit'));
  await saveProgram(page);

  expect(await readExportedNames(page)).toEqual([['Lunge'], ['Burpee', 'Squat']]);
});

test('a circuit is dragged with its items', async ({ page }) => {
  await launchEditor(page, [WARM_UP, MAIN, THREE_ITEMS]);

  await dragRowToEdge(page, 'Warm-up', 'bottom', getControl(page, 'Add circuit'));
  await saveProgram(page);

  expect(await readExportedNames(page)).toEqual([
    ['Burpee'],
    ['Squat', 'Push-up', 'Crunch'],
    ['Squat', 'Lunge'],
  ]);
});

test('a swipe on a row scrolls the list and moves nothing', async ({ page }) => {
  await launchEditor(page, [THREE_ITEMS, MAIN]);

  await dragByTouch(getItemRow(page, 'Crunch'), { y: -250 });

  await expect(getField(page, 'Name')).not.toBeInViewport();
  await expect(getControl(page, 'Undo')).toBeDisabled();
});

test('the menu of an item moves it within its circuit', async ({ page }) => {
  await launchEditor(page, [THREE_ITEMS]);

  await selectMenuAction(page, 'Move Squat', 'Move down');
  await selectMenuAction(page, 'Move Crunch', 'Move up');

  await expectRowNames(getItemRows(page), ['Push-up', 'Crunch', 'Squat']);
});

test('the menu of an item moves it to another circuit', async ({ page }) => {
  await launchEditor(page, [WARM_UP, MAIN]);

  await selectMenuAction(page, 'Move Squat', 'Move to Main');
  await saveProgram(page);

  expect(await readExportedNames(page)).toEqual([['Lunge'], ['Burpee', 'Squat']]);
});

test('the menu of a circuit moves it', async ({ page }) => {
  await launchEditor(page, [WARM_UP, MAIN]);

  await selectMenuAction(page, 'Move Warm-up', 'Move down');
  await saveProgram(page);

  expect(await readExportedNames(page)).toEqual([['Burpee'], ['Squat', 'Lunge']]);
});

test.describe('with a mouse', () => {
  test.use(DESKTOP_OPTIONS);

  test('a drag moves the row', async ({ page }) => {
    await launchEditor(page, [THREE_ITEMS]);

    await dragByMouse(getDragHandle(page, 'Squat'), { y: 140 });

    await expectRowNames(getItemRows(page), ['Push-up', 'Crunch', 'Squat']);
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('a drag that ends on its own handle does not open the menu', async ({ page }) => {
    await launchEditor(page, [THREE_ITEMS]);

    await dragByMouse(getDragHandle(page, 'Squat'), { y: 16 });
    await getDragHandle(page, 'Crunch').click();

    await expect(page.getByRole('dialog')).toHaveAccessibleName('Move Crunch');
  });
});
