import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample');
  await page.getByRole('tab', { name: 'Wishlist' }).click();
});

test('moves a bought item to its own section', async ({ page }) => {
  await page.getByRole('button', { name: 'Bought, Fender Jaguar' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(
    page.getByRole('button', { name: /^Fender Jaguar, Paid \$1,650/ }),
  ).toBeVisible();
});

test('searches for similar listings on reconnect', async ({
  context,
  page,
}) => {
  await context.setOffline(true);
  await page
    .getByRole('button', { name: 'Find similar, Fender Jaguar' })
    .click();
  await expect(
    page.getByRole('heading', { name: 'Offline — try later' }),
  ).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByLabel('Median asking price, $1,750')).toBeVisible();
});
