import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/appDriver';
import { ALL_SIZES, test } from '../support/sceneFixtures';

const SPREADSHEET_DIRECTORY = '__tests__/fixtures/spreadsheets';

const exportBackup = async (app: AppDriver, page: Page) => {
  const download = page.waitForEvent('download');
  await app.pressButton('Export backup');
  const backupPath = test.info().outputPath('tonecase-backup.zip');
  await (await download).saveAs(backupPath);
  return backupPath;
};

test('a backup', async ({ app, captureScene, page }) => {
  await app.launchApp('sample');
  await app.openTab('Settings');
  await app.pressButton(/^Export/);
  await captureScene('export', ['small', 'tablet']);

  const backupPath = await exportBackup(app, page);
  await app.goBack();
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await app.pressButton('Delete permanently');
  await app.getControl('button', 'Add your first instrument').waitFor();
  await app.pressButton('Import');
  await app.chooseFile(backupPath);
  await app.getControl('button', 'Import backup').waitFor();
  await captureScene('backup-preview');

  await app.setFault('stall=transaction');
  await app.pressButton('Import backup');
  await captureScene('backup-importing');
});

test('a backup that needs choices', async ({ app, captureScene, page }) => {
  await app.launchApp('sample');
  await app.openTab('Settings');
  await app.pressButton(/^Export/);
  const backupPath = await exportBackup(app, page);
  await app.goBack();
  await app.openTab('Collection');
  await app.openInstrument('Casino');
  await app.pressButton('More actions');
  await app.pressButton('Delete');
  await app.getControl('button', 'Cancel').waitFor();
  await app.pressButton(/^Delete/);
  await app.openTab('Settings');
  await app.pressButton(/^Currency/);
  await app.selectOption('Euro, EUR');

  await app.pressButton('Import');
  await app.chooseFile(backupPath);
  await app.getControl('switch', /^Bring back/).click();
  await captureScene('backup-choices');
});

test('a malformed file', async ({ app, captureScene }) => {
  await app.launchApp();
  await app.pressButton('Import');
  await captureScene('import');

  await app.chooseFile({
    name: 'backup.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from('PK\x03\x04 truncated'),
  });
  await captureScene('import-rejected');

  await app.chooseFile({
    name: 'gear.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Brand,Model\nFender,"Jaguar'),
  });
  await captureScene('spreadsheet-rejected');
});

test('a spreadsheet', async ({ app, captureScene }) => {
  await app.launchApp();
  await app.pressButton('Import');
  await app.chooseFile(`${SPREADSHEET_DIRECTORY}/title-and-total-rows.csv`);
  await captureScene('spreadsheet-preview', ['tall', ...ALL_SIZES]);

  await app.launchApp();
  await app.pressButton('Import');
  await app.chooseFile(`${SPREADSHEET_DIRECTORY}/ambiguous-values.csv`);
  await captureScene('spreadsheet-questions');
});
