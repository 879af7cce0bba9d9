import { expect } from '@playwright/test';
import { getControl, getField, launchApp, tapControl } from './app';

export function getLibraryRows(page) {
  return page.getByTestId('library.row').filter({ visible: true });
}

/** Earlier screens of a stack stay in the DOM, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function launchLibrary(page) {
  await launchApp(page);
  await tapControl(page, 'Library', 'tab');
}

export async function searchExercises(page, searchText) {
  await page.getByRole('searchbox').fill(searchText);
}

export async function openPersonalExercises(page) {
  await tapControl(page, 'Library', 'tab');
  await tapControl(page, 'Mine', 'radio');
}

/** From Library, saves an exercise with `valuesByLabel`. Ends on its detail screen. */
export async function createExercise(page, valuesByLabel) {
  await tapControl(page, 'New exercise');
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(page, label).fill(value);
  await tapControl(page, 'Save');
  await expect(getControl(page, 'Animation studio')).toBeVisible();
}

/** Starts the figure, which reduced motion holds still, and waits until it has drawn three different pictures. */
export async function expectFigureToMove(figure) {
  await tapControl(figure, 'Play animation');
  await expect(getControl(figure, 'Pause animation')).toBeVisible();
  const pictures = new Set();
  const clip = await figure.boundingBox();
  await expect(async () => {
    pictures.add((await figure.page().screenshot({ clip })).toString('base64'));
    expect(pictures.size).toBeGreaterThan(2);
  }).toPass({ intervals: [100], timeout: 60_000 });
  await tapControl(figure, 'Pause animation');
}
