import { expect } from '@playwright/test';
import { getControl, tapControl } from './app';

/** From the detail screen, opens the player on its get-ready count. Time then moves only by `advanceTime`. */
export async function openPlayer(page) {
  const startTime = new Date();
  // Opening the screen needs running timers, so at first only the date is held.
  await page.clock.setFixedTime(startTime);
  await tapControl(page, 'Start');
  await expect(getControl(page, 'Tap to start now')).toBeVisible();
  await page.clock.pauseAt(startTime);
  await page.clock.setSystemTime(startTime);
}

/** Opens the player and runs the get-ready count down. */
export async function startWorkout(page) {
  await openPlayer(page);
  await advanceTime(page, 5);
  await expect(getControl(page, 'Tap to start now')).toBeHidden();
}

/** Jumps ahead as a suspended app does: each timer that became due fires once. */
export async function advanceTime(page, seconds) {
  await page.clock.fastForward(seconds * 1000);
}

/** Taps after a second, so that the player does not take it for the second tap of a double tap. */
export async function tapAfterDelay(page, controlName) {
  await advanceTime(page, 1);
  await tapControl(page, controlName);
}

/** Returns the texts of the current step, or null on the summary. */
function readStep(page) {
  return page.evaluate(() => {
    const readText = (name) => document.querySelector(`[data-testid="player.${name}"]`)?.textContent;
    const timer = readText('timer');
    const description = `${readText('rest') ?? readText('name')} ${timer ?? readText('target')}`;
    return readText('name') ? { description, timer, position: readText('position') } : null;
  });
}

/** `expectedDescription` reads as "Plank 0:20", "Push-up 10 reps" or "Rest 0:10". */
export async function expectStep(page, expectedDescription) {
  await expect.poll(async () => (await readStep(page))?.description).toBe(expectedDescription);
}

/** Runs the step's timer down or taps Done. Returns the step's description. */
export async function completeStep(page) {
  const step = await readStep(page);
  if (step.timer) {
    const [minutes, seconds] = step.timer.split(':').map(Number);
    await advanceTime(page, minutes * 60 + seconds);
  } else {
    await tapAfterDelay(page, 'Done');
  }
  await expect.poll(() => readStep(page), { intervals: [10] }).not.toEqual(step);
  return step.description;
}

/** From the detail screen, plays the workout to its summary. Returns the description of each step. */
export async function playWorkout(page) {
  await startWorkout(page);
  const descriptions = [];
  while (await readStep(page)) descriptions.push(await completeStep(page));
  await expect(getControl(page, 'Workout complete', 'heading')).toBeVisible();
  await page.clock.resume();
  return descriptions;
}

export async function expectSummaryCounts(page, { completed, skipped }) {
  await expect(page.getByTestId('summary.completed')).toHaveText(String(completed));
  await expect(page.getByTestId('summary.skipped')).toHaveText(String(skipped));
}
