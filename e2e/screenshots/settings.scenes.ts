import { ALL_SIZES, test } from '../support/sceneFixtures';

test('preferences', async ({ app, captureScene }) => {
  await app.launchApp();
  await app.openTab('Settings');
  await app.pressButton(/^Currency/);
  await captureScene('currency');

  await app.searchFor('doubloon');
  await captureScene('currency-no-matches');

  await app.goBack();
  await app.pressButton(/^Tags/);
  await captureScene('tags-empty');

  await app.goBack();
  await app.pressButton(/^About/);
  await captureScene('about');

  await app.pressButton(/^Font licenses/);
  await captureScene('font-licenses');
});

test('managers and deletion', async ({ app, captureScene }) => {
  await app.launchApp('sample');
  await app.openTab('Settings');
  await captureScene('settings', ALL_SIZES);

  await app.pressButton(/^Brands/);
  await captureScene('brands', ['desktop']);

  await app.pressButton(/^Fender/);
  await captureScene('brand-menu');

  await app.pressButton('Delete');
  await captureScene('delete-brand');

  await app.closeSheet();
  await app.goBack();
  await app.pressButton(/^Custom types/);
  await app.pressButton(/^Compressor/);
  await app.pressButton('Delete');
  await captureScene('type-in-use');

  await app.closeSheet();
  await app.goBack();
  await app.pressButton('Delete all data');
  await captureScene('delete-data');

  await app.pressButton('Delete everything');
  await captureScene('delete-data-confirmation');
});
