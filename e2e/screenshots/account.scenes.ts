import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/appDriver';
import { test } from '../support/sceneFixtures';

// `server` in the evaluated expressions is defined in dev/preview/scriptedBackend.ts.

const MAX_UUID = 'ffffffff-ffff-4fff-bfff-ffffffffffff';
const EMAIL = 'owner@example.com';

const requestCode = async (app: AppDriver, email: string) => {
  await app.fillField('Email', email);
  await app.pressButton('Email me a code');
  await app.getControl('textbox', 'Sign-in code').waitFor();
};

const submitCode = async (app: AppDriver, page: Page, email: string) => {
  const code = await page.evaluate<string>(`server.getSignInCode('${email}')`);
  await app.fillField('Sign-in code', code);
};

const signIn = async (app: AppDriver, page: Page, email = EMAIL) => {
  await requestCode(app, email);
  await submitCode(app, page, email);
};

const waitForHeading = (app: AppDriver, name: string | RegExp) =>
  app.getControl('heading', name).waitFor();

test('no server', async ({ app, captureScene }) => {
  await app.launchApp('api=');
  await app.openTab('Settings');
  await app.pressButton(/^Sync isn’t set up/);
  await captureScene('not-set-up');
});

test.describe('with a server', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp('sample&api=memory');
    await app.openTab('Settings');
    await app.pressButton(/^Sign in to sync/);
  });

  test('signing in and out', async ({ app, captureScene, page }) => {
    await captureScene('sign-in', ['small', 'tablet']);

    await requestCode(app, EMAIL);
    await captureScene('code', ['small']);

    await app.fillField('Sign-in code', '000000');
    await captureScene('code-wrong');

    await submitCode(app, page, EMAIL);
    await waitForHeading(app, 'Up to date');
    await captureScene('up-to-date');

    await app.pressButton(/^Sign out/);
    await captureScene('sign-out');

    await app.closeSheet();
    await app.pressButton(/^Delete account/);
    await captureScene('delete-account');

    await app.closeSheet();
    await page.evaluate('server.deleteAccounts()');
    await app.pressButton('Sync now');
    await captureScene('session-expired');

    await signIn(app, page, 'other@example.com');
    await captureScene('different-account');
  });

  test('a first sync', async ({ app, captureScene, page }) => {
    await page.evaluate(`server.stallRequest('pullRecords')`);
    await signIn(app, page);
    await waitForHeading(app, 'Syncing…');
    await captureScene('syncing');
  });

  test('uploads and a currency conflict', async ({
    app,
    captureScene,
    page,
  }) => {
    await page.evaluate(`server.stallRequest('uploadMedia')`);
    await signIn(app, page);
    await waitForHeading(app, /^Uploading/);
    await captureScene('uploading');

    // Two default currencies, which have `updatedAt` 0, conflict.
    await page.evaluate(
      `server.pushChange('currency', 'currency', { updatedAt: 0, changeId: '${MAX_UUID}', data: { code: 'EUR' } })`,
    );
    await waitForHeading(app, 'Which currency?');
    await captureScene('currency-conflict');
  });

  test('failures', async ({ app, captureScene, context, page }) => {
    await page.evaluate(
      `server.rejectRequest('uploadMedia', 413, 'quota_exceeded')`,
    );
    await signIn(app, page);
    await waitForHeading(app, /not synced/);
    await captureScene('failed-items');

    await page.evaluate(`server.rejectRequest('pullRecords', 500, 'error')`);
    await app.pressButton('Sync now');
    await captureScene('server-error');

    await context.setOffline(true);
    await app.pressButton('Sync now');
    await captureScene('offline');

    await app.goBack();
    await app.openTab('Collection');
    await app.openInstrument('Stratocaster');
    await captureScene('photo-not-synced');
  });

  test('a photo that has not arrived', async ({ app, captureScene, page }) => {
    const mediaKey = '0'.repeat(64);
    await signIn(app, page);
    await waitForHeading(app, 'Up to date');
    await page.evaluate(
      `server.pushChange('photo', null, { mediaKeys: ['${mediaKey}'], data: { mediaKey: '${mediaKey}' } })`,
    );
    await waitForHeading(app, /not uploaded yet/);
    await captureScene('photos-not-uploaded', ['small']);

    await page.evaluate(`server.rejectRequest('downloadMedia', 500, 'error')`);
    await app.pressButton('Sync now');
    await waitForHeading(app, /^Couldn’t download/);
    await captureScene('download-failed', ['small']);

    await app.goBack();
    await app.openTab('Collection');
    await app.openInstrument('Stratocaster');
    await page.getByText('Photo hasn’t arrived yet').first().waitFor();
    await captureScene('photo-not-downloaded');
  });

  test('changes from another device', async ({
    app,
    captureScene,
    context,
    page,
  }) => {
    await signIn(app, page);
    await waitForHeading(app, 'Up to date');
    await app.goBack();
    await app.openTab('Collection');
    await app.openInstrument('Telecaster');
    await page.evaluate(
      `server.pushChange('instrument', 'telecaster', { deleted: true })`,
    );
    await waitForHeading(app, /no longer exists/);
    await captureScene('no-longer-exists');

    await app.pressButton('Go back');
    await context.setOffline(true);
    await app.openInstrument('Casino');
    await app.pressButton('Add to favorites');
    await app.goBack();
    await page.evaluate(
      `server.pushChange('instrument', 'casino', { data: { year: 2011 } })`,
    );
    await context.setOffline(false);
    await app.openTab('Settings');
    await app.getControl('button', /1 replaced edit/).waitFor();
    await captureScene('status-card');

    await app.pressButton(/1 replaced edit/);
    await app.pressButton(/^Replaced edits/);
    await captureScene('replaced-edits');
  });
});
