import catalog from '../../src/data/catalog.json';
import { expect, test } from './support/fixtures';
import { advanceTime, expectStep, startWorkout } from './support/player';
import { measureStableTorsoOffset } from './support/playerFigure';
import { launchWithProgram, PLANK_AND_PUSH_UP } from './support/programs';

const PLANK_CUES = catalog.find(({ name }) => name.en === 'Plank').cues.en;

test.use({ reducedMotion: 'reduce' });

// React logs the error that the figure's boundary catches.
test.afterEach(({ browserErrors }) => {
  expect(browserErrors.splice(0)).toEqual([expect.stringMatching(/GL/)]);
});

async function expectFallbackWithRunningTimer(page) {
  const figure = page.getByTestId('player.figure');
  await expect(figure.locator('svg')).toBeVisible();
  for (const cue of PLANK_CUES) await expect(figure.getByText(cue)).toBeVisible();
  await advanceTime(page, 20);
  await expectStep(page, 'Rest 0:10');
}

test('without WebGL the player shows the silhouette and cues', async ({ page }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await launchWithProgram(page, [PLANK_AND_PUSH_UP]);

  await startWorkout(page);

  await expectFallbackWithRunningTimer(page);
});

test('a context lost while the figure is still gives way to the silhouette and cues', async ({ page }) => {
  await launchWithProgram(page, [PLANK_AND_PUSH_UP]);
  await startWorkout(page);
  await measureStableTorsoOffset(page);
  await page.clock.runFor(300);

  await page
    .locator('canvas')
    .evaluate((canvas) => canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext());
  await page.clock.runFor(50);

  await expectFallbackWithRunningTimer(page);
});
