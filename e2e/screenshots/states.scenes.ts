import { test } from '../support/sceneFixtures';

test('a database that does not open', async ({ app, captureScene }) => {
  await app.launchApp('fail=PRAGMA');
  await captureScene('startup-error');
});

test('a screen that throws', async ({ app, captureScene, page }) => {
  await app.launchApp('sample');
  // Shows formats dates while rendering, and React logs the error that the boundary catches.
  await page.evaluate('Intl.DateTimeFormat = null; console.error = () => {}');
  await app.openTab('Shows');
  await app.getControl('heading', 'Something went wrong').waitFor();
  await captureScene('render-error');
});

for (const [fault, state] of [
  ['stall', 'loading'],
  ['fail', 'error'],
]) {
  test(`tabs: ${state}`, async ({ app, captureScene }) => {
    await app.launchApp(`sample&${fault}=FROM instrument`);
    await captureScene(`collection-${state}`);

    await app.setFault(`${fault}=SELECT`);
    for (const tab of ['Value', 'Wishlist', 'Shows']) {
      await app.openTab(tab);
      await captureScene(`${tab.toLowerCase()}-${state}`);
    }
  });

  test(`an instrument: ${state}`, async ({ app, captureScene }) => {
    await app.launchApp('sample');
    await app.searchFor('Stratocaster');
    await app.getControl('group', /^Value of matches/).waitFor();
    await app.setFault(`${fault}=SELECT`);
    await app.pressButton(/^Fender Stratocaster/);
    await captureScene(`detail-${state}`);
  });
}
