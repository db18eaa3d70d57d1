import { expect, test } from './support/fixtures';

const TAB_NAMES = ['Collection', 'Value', 'Wishlist', 'Shows', 'Settings'];

for (const { url, state } of [
  { url: '/', state: 'a fresh install' },
  { url: '/?sample', state: 'the sample collection' },
]) {
  test(`opens every tab on ${state}`, async ({ page }) => {
    await page.goto(url);

    for (const name of TAB_NAMES) {
      await page.getByRole('tab', { name, exact: true }).click();

      await expect(
        page.getByRole('heading', { name, exact: true }),
      ).toBeVisible();
    }
  });
}
