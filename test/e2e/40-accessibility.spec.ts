import { AxeBuilder } from '@axe-core/playwright';
import { createI18n } from '@/i18n/createI18n';
import { launchApp } from './support/app';
import { expect, test } from './support/fixtures';
import { SCREEN_TOURS } from './support/screenTours';

const MIN_TARGET_SIZE = 44;
// A switch is left out because its whole row is the touch target.
const CONTROL_SELECTOR =
  'button, textarea, input:not([role=switch]), [role=radio], [role=checkbox], [role=tab]';

const DEVICES = [
  { locale: 'en', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { locale: 'es', colorScheme: 'light', viewport: { width: 320, height: 568 } },
];

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function findSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel),
      MIN_TARGET_SIZE,
    );
}

for (const device of DEVICES) {
  test.describe(`${device.locale}, ${device.colorScheme}, ${device.viewport.width} wide`, () => {
    test.use({ ...device, reducedMotion: 'reduce' });

    for (const [area, visitScreens] of Object.entries(SCREEN_TOURS)) {
      test(`the ${area} screens pass axe and have 44-point targets`, async ({ page }, testInfo) => {
        let stateCount = 0;
        async function inspect(readyLocator) {
          await expect(readyLocator).toBeVisible();
          expect.soft(await findSeriousViolations(page), String(readyLocator)).toEqual([]);
          expect.soft(await findSmallTargets(page), String(readyLocator)).toEqual([]);
          await page.screenshot({ path: testInfo.outputPath(`state-${++stateCount}.png`) });
        }

        await launchApp(page);
        await visitScreens({ page, t: createI18n(device.locale).t, inspect });
      });
    }
  });
}
