import { getCenter } from './touch';

/** A laptop. It keeps the touchscreen, which the shared set-up steps use. */
export const DESKTOP_OPTIONS = { viewport: { width: 1280, height: 800 }, isMobile: false };

/** Drags from the center of `locator` by `x` and `y` CSS pixels. */
export async function dragByMouse(locator, { x = 0, y = 0 }) {
  const { mouse } = locator.page();
  await locator.hover();
  const start = await getCenter(locator);
  await mouse.down();
  await mouse.move(start.x + x, start.y + y, { steps: 8 });
  await mouse.up();
}
