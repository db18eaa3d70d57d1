import { ALL_SIZES, test } from '../support/sceneFixtures';

test('an owned instrument', async ({ app, captureScene }) => {
  await app.launchApp('sample');
  await app.openInstrument('Stratocaster');
  await captureScene('detail', ['tall', ...ALL_SIZES]);

  await app.pressButton('View photo 1 of 3');
  await captureScene('photo-viewer', ['desktop']);

  await app.goBack();
  await app.pressButton('More actions');
  await captureScene('menu');

  await app.pressButton('Update value');
  await captureScene('update-value');

  await app.closeSheet();
  await app.pressButton('More actions');
  await app.pressButton('Delete');
  await captureScene('delete');
});

test('a sale', async ({ app, captureScene }) => {
  await app.launchApp('sample');
  await app.openInstrument('Deluxe Reverb');
  await captureScene('detail-without-photo', ['tablet']);

  await app.pressButton('More actions');
  await app.pressButton('Mark sold');
  await app.fillField('Sold price', '1900');
  await captureScene('mark-sold');

  await app.pressButton('Mark sold');
  await captureScene('sold');
});
