import { ALL_SIZES, test } from '../support/sceneFixtures';

test.beforeEach(async ({ app }) => {
  await app.launchApp('sample');
  await app.openInstrument('Les Paul');
});

test('listings', async ({ app, captureScene, context, page }) => {
  await context.setOffline(true);
  await app.pressButton('Find similar');
  await captureScene('offline');

  await context.setOffline(false);
  await page.getByText('Median asking price').waitFor();
  await captureScene('listings', ALL_SIZES);
});

test('searches without listings', async ({ app, captureScene }) => {
  // The fake marketplace chooses its response by model.
  const searchForModel = async (model: string) => {
    await app.pressButton('Edit');
    await app.fillField('Model', model);
    await app.pressButton('Save');
    await app.pressButton('Find similar');
  };

  await searchForModel('Prototype');
  await captureScene('no-listings');

  await app.goBack();
  await searchForModel('Unavailable');
  await captureScene('unavailable');

  await app.goBack();
  await app.setFault('stall=marketplace');
  await searchForModel('Firebird');
  await captureScene('loading');
});
