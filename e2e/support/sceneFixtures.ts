import { basename } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test as baseTest } from './fixtures';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  /** Shows the whole of a screen that scrolls on a phone. */
  tall: { width: 390, height: 1688 },
  small: { width: 320, height: 640 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1280, height: 800 },
};
const IDLE_DURATION_MS = 250;
const IDLE_TIMEOUT_MS = 3000;

type Size = keyof typeof VIEWPORTS;
type CaptureScene = (name: string, extraSizes?: Size[]) => Promise<void>;

export const ALL_SIZES: Size[] = ['small', 'tablet', 'desktop'];

const waitForIdleDom = (page: Page) =>
  page.evaluate(
    ([idleDurationMs, timeoutMs]) =>
      new Promise<void>(resolve => {
        const stopWaiting = () => {
          observer.disconnect();
          resolve();
        };
        let idleTimer: number;
        const restartIdleTimer = () => {
          clearTimeout(idleTimer);
          idleTimer = window.setTimeout(stopWaiting, idleDurationMs);
        };
        const observer = new MutationObserver(restartIdleTimer);
        observer.observe(document.body, {
          attributes: true,
          childList: true,
          subtree: true,
        });
        requestAnimationFrame(restartIdleTimer);
        setTimeout(stopWaiting, timeoutMs);
      }),
    [IDLE_DURATION_MS, IDLE_TIMEOUT_MS],
  );

const waitForPhotos = async (page: Page) => {
  const pendingPhotos = page.getByTestId('pending-photo');
  if ((await pendingPhotos.count()) > 0) {
    await expect(pendingPhotos).toHaveCount(0);
    await waitForIdleDom(page);
  }
};

const listSeriousViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // react-native-web removes the role, but not `aria-modal`, from a sheet that another covers.
    .exclude('[aria-modal]:not([role])')
    // Scans in the page itself instead of opening a second page.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
};

/**
 * `captureScene` scans the current screen with axe in both themes at phone size, and writes
 * screenshots/FEATURE/NAME.SIZE.THEME.png for those and for `extraSizes` in the dark theme.
 */
export const test = baseTest.extend<{ captureScene: CaptureScene }>({
  captureScene: async ({ page }, runTest, { file }) => {
    const outputDirectory = `screenshots/${basename(file, '.scenes.ts')}`;
    const saveScreenshot = async (fileName: string) => {
      await waitForIdleDom(page);
      await waitForPhotos(page);
      await page.screenshot({ path: `${outputDirectory}/${fileName}.png` });
    };

    await runTest(async (name, extraSizes = []) => {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(`${name}.phone.${colorScheme}`);
        expect
          .soft(await listSeriousViolations(page), `${name}, ${colorScheme}`)
          .toEqual([]);
      }
      for (const size of extraSizes) {
        await page.setViewportSize(VIEWPORTS[size]);
        await saveScreenshot(`${name}.${size}.dark`);
      }
      await page.setViewportSize(VIEWPORTS.phone);
    });
  },
});
