import type { Page } from '@playwright/test';

/** Each file is a square screenshot, so its width identifies it later. */
export const addLibraryPhotos = async (page: Page, widths: number[]) => {
  const files = [];
  for (const width of widths) {
    const clip = { x: 0, y: 0, width, height: width };
    const buffer = await page.screenshot({ clip });
    files.push({ name: `${width}.png`, mimeType: 'image/png', buffer });
  }
  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(files);
};
