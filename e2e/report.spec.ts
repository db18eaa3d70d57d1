import { expect, test } from './support/fixtures';

test('shares an insurance report', async ({ page }) => {
  await page.goto('/?sample');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Insurance report' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Make PDF' }).click();

  expect((await download).suggestedFilename()).toMatch(
    /^insurance-report-\d{4}-\d\d-\d\d\.pdf$/,
  );
});
