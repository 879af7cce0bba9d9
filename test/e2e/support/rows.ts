import { expect } from '@playwright/test';

/** Returns the labels of `rows` from top to bottom. A recycling list's DOM order is arbitrary. */
function readRowLabels(rows) {
  return rows
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((element) => element.ariaLabel),
    );
}

/** Returns the part of each row's label before its first comma. */
export async function readRowNames(rows) {
  const labels = await readRowLabels(rows);
  return labels.map((label) => label.split(',')[0]);
}

export async function expectRowLabels(rows, expectedLabels) {
  await expect.poll(() => readRowLabels(rows)).toEqual(expectedLabels);
}

export async function expectRowNames(rows, expectedNames) {
  await expect.poll(() => readRowNames(rows)).toEqual(expectedNames);
}

/** Scrolls the list in the middle of the screen to its end, where `lastElement` is. */
export async function scrollToEnd(page, lastElement) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(lastElement).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
}
