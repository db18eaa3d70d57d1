import { ALL_SIZES, test } from '../support/sceneFixtures';

test('no gear', async ({ app, captureScene }) => {
  await app.launchApp();
  await app.openTab('Settings');
  await app.pressButton('Insurance report');
  await captureScene('empty');
});

test('the insurance report', async ({ app, captureScene, page }) => {
  await app.launchApp('sample');
  await app.openTab('Settings');
  await app.pressButton('Insurance report');
  await captureScene('options', ALL_SIZES);

  await app.setFault('fail=writeBytes');
  await app.pressButton('Make PDF');
  await page.getByRole('alert').waitFor();
  await captureScene('failed');

  await app.setFault('stall=writeBytes');
  await app.pressButton('Make PDF');
  await captureScene('progress');
});
