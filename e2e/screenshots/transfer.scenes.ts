import { ALL_SIZES, test } from '../support/sceneFixtures';

const SPREADSHEET_DIRECTORY = '__tests__/fixtures/spreadsheets';

test('a backup', async ({ app, captureScene, page }) => {
  await app.launchApp('sample');
  await app.openTab('Settings');
  await app.pressButton(/^Export/);
  await captureScene('export', ['small', 'tablet']);

  const download = page.waitForEvent('download');
  await app.pressButton('Export backup');
  const backupPath = test.info().outputPath('tonecase-backup.zip');
  await (await download).saveAs(backupPath);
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
