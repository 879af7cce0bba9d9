import { test as base, expect } from '@playwright/test';
import { trackPendingQueries } from './pendingQueries';

function isExternalUrl(url) {
  return url.protocol.startsWith('http') && url.hostname !== 'localhost';
}

/**
 * Fails a test on a console error, an uncaught exception or a request that leaves localhost.
 * A test answers a provider's request with `page.route`, which takes precedence over the route here.
 */
export const test = base.extend({
  context: async ({ context }, runTest) => {
    await trackPendingQueries(context);
    await runTest(context);
  },
  browserErrors: [
    async ({ context }, runTest) => {
      const errors = [];
      context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      context.on('weberror', (webError) => errors.push(String(webError.error())));
      await context.route(isExternalUrl, (route) => {
        errors.push(`external request to ${route.request().url()}`);
        return route.abort();
      });
      await runTest(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
