const MOVE_STEP_COUNT = 8;
// A finger lifted in motion starts a fling, and Chromium consumes the next tap to cancel it.
const HOLD_BEFORE_RELEASE_MS = 150;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Starts a touch at the center of `locator` and holds it until `release`.
 * Playwright's own touchscreen can only tap, so the events go through the DevTools protocol.
 */
export async function startTouch(locator) {
  const page = locator.page();
  await locator.tap({ trial: true });
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let position = await getCenter(locator);
  await dispatchTouch('touchStart', [position]);

  async function moveBy({ x = 0, y = 0 }) {
    for (let step = 0; step < MOVE_STEP_COUNT; step++) {
      position = { x: position.x + x / MOVE_STEP_COUNT, y: position.y + y / MOVE_STEP_COUNT };
      await dispatchTouch('touchMove', [position]);
    }
  }

  async function moveTo({ x = position.x, y = position.y }) {
    await moveBy({ x: x - position.x, y: y - position.y });
  }

  async function release() {
    await page.waitForTimeout(HOLD_BEFORE_RELEASE_MS);
    await dispatchTouch('touchEnd', []);
    await session.detach();
  }

  return { moveBy, moveTo, release };
}

/** Drags from the center of `locator` by `offset`, which is `{ x, y }` in CSS pixels. */
export async function dragByTouch(locator, offset) {
  const touch = await startTouch(locator);
  await touch.moveBy(offset);
  await touch.release();
}
