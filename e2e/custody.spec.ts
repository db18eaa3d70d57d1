import { expect, test } from './support/fixtures';

test('ends an overdue loan from Needs attention', async ({ page }) => {
  await page.goto('/?sample');
  await page.getByRole('button', { name: /^Needs attention, 1 loan/ }).click();

  await page.getByRole('button', { name: /^Returned, .*Casino/ }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(
    page.getByRole('button', { name: 'Needs attention, 1 battery · 1 value' }),
  ).toBeVisible();
});
