import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testMatch: '*.scenes.ts',
  // A test visits several scenes.
  timeout: 600_000,
  use: {
    ...baseConfig.use,
    actionTimeout: 15_000,
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
  },
});
