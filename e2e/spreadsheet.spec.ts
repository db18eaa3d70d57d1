import { expect, test } from './support/fixtures';

test('moves a Windows spreadsheet into an empty collection', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Import' }).click();
  await app.chooseFile(
    '__tests__/fixtures/spreadsheets/semicolon-windows-1252.csv',
  );

  await page.getByRole('button', { name: /^No type/ }).click();
  await page.getByRole('radio', { name: 'Acoustic Guitar' }).click();
  await page.getByRole('button', { name: 'Import 2 items' }).click();

  await expect(page.getByLabel('Total value, $1,564.90')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Höfner Club 60/ }),
  ).toBeVisible();
});
