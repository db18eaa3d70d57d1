import type { Page } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];
type Files = Parameters<Page['setInputFiles']>[1];

const STARTUP_TIMEOUT_MS = 60_000;

/** Operates the app by role and exact accessible name. An open sheet's control takes precedence. */
export const createAppDriver = (page: Page) => {
  const getControl = (role: Role, name: Name) =>
    page.getByRole(role, { name, exact: true }).last();
  const pressButton = (name: Name) => getControl('button', name).click();
  const searchFor = (text: string) => getControl('searchbox', /./).fill(text);

  return {
    getControl,
    pressButton,
    searchFor,
    launchApp: async (query = '') => {
      await page.goto(`/?${query}`);
      await page
        .getByRole('heading')
        .first()
        .waitFor({ timeout: STARTUP_TIMEOUT_MS });
    },
    openTab: (name: Name) => getControl('tab', name).click(),
    selectOption: (name: Name) => getControl('radio', name).click(),
    fillField: (name: Name, text: string) =>
      getControl('textbox', name).fill(text),
    goBack: () => pressButton(/^(Back|Close)$/),
    closeSheet: async () => {
      const dismissButton = await getControl(
        'button',
        'Dismiss',
      ).elementHandle();
      await dismissButton?.click({ position: { x: 4, y: 4 } });
      await dismissButton?.waitForElementState('hidden');
    },
    openInstrument: async (model: string) => {
      await searchFor(model);
      await pressButton(new RegExp(`^(?!Favorite).*${model}`));
    },
    chooseFile: async (files: Files) => {
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton('Choose a file');
      await (await fileChooser).setFiles(files);
    },
    /** `query` is `stall=TEXT` or `fail=TEXT` (see dev/preview/faults.ts), or empty for no fault. */
    setFault: (query: string) =>
      page.evaluate(url => history.replaceState(null, '', url), `?${query}`),
  };
};

export type AppDriver = ReturnType<typeof createAppDriver>;
