import { ALL_SIZES, test } from '../support/sceneFixtures';

test.beforeEach(({ app }) => app.launchApp('sample=extremes'));

test('an instrument', async ({ app, captureScene }) => {
  await captureScene('grid', ['small', 'tablet']);

  await app.pressButton('Show as list');
  await captureScene('list', ['small']);

  await app.openInstrument('Masterbuilt');
  await captureScene('detail', ['tall', ...ALL_SIZES]);

  for (const tab of ['Strings', 'Electronics', 'Mods', 'Notes']) {
    await app.openTab(tab);
    await captureScene(`${tab.toLowerCase()}-empty`, ['tall']);
  }

  await app.pressButton('Find similar');
  await captureScene('find-similar', ['small']);
});

test('value, wishlist and shows', async ({ app, captureScene }) => {
  await app.openTab('Value');
  await captureScene('value', ['tall', ...ALL_SIZES]);

  await app.openTab('Wishlist');
  await app.selectOption(/platinum/);
  await captureScene('wishlist', ['small']);

  await app.openTab('Shows');
  await captureScene('shows', ['small']);

  await app.pressButton(/benefit concert/);
  await captureScene('setlist', ['small', 'tablet']);

  await app.pressButton('Stage mode');
  await captureScene('stage', ALL_SIZES);
});
