import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

const openStratocaster = async (page: Page) => {
  await page.getByRole('searchbox').fill('stratocaster');
  await pressButton(page, /^Fender Stratocaster/);
};

const measureViewerPhotoWidth = async (page: Page) => {
  const box = await page
    .getByRole('img', { name: 'Photo 1 of 3' })
    .locator('img')
    .boundingBox();
  return Math.round(box?.width ?? 0);
};

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample');
  await openStratocaster(page);
});

test('a restring is kept after a restart', async ({ page }) => {
  await page.getByRole('tab', { name: 'Strings' }).click();
  await pressButton(page, 'Restring');
  await pressButton(page, /^Same set again/);
  await page.getByText('Fresh strings logged').waitFor();

  await page.reload();
  await openStratocaster(page);
  await page.getByRole('tab', { name: 'Strings' }).click();

  await expect(page.getByText('Drop D · new today')).toBeVisible();
});

test('the open tab survives a resize to two panes', async ({ page }) => {
  await page.getByRole('tab', { name: 'Mods' }).click();

  await page.setViewportSize({ width: 1280, height: 800 });

  await expect(page.getByText('Five-way switch')).toBeInViewport();
});

test('a double tap zooms the full-screen photo', async ({ page }) => {
  await pressButton(page, 'View photo 1 of 3');
  await expect.poll(() => measureViewerPhotoWidth(page)).toBe(390);

  await page.mouse.dblclick(195, 420);

  await expect.poll(() => measureViewerPhotoWidth(page)).toBe(975);
});
