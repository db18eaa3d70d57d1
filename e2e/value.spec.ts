import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample');
});

test('reads a month from the chart by touch', async ({ page }) => {
  await page.getByRole('tab', { name: 'Value' }).click();
  const chart = page.getByRole('img', { name: /^Value by month/ });

  await chart.click();

  await expect(chart.getByText(/^[A-Z][a-z]{2} \d{4}$/)).toBeVisible();
});

test('keeps a chosen currency after a restart', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Currency/ }).click();
  await page.getByRole('radio', { name: 'Euro, EUR' }).click();
  await expect(
    page.getByRole('button', { name: 'Currency, EUR' }),
  ).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Value' }).click();

  await expect(page.getByLabel(/^Current value, €/)).toBeVisible();
});
