import { getControl } from './support/app';
import { fillFields, getItemRow, launchEditor, saveProgram } from './support/editor';
import { expect, test } from './support/fixtures';
import { buildFileCircuit, buildRepsItems, copyProgramFile, launchWithProgram } from './support/programs';
import { scrollToEnd } from './support/rows';

// Each circuit plays 10 × 30 s of work and 9 × 10 s of rest, with 30 s before the next one.
const CIRCUITS = Array(100).fill(buildFileCircuit(buildRepsItems([...Array(9).fill('Squat'), 'Crunch'])));

test.use({ reducedMotion: 'reduce' });

test('a program of 1,000 items opens, edits and saves', async ({ page }) => {
  const lastCircuit = buildFileCircuit(buildRepsItems([...Array(9).fill('Squat'), 'Burpee']));
  await launchEditor(page, [...CIRCUITS.slice(1), lastCircuit]);
  await scrollToEnd(page, getControl(page, 'Add circuit'));

  await getItemRow(page, 'Burpee').tap();
  await fillFields(page, { Reps: 17 });
  await saveProgram(page);

  const items = (await copyProgramFile(page)).circuits.flatMap((circuit) => circuit.items);
  expect(items).toHaveLength(1000);
  expect(items.at(-1)).toMatchObject({ exerciseName: 'Burpee', value: 17 });
});

test('the timeline of 100 circuits has legible labels and a text equivalent', async ({ page }) => {
  await launchWithProgram(page, CIRCUITS);

  const timeline = getControl(page, 'Timeline. Work 8:20:00, rest 3:19:30, play time 11:39:30.', 'img');
  const rangeLabels = timeline.getByText(/^\d+–\d+$/);

  await expect(rangeLabels.last()).toHaveText(/–100$/);
  const truncatedLabels = await rangeLabels.evaluateAll((labels) =>
    labels.filter((label) => label.scrollWidth > label.clientWidth).map((label) => label.textContent),
  );
  expect(truncatedLabels).toEqual([]);
});
