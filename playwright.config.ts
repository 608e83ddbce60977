import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/find-chromium';

const EXPORT_PORT = 8083;
const runningPreviewUrl = process.env.E2E_PREVIEW_URL;

// Playwright empties its output directory on start, so concurrent runs each get their own.
// Workers load this file again and inherit the value.
process.env.E2E_OUTPUT_DIRECTORY ??= `test-results/run-${process.pid}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY,
  forbidOnly: true,
  retries: 0,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${EXPORT_PORT}`,
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.scenes.ts', timeout: 600_000 },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npx expo export --platform web && npx expo serve --port ${EXPORT_PORT}`,
        cwd: 'dev/preview',
        port: EXPORT_PORT,
        env: { EXPO_OFFLINE: '1' },
        timeout: 900_000,
      },
});
