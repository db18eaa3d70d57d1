import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample');
});

test('restores an exported backup after all data is deleted', async ({
  page,
}) => {
  const clickButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).click();
  const totalLabel = await page
    .getByLabel(/^Total value, /)
    .getAttribute('aria-label');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton('Export');
  const download = page.waitForEvent('download');
  await clickButton('Export backup');
  const backupPath = await (await download).path();
  await clickButton('Back');
  await clickButton('Delete all data');
  await clickButton('Delete everything');
  await clickButton('Delete permanently');
  await expect(page.getByText('Add your first instrument')).toBeVisible();

  await clickButton('Import');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton('Choose a file');
  await (await fileChooser).setFiles(backupPath);
  await clickButton('Import backup');

  await expect(page.getByLabel(totalLabel!)).toBeVisible();
});
