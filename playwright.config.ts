import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const port = Number(process.env.E2E_PORT ?? 4173);
const runningPreviewUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking'],
    },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `vite build && vite preview --port ${port}`,
        port,
        timeout: 300_000,
        // The default, SIGKILL, leaves Vite's lock file behind.
        gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
      },
});
