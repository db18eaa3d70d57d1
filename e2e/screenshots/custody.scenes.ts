import { ALL_SIZES, test } from '../support/sceneFixtures';

test.beforeEach(({ app }) => app.launchApp('sample'));

test('needs attention', async ({ app, captureScene }) => {
  await app.pressButton(/^Needs attention/);
  await captureScene('attention', ALL_SIZES);

  await app.pressButton(/^Returned/);
  await app.pressButton(/^Changed today/);
  await app.pressButton(/^No change/);
  await captureScene('attention-empty');
});

test('a loan', async ({ app, captureScene }) => {
  await app.openInstrument('Casino');
  await captureScene('on-loan', ['tall', 'small']);

  await app.pressButton('Returned');
  await app.pressButton('More actions');
  await app.pressButton(/^Lend/);
  await captureScene('loan-editor');
});

test('missing gear', async ({ app, captureScene }) => {
  await app.openInstrument('Big Muff');
  await captureScene('missing', ['small']);

  await app.pressButton('Recovered');
  await app.pressButton('More actions');
  await app.pressButton('Report lost or stolen');
  await captureScene('missing-editor');
});
