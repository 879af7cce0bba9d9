import { buildFileItem } from './support/app';
import { expect, test } from './support/fixtures';
import { DESKTOP_OPTIONS, dragByMouse } from './support/mouse';
import { advanceTime, completeStep, expectStep, playWorkout, startWorkout } from './support/player';
import { getFigure, measureStableTorsoOffset, measureTorsoOffset } from './support/playerFigure';
import { buildFileCircuit, buildRepsItems, launchWithProgram, PLANK_AND_PUSH_UP } from './support/programs';
import { dragByTouch } from './support/touch';

const MIN_TORSO_OFFSET_PX = 15;

// Reduced motion holds the figure's pose, so that only a rotation or a mirroring moves it.
test.use({ reducedMotion: 'reduce' });

async function launchInLongRest(page) {
  await launchWithProgram(page, [
    buildFileCircuit([buildFileItem('Plank', 'timed', 20, 400), ...buildRepsItems(['Push-up'])]),
  ]);
  await startWorkout(page);
  await completeStep(page);
}

async function expectTorsoOnOtherSide(page, previousOffset) {
  await expect
    .poll(async () => -Math.sign(previousOffset) * (await measureTorsoOffset(page)))
    .toBeGreaterThan(MIN_TORSO_OFFSET_PX);
}

test('a rest previews the next exercise in 3D, and a touch drag rotates it', async ({ page }) => {
  await launchInLongRest(page);
  const torsoOffset = await measureStableTorsoOffset(page);

  await dragByTouch(getFigure(page, 'Push-up'), { x: 150 });
  await dragByTouch(getFigure(page, 'Push-up'), { x: 150 });

  await expectTorsoOnOtherSide(page, torsoOffset);
});

test.describe('with a mouse', () => {
  test.use(DESKTOP_OPTIONS);

  test('a drag rotates the figure', async ({ page }) => {
    await launchInLongRest(page);
    const torsoOffset = await measureStableTorsoOffset(page);

    await dragByMouse(getFigure(page, 'Push-up'), { x: 300 });

    await expectTorsoOnOtherSide(page, torsoOffset);
  });
});

test('the wake lock is held through five minutes of rest and released at the summary', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['screen-wake-lock']);
  await page.addInitScript(() => {
    const requestWakeLock = navigator.wakeLock.request.bind(navigator.wakeLock);
    window.wakeLocks = [];
    navigator.wakeLock.request = async (type) => {
      const wakeLock = await requestWakeLock(type);
      window.wakeLocks.push(wakeLock);
      return wakeLock;
    };
  });
  const readWakeLocks = () => page.evaluate(() => window.wakeLocks.map(({ released }) => ({ released })));
  await launchInLongRest(page);

  await advanceTime(page, 300);
  await expectStep(page, 'Rest 1:40');
  await expect.poll(readWakeLocks).toEqual([{ released: false }]);

  await completeStep(page);
  await completeStep(page);
  await expect.poll(readWakeLocks).toEqual([{ released: true }]);
});

test('the figure is mirrored for the right side', async ({ page }) => {
  await launchWithProgram(page, [
    buildFileCircuit([buildFileItem('Side plank', 'timed', 30, 0, { eachSide: true })]),
  ]);
  await startWorkout(page);
  const torsoOffset = await measureStableTorsoOffset(page);

  await advanceTime(page, 35);

  await expect(page.getByText('Right side', { exact: true })).toBeVisible();
  await expectTorsoOnOtherSide(page, torsoOffset);
});

test('a whole workout uses one GL context', async ({ page }) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    window.glContexts = new Set();
    HTMLCanvasElement.prototype.getContext = function (type, options) {
      const context = getContext.call(this, type, options);
      if (type.includes('webgl')) window.glContexts.add(context);
      return context;
    };
  });
  await launchWithProgram(page, [PLANK_AND_PUSH_UP]);

  await playWorkout(page);

  expect(await page.evaluate(() => window.glContexts.size)).toBe(1);
});
