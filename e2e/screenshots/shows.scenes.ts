import { ALL_SIZES, test } from '../support/sceneFixtures';

test('a first show', async ({ app, captureScene }) => {
  await app.launchApp();
  await app.openTab('Shows');
  await captureScene('empty');

  await app.pressButton('Song library');
  await captureScene('library-empty');

  await app.goBack();
  await app.pressButton('Plan your first show');
  await captureScene('show-editor');

  await app.fillField('Title', 'Open mic');
  await app.pressButton('Save');
  await captureScene('setlist-empty', ['desktop']);

  await app.openTab(/^Packing list/);
  await captureScene('packing-empty');
});

test('a planned show', async ({ app, captureScene }) => {
  await app.launchApp('sample');
  await app.openTab('Shows');
  await captureScene('list', ALL_SIZES);

  await app.pressButton(/Winter tour/);
  await captureScene('setlist', ALL_SIZES);

  await app.openTab(/^Packing list/);
  await captureScene('packing');

  await app.pressButton('More actions');
  await captureScene('menu');

  await app.closeSheet();
  await app.pressButton('Stage mode');
  await app.pressButton(/^Next, Paper Lanterns/);
  await app.pressButton(/^Next, Low Tide/);
  await captureScene('stage', ALL_SIZES);
});

test('songs', async ({ app, captureScene }) => {
  await app.launchApp('sample');
  await app.openTab('Shows');
  await app.pressButton('Song library');
  await captureScene('library');

  await app.pressButton(/^Low Tide/);
  await captureScene('song-editor', ['tall', 'small']);

  await app.pressButton(/^Tuning/);
  await app.pressButton('Custom tuning');
  await app.getControl('textbox', 'Tuning name').waitFor();
  await captureScene('custom-tuning');

  await app.closeSheet();
  await app.pressButton(/^Instrument/);
  await captureScene('instrument-picker');

  await app.closeSheet();
  await app.goBack();
  await app.goBack();
  await app.pressButton(/Radio session/);
  await app.pressButton('Add song');
  await captureScene('add-song');

  await app.pressButton(/^Copy songs/);
  await captureScene('copy-songs');
});

test('a deleted instrument', async ({ app, captureScene, page }) => {
  await app.launchApp('sample');
  await app.openInstrument('Les Paul');
  await app.pressButton('More actions');
  await app.pressButton('Delete');
  await page.getByText(/^Delete .*\?$/).waitFor();
  await app.pressButton('Delete');
  await app.openTab('Shows');
  await app.pressButton(/Winter tour/);
  await captureScene('instrument-removed', ['tablet']);
});
