import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const measureViewerPhotoWidth = async (page: Page) => {
  const box = await page
    .getByRole('img', { name: 'Photo 1 of 3' })
    .locator('img')
    .boundingBox();
  return Math.round(box?.width ?? 0);
};

test.beforeEach(async ({ app, page }) => {
  await page.goto('/?sample');
  await app.openInstrument('Stratocaster');
});

test('a restring is kept after a restart', async ({ app, page }) => {
  await app.openTab('Strings');
  await app.pressButton('Restring');
  await app.pressButton(/^Same set again/);
  await page.getByText('Fresh strings logged').waitFor();

  await page.reload();
  await app.openInstrument('Stratocaster');
  await app.openTab('Strings');

  await expect(page.getByText('Drop D · new today')).toBeVisible();
});

test('the open tab survives a resize to two panes', async ({ app, page }) => {
  await app.openTab('Mods');

  await page.setViewportSize({ width: 1280, height: 800 });

  await expect(page.getByText('Five-way switch')).toBeInViewport();
});

test('a double tap zooms the full-screen photo', async ({ app, page }) => {
  await app.pressButton('View photo 1 of 3');
  await expect.poll(() => measureViewerPhotoWidth(page)).toBe(390);

  await page.mouse.dblclick(195, 420);

  await expect.poll(() => measureViewerPhotoWidth(page)).toBe(975);
});

test('scrolls a selected tab into view on a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });

  await app.openTab('Notes');

  await expect(app.getControl('button', 'Edit notes')).toBeInViewport();
});
