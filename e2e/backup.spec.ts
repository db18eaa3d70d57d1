import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample');
});

test('restores an exported backup after all data is deleted', async ({
  app,
  page,
}) => {
  const totalLabel = await page
    .getByLabel(/^Total value, /)
    .getAttribute('aria-label');
  await app.openTab('Settings');
  await app.pressButton('Export');
  const download = page.waitForEvent('download');
  await app.pressButton('Export backup');
  const backupPath = await (await download).path();
  await app.pressButton('Back');
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await app.pressButton('Delete permanently');
  await expect(page.getByText('Add your first instrument')).toBeVisible();

  await app.pressButton('Import');
  await app.chooseFile(backupPath);
  await app.pressButton('Import backup');

  await expect(page.getByLabel(totalLabel!)).toBeVisible();
});
