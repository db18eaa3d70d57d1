import { expect, test, type Browser, type Page } from '@playwright/test';

import { startRealServer, type RealServer } from '../dev/realServer';

import { addLibraryPhotos } from './support/addLibraryPhotos';

const EMAIL = 'owner@example.com';

let server: RealServer;

test.beforeAll(async () => {
  server = await startRealServer();
});
test.afterAll(() => server.dispose());

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });

const getCard = (page: Page, model: string) =>
  getButton(page, new RegExp(`^${model}`));

/** Each call uses a new browser profile, and ends on the Collection tab. */
const openSignedInDevice = async (browser: Browser) => {
  const page = await browser.newPage();
  await page.goto(`/?api=${server.apiUrl}`);
  await server.clearRateLimits();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, /^Sign in to sync/).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await getButton(page, 'Email me a code').click();
  await page
    .getByLabel('Sign-in code')
    .fill(await server.readSignInCode(EMAIL));
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Collection' }).click();
  return page;
};

const addInstrumentWithPhoto = async (page: Page, model: string) => {
  await getButton(page, 'Add your first instrument').click();
  await getButton(page, 'Type, Choose').click();
  await page.getByRole('radio', { name: 'Electric Guitar' }).click();
  await page.getByRole('textbox', { name: 'Model' }).fill(model);
  await addLibraryPhotos(page, [300]);
  await expect(getButton(page, /^Photo 1 of 1/)).toBeVisible();
  await getButton(page, 'Save').click();
};

test('two devices follow each other with no manual refresh', async ({
  browser,
}) => {
  test.slow();
  const phone = await openSignedInDevice(browser);
  const tablet = await openSignedInDevice(browser);

  await test.step('an instrument arrives with its photo', async () => {
    await addInstrumentWithPhoto(phone, 'Jaguar');

    await expect(getCard(tablet, 'Jaguar').locator('img')).toHaveJSProperty(
      'naturalWidth',
      300,
    );
  });

  await test.step('an offline edit arrives after reconnecting', async () => {
    await phone.context().setOffline(true);
    await getButton(phone, 'Edit').click();
    await phone.getByRole('textbox', { name: 'Model' }).fill('Mustang');
    await getButton(phone, 'Save').click();
    await expect(phone.getByRole('heading', { name: 'Mustang' })).toBeVisible();
    await expect(getCard(tablet, 'Jaguar')).toBeVisible();

    await phone.context().setOffline(false);

    await expect(getCard(tablet, 'Mustang')).toBeVisible();
  });

  await test.step('a deletion arrives', async () => {
    await getButton(phone, 'More actions').click();
    await getButton(phone, 'Delete').click();
    await expect(phone.getByText(/^Delete .*Mustang.*\?$/)).toBeVisible();
    await getButton(phone, 'Delete').click();

    await expect(getButton(tablet, 'Add your first instrument')).toBeVisible();
  });
});
