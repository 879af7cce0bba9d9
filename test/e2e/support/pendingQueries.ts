import { expect } from '@playwright/test';

/** Counts the requests that the SQLite worker has not answered yet. */
export async function trackPendingQueries(context) {
  await context.addInitScript(() => {
    window.pendingQueryCount = 0;
    window.Worker = class extends Worker {
      constructor(...args) {
        super(...args);
        this.addEventListener('message', () => window.pendingQueryCount--);
      }

      postMessage(...args) {
        window.pendingQueryCount++;
        super.postMessage(...args);
      }
    };
  });
}

/** Waits for writes that the screen does not report, such as a draft's autosave. */
export async function waitForPendingQueries(page) {
  await expect.poll(() => page.evaluate(() => window.pendingQueryCount)).toBe(0);
}
