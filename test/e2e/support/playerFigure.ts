import { expect } from '@playwright/test';
import { getControl } from './app';

export function getFigure(page, exerciseName) {
  return getControl(page, `3D figure showing ${exerciseName}`, 'img');
}

/**
 * Draws a few frames and returns the horizontal offset of the figure's torso from the center, in pixels.
 * It is the mean position of the bright pixels. Returns NaN while nothing is drawn.
 */
export async function measureTorsoOffset(page) {
  await page.clock.runFor(50);
  const screenshot = await page.getByTestId('player.figure').screenshot();
  return page.evaluate(async (bytes) => {
    const image = await createImageBitmap(new Blob([bytes]));
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    let xSum = 0;
    let pixelCount = 0;
    for (let index = 0; index < data.length; index += 4) {
      const red = data[index];
      if (red < 150) continue;
      xSum += (index / 4) % image.width;
      pixelCount++;
    }
    return xSum / pixelCount - image.width / 2;
  }, new Uint8Array(screenshot));
}

/** Returns the head's offset once the figure is drawn and two measurements in a row agree. */
export async function measureStableTorsoOffset(page) {
  let offset = NaN;
  await expect(async () => {
    const previousOffset = offset;
    offset = await measureTorsoOffset(page);
    expect(offset).toBeCloseTo(previousOffset);
  }).toPass({ intervals: [100] });
  return offset;
}
