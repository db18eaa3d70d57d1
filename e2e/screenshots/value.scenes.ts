import { ALL_SIZES, test } from '../support/sceneFixtures';

test('no values', async ({ app, captureScene }) => {
  await app.launchApp();
  await app.openTab('Value');
  await captureScene('empty');
});

test('the dashboard', async ({ app, captureScene }) => {
  await app.launchApp('sample');
  await app.openTab('Value');
  await captureScene('dashboard', ['tall', ...ALL_SIZES]);

  await app.getControl('img', /^Value by month/).click();
  await captureScene('chart-tooltip');
});
