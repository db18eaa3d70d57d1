import { expect, test } from './support/fixtures';

test('keeps a search and a selection when the window is resized', async ({
  page,
}) => {
  await page.goto('/?sample');
  await page.getByRole('searchbox').fill('gibson les paul');
  await page.getByRole('button', { name: 'Select several' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();

  await page.setViewportSize({ width: 1280, height: 800 });

  await expect(page.getByRole('searchbox')).toHaveValue('gibson les paul');
  await expect(
    page.getByRole('checkbox', { name: /^Gibson Les Paul/ }),
  ).toBeChecked();
});

test('moves the matches of a search to a new location', async ({ page }) => {
  await page.goto('/?sample');
  const searchField = page.getByRole('searchbox', { name: /^Search brand/ });
  await searchField.fill('gibson les paul');
  await page.getByRole('button', { name: 'Select several' }).click();
  await page.getByRole('button', { name: 'Select all' }).click();

  await page.getByRole('button', { name: 'Move', exact: true }).click();
  await page.getByRole('searchbox', { name: 'Search or add' }).fill('Lockup');
  await page.getByRole('button', { name: 'Add “Lockup”' }).click();

  await expect(page.getByText('1 item moved to Lockup')).toBeVisible();
  await page.reload();
  await searchField.fill('lockup');
  await expect(page.getByText(/^Value of matches · 1 of/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Gibson Les Paul/ }),
  ).toBeVisible();
});

test('keeps the first visible item in view when the window is resized', async ({
  app,
  page,
}) => {
  await app.launchApp('sample');
  await app.getControl('button', /^Fender Stratocaster/).hover();
  await page.mouse.wheel(0, 1900);
  const card = app.getControl('button', /^Taylor GS Mini/);
  await expect(card).toBeInViewport();

  await page.setViewportSize({ width: 820, height: 700 });

  await expect(
    app.getControl('button', /^Fender Stratocaster/),
  ).not.toBeInViewport();
  await expect(card).toBeInViewport();
});
