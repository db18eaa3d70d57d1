import type { Page } from '@playwright/test';

import { addLibraryPhotos } from './support/addLibraryPhotos';
import { expect, test } from './support/fixtures';

const getPhoto = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).locator('img');

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Add your first instrument' }).click();
});

test('finds a new instrument and its photo after a reload', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Type, Choose' }).click();
  await page.getByRole('radio', { name: 'Electric Guitar' }).click();
  await page.getByRole('button', { name: 'Brand, Optional' }).click();
  await page.getByPlaceholder('Search or add').fill('gib');
  await page.getByRole('button', { name: 'Add “Gibson”' }).click();
  await addLibraryPhotos(page, [300, 200]);
  await page.getByRole('textbox', { name: 'Model' }).fill('Les Paul');
  await page.getByLabel('Purchase price').fill('2,400.00');
  await page.getByLabel('Estimated value').fill('3000');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(
    page.getByRole('button', { name: 'Edit', exact: true }),
  ).toBeVisible();

  await page.reload();
  await page.getByRole('searchbox').fill('gibson paul');

  await expect(getPhoto(page, /^Gibson Les Paul/)).toHaveJSProperty(
    'naturalWidth',
    300,
  );
  await page.getByRole('button', { name: /^Gibson Les Paul/ }).click();
  await expect(
    page.getByText('+$600 (25%)').filter({ visible: true }),
  ).toBeVisible();
});

test('reorders photos by drag', async ({ page }) => {
  await addLibraryPhotos(page, [300, 200, 100]);

  await page.getByRole('button', { name: 'Photo 3 of 3' }).hover();
  await page.mouse.down();
  // The drag starts after a long press.
  await page.waitForTimeout(600);
  await page.mouse.move(30, 120, { steps: 20 });
  await page.mouse.up();

  await expect(getPhoto(page, 'Photo 1 of 3')).toHaveJSProperty(
    'naturalWidth',
    100,
  );
});

test('scrolls the photo strip to an added photo', async ({ page }) => {
  await addLibraryPhotos(page, [100, 150, 200, 250]);
  await getPhoto(page, 'Photo 4 of 4').waitFor({ state: 'attached' });

  await addLibraryPhotos(page, [300]);

  await expect(getPhoto(page, 'Photo 5 of 5')).toBeInViewport({ ratio: 0.9 });
});

test('keeps typed text when the window is resized', async ({ app, page }) => {
  await app.fillField('Model', 'Jaguar');

  await page.setViewportSize({ width: 1280, height: 800 });

  await expect(app.getControl('textbox', 'Model')).toHaveValue('Jaguar');
});
