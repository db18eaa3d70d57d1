import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver, type AppDriver } from './appDriver';

export { expect };

/** Playwright's `test`, which also fails on a console error, a warning or an uncaught exception. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: ({ page }, runTest) => runTest(createAppDriver(page)),
  page: async ({ page }, runTest) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.stack ?? error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        messages.push(message.text());
      }
    });

    await runTest(page);

    expect(messages, 'console errors and warnings').toEqual([]);
  },
});
