import { buildProgramFile, getControl, importProgram, launchApp, tapControl } from './support/app';
import { fillFields, selectMenuAction } from './support/editor';
import { expect, test } from './support/fixtures';
import { getProgramCards, launchWithProgram, PLANK_AND_PUSH_UP } from './support/programs';
import { expectRowNames } from './support/rows';
import { startTouch } from './support/touch';

test.use({ reducedMotion: 'reduce' });

test.describe('with one program', () => {
  test.beforeEach(async ({ page }) => {
    await launchWithProgram(page, [PLANK_AND_PUSH_UP]);
    await tapControl(page, 'Back');
  });

  test('a long press offers Rename, Duplicate, Share and Delete', async ({ page }) => {
    const menu = getControl(page, 'Core A', 'dialog');

    const touch = await startTouch(getProgramCards(page));
    await expect(menu).toBeVisible();
    await touch.release();

    for (const actionName of ['Rename', 'Duplicate', 'Share', 'Delete']) {
      await expect(getControl(menu, actionName)).toBeVisible();
    }
  });

  test('Rename changes the card', async ({ page }) => {
    await selectMenuAction(page, 'Options for Core A', 'Rename');
    await fillFields(page, { Name: 'Core B' });
    await tapControl(page, 'Save');

    await expectRowNames(getProgramCards(page), ['Core B']);
  });

  test('Duplicate adds a numbered copy', async ({ page }) => {
    await selectMenuAction(page, 'Options for Core A', 'Duplicate');

    await expectRowNames(getProgramCards(page), ['Core A (2)', 'Core A']);
  });

  test('Delete removes the program after a confirmation', async ({ page }) => {
    await selectMenuAction(page, 'Options for Core A', 'Delete');
    await tapControl(getControl(page, 'Delete “Core A”?', 'dialog'), 'Delete');

    await expect(page.getByText('No programs yet')).toBeVisible();
  });
});

test.describe('with a long list', () => {
  // In the order of import, which is also from the shortest to the longest.
  const names = ['Legs', 'Móvil', 'Arms', 'Core', 'Back', 'Sprint', 'Evening'];

  test.use({ viewport: { width: 390, height: 1400 } });

  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    for (const [index, name] of names.entries()) {
      await importProgram(page, buildProgramFile(name, [{ ...PLANK_AND_PUSH_UP, rounds: index + 1 }]));
      await tapControl(page, 'Back');
    }
  });

  test('search ignores case and accents', async ({ page }) => {
    await page.getByLabel('Search programs').pressSequentially('MOVI');

    await expectRowNames(getProgramCards(page), ['Móvil']);
  });

  test('programs sort by recency, name and duration', async ({ page }) => {
    await expectRowNames(getProgramCards(page), [...names].reverse());

    await tapControl(page, 'A–Z', 'radio');
    await expectRowNames(getProgramCards(page), [...names].sort());

    await tapControl(page, 'Shortest', 'radio');
    await expectRowNames(getProgramCards(page), names);
  });
});
