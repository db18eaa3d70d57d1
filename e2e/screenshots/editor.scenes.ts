import { addLibraryPhotos } from '../support/addLibraryPhotos';
import { ALL_SIZES, test } from '../support/sceneFixtures';

test('a new instrument', async ({ app, captureScene }) => {
  await app.launchApp();
  await app.pressButton('Add your first instrument');
  await captureScene('new');

  await app.pressButton(/^Brand/);
  await captureScene('brands-empty');

  await app.searchFor('gi');
  await captureScene('brand-suggestions');

  await app.pressButton('Add “Gibson”');
  await app.fillField('Year', '218');
  await app.fillField('Purchase price', '-5');
  await app.pressButton('Save');
  await captureScene('errors', ['small']);

  await app.pressButton(/^Purchase date/);
  await captureScene('date-picker');

  await app.closeSheet();
  await app.goBack();
  await captureScene('discard');
});

test('the type picker', async ({ app, captureScene }) => {
  await app.launchApp();
  await app.pressButton('Add your first instrument');
  await app.pressButton(/^Type/);
  await captureScene('types', ALL_SIZES);

  await app.searchFor('hurdy-gurdy');
  await captureScene('types-no-matches');

  await app.pressButton('Create custom type');
  await captureScene('custom-type');
});

test('photos', async ({ app, captureScene, page }) => {
  await app.launchApp('deny=camera');
  await app.pressButton('Add your first instrument');
  await app.pressButton('Add photo');
  await captureScene('photo-sources');

  await app.pressButton('Take photo');
  await captureScene('camera-denied', ['small']);

  await addLibraryPhotos(page, [100, 150, 200, 250, 300, 350]);
  await app.getControl('button', 'Photo 6 of 6').waitFor();
  await captureScene('photos');

  await app.pressButton('Photo 6 of 6');
  await captureScene('photo-menu');
});

test('a denied photo library', async ({ app, captureScene }) => {
  await app.launchApp('deny=library');
  await app.pressButton('Add your first instrument');
  await app.pressButton('Add photo');
  await app.pressButton('Choose from library');
  await captureScene('library-denied');
});

test('an existing instrument', async ({ app, captureScene }) => {
  await app.launchApp('sample');
  await app.openInstrument('Stratocaster');
  await app.pressButton('Edit');
  await captureScene('edit', ['tall', ...ALL_SIZES]);

  await app.pressButton('Add tag');
  await captureScene('tags');

  await app.closeSheet();
  await app.fillField('Year', '1965');
  await app.setFault('fail=transaction');
  await app.pressButton('Save');
  await captureScene('save-failed');
});
