import { BUNDLED_CATALOG } from '@/data/bundledCatalog';
import { getControl, launchApp, tapControl } from './support/app';
import { expect, test } from './support/fixtures';
import { createExercise, getLibraryRows, launchLibrary, searchExercises } from './support/library';
import { expectRowNames } from './support/rows';

test.use({ reducedMotion: 'reduce' });

async function switchToSpanish(page) {
  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, 'Español', 'radio');
  await expect(getControl(page, 'Ajustes', 'tab')).toBeVisible();
}

test('switching to Spanish changes the tabs and built-in names without a restart', async ({ page }) => {
  await launchLibrary(page);
  await searchExercises(page, 'dead bug');
  await expectRowNames(getLibraryRows(page), ['Dead bug']);

  await switchToSpanish(page);

  await expect(page.getByRole('tab')).toContainText(['Programas', 'Biblioteca', 'Ajustes']);
  await tapControl(page, 'Biblioteca', 'tab');
  await expectRowNames(getLibraryRows(page), ['Bicho muerto']);
});

test('the chosen language survives a restart', async ({ page }) => {
  await launchApp(page);
  await switchToSpanish(page);

  await page.goto('/');

  await expect(getControl(page, 'Programas', 'tab')).toBeVisible();
});

test('a personal exercise keeps its English name in Spanish', async ({ page }) => {
  await launchLibrary(page);
  await createExercise(page, { Name: 'Wall sit' });
  await tapControl(page, 'Back');

  await switchToSpanish(page);

  await tapControl(page, 'Biblioteca', 'tab');
  await searchExercises(page, 'wall');
  await expectRowNames(getLibraryRows(page), ['Wall sit']);
});

test.describe('on a French device', () => {
  test.use({ locale: 'fr-FR' });

  test('the app starts in English', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('dialog')).toContainText('not medical advice');
  });
});

test.describe('on a Mexican device', () => {
  test.use({ locale: 'es-MX' });

  test('the app starts in Spanish', async ({ page }) => {
    await page.goto('/');
    await expect(getControl(page.getByRole('dialog'), 'Aceptar')).toBeVisible();
  });

  test('every built-in exercise shows its Spanish name, description and cues', async ({ page }) => {
    test.slow();
    await launchApp(page);
    await tapControl(page, 'Biblioteca', 'tab');

    for (const { name, description, cues } of BUNDLED_CATALOG.loadExercises()) {
      await searchExercises(page, name.es);
      await getLibraryRows(page).getByText(name.es, { exact: true }).dispatchEvent('click');
      for (const text of [description.es, ...cues.es]) await expect(page.locator('body')).toContainText(text);
      await getControl(page, 'Atrás').dispatchEvent('click');
    }
  });
});
