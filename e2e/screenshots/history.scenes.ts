import { ALL_SIZES, test } from '../support/sceneFixtures';

test.beforeEach(({ app }) => app.launchApp('sample'));

test('tabs with entries', async ({ app, captureScene }) => {
  await app.openInstrument('Stratocaster');
  for (const tab of ['Strings', 'Electronics', 'Mods', 'Notes']) {
    await app.openTab(tab);
    await captureScene(tab.toLowerCase(), ['tall']);
  }

  await app.pressButton('Edit notes');
  await captureScene('notes-editor');
});

test('strings and tunings', async ({ app, captureScene }) => {
  await app.openInstrument('Stratocaster');
  await app.openTab('Strings');
  await app.pressButton('Restring');
  await captureScene('restring');

  await app.pressButton(/^A different set/);
  await app.pressButton('Ernie Ball');
  await app.pressButton('10–46');
  await captureScene('string-set-editor', ALL_SIZES);

  await app.pressButton(/^Tuning/);
  await captureScene('tunings');

  await app.pressButton('Custom tuning');
  for (const note of ['C', 'G', 'D', 'G', 'B']) {
    await app.pressButton(note);
  }
  await app.pressButton('Save');
  await captureScene('custom-tuning-error', ['small']);

  await app.pressButton('E');
  await app.pressButton('Save');
  await app.pressButton(/^Edit Ernie Ball/);
  await app.pressButton('Edit this tuning');
  await captureScene('tuning-editor');
});

test('entry editors', async ({ app, captureScene }) => {
  await app.openInstrument('D-28');
  await app.pressButton(/\$3,900/);
  await captureScene('valuation-editor');

  await app.goBack();
  await app.openTab('Electronics');
  await captureScene('battery-due', ['tall']);

  await app.pressButton(/9V/);
  await captureScene('battery-editor');

  await app.goBack();
  await app.pressButton(/Anthem/);
  await captureScene('pickup-editor');

  await app.goBack();
  await app.openTab('Mods');
  await app.pressButton('Add mod');
  await captureScene('mod-editor');
});
