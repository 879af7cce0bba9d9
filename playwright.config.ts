import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);
const serverCommand = process.env.E2E_DEV_SERVER ? 'npm run dev --' : 'sirv dev/dist --single --quiet';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'artifacts/e2e',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  forbidOnly: true,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    colorScheme: 'dark',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: { command: `${serverCommand} --port ${port}`, port },
});
