import { ALL_SIZES, test } from '../support/sceneFixtures';

test('no items', async ({ app, captureScene }) => {
  await app.launchApp();
  await app.openTab('Wishlist');
  await captureScene('empty');
});

test('lists and items', async ({ app, captureScene }) => {
  await app.launchApp('sample');
  await app.openTab('Wishlist');
  await captureScene('items', ['tall', ...ALL_SIZES]);

  await app.pressButton('New list');
  await captureScene('new-list');

  await app.closeSheet();
  await app.pressButton('List options');
  await captureScene('list-menu');

  await app.pressButton('Delete list');
  await captureScene('delete-list');

  await app.closeSheet();
  await app.pressButton(/^Boss CE-2/);
  await captureScene('item-editor');

  await app.goBack();
  await app.pressButton('Bought, Fender Jaguar');
  await captureScene('bought');
});
