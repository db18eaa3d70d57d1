import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const openShow = async (page: Page, title: string) => {
  await page.getByRole('tab', { name: 'Shows' }).click();
  await page.getByRole('button', { name: title }).click();
};

const getHandle = (page: Page, songTitle: string) =>
  page.getByRole('button', { name: `Reorder ${songTitle}` });

const getSongRows = (page: Page) =>
  page.getByRole('button', { name: /^\d+\. / });

const getHandleCenter = async (page: Page, songTitle: string) => {
  const box = await getHandle(page, songTitle).boundingBox();
  if (box === null) {
    throw new Error(`No visible handle for songTitle "${songTitle}"`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
};

const scrollToSong = (page: Page, songTitle: string) =>
  getHandle(page, songTitle).evaluate(handle =>
    handle.scrollIntoView({ block: 'end' }),
  );

/** Returns the position of the pointer. */
const startDrag = async (page: Page, songTitle: string) => {
  await getHandle(page, songTitle).hover();
  const start = await getHandleCenter(page, songTitle);
  await page.mouse.down();
  // The row is enlarged once the drag has started, which moves its handle.
  await expect.poll(() => getHandleCenter(page, songTitle)).not.toEqual(start);
  return start;
};

const dragSong = async (page: Page, songTitle: string, targetTitle: string) => {
  const target = await getHandleCenter(page, targetTitle);
  await startDrag(page, songTitle);
  await page.mouse.move(target.x, target.y, { steps: 30 });
  await expect
    .poll(() => getHandleCenter(page, targetTitle))
    .not.toEqual(target);
  await page.mouse.up();
};

test.beforeEach(({ page }) => page.goto('/?sample'));

test('acceptance 8: a song dragged from third to first stays there after a reload', async ({
  page,
}) => {
  await openShow(page, 'Radio session');

  await dragSong(page, 'Low Tide', 'Northbound');
  await expect(page.getByText('Switch to Stratocaster')).toBeVisible();
  await page.reload();
  await openShow(page, 'Radio session');

  await expect(getSongRows(page)).toHaveText([
    /Low Tide/,
    /Northbound/,
    /Paper Lanterns/,
  ]);
});

test('drops a song on its target in a scrolled setlist', async ({ page }) => {
  await openShow(page, 'Wedding reception');
  await scrollToSong(page, 'Jukebox Quarter');

  await dragSong(page, 'Neon Saturday', 'Second Verse');

  await expect(
    page.getByRole('button', { name: /^19\. Neon Saturday/ }),
  ).toBeVisible();
});

test('scrolls the setlist while a song is held at its edge', async ({
  page,
}) => {
  await openShow(page, 'Wedding reception');
  await scrollToSong(page, 'Jukebox Quarter');

  const start = await startDrag(page, 'Neon Saturday');
  await page.mouse.move(start.x, 100, { steps: 10 });
  await expect(getHandle(page, 'Garden Gate')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect(getSongRows(page).first()).toContainText('Neon Saturday');
});

test('shows the setlist beside the packing list in a wide window', async ({
  page,
}) => {
  await openShow(page, 'Winter tour');
  await page.getByRole('tab', { name: /^Packing list/ }).click();

  await page.setViewportSize({ width: 1280, height: 800 });

  await expect(getSongRows(page)).toHaveCount(6);
  await expect(page.getByRole('checkbox')).toHaveCount(3);
});
