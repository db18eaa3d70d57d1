import { ALL_SIZES, test } from '../support/sceneFixtures';

test('first launch', async ({ app, captureScene }) => {
  await app.launchApp();
  await captureScene('onboarding', ALL_SIZES);
});

test('browsing', async ({ app, captureScene }) => {
  await app.launchApp('sample');
  await captureScene('grid', ALL_SIZES);

  await app.pressButton('Show as list');
  await captureScene('list', ALL_SIZES);

  await app.searchFor('theremin');
  await captureScene('no-matches');

  await app.searchFor('jazzmaster');
  await captureScene('only-sold-matches');
});

test('filters', async ({ app, captureScene }) => {
  await app.launchApp('sample');
  await app.pressButton('Filter and sort');
  await captureScene('filter-sheet', ALL_SIZES);

  await app.pressButton(/^Brand/);
  await captureScene('filter-brands');

  await app.closeSheet();
  await app.selectOption('Sold');
  await app.pressButton('Show 2 items');
  await captureScene('filtered');
});

test('selection', async ({ app, captureScene }) => {
  await app.launchApp('sample');
  await app.searchFor('fender');
  await app.pressButton('Select several');
  await app.pressButton('Select all');
  await captureScene('selection', ALL_SIZES);

  for (const action of ['Move', 'Tag', 'Delete']) {
    await app.pressButton(action);
    await captureScene(`selection-${action.toLowerCase()}`);
    await app.closeSheet();
  }
});
