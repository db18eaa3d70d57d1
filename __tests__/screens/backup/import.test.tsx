import { screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { saveCurrencyCode } from '@/services/repositories/currency';

import {
  createTestServices,
  type TestServices,
} from '../../support/app/createTestServices';
import {
  createDeviceWithPhotos,
  dumpDevice,
  exportZip,
  listFilePaths,
} from '../../support/features/backups';
import { expectModels } from '../../support/flows/collection';
import { openImportFile, openTab } from '../../support/flows/navigation';
import {
  pressButton,
  pressRadio,
  pressSwitch,
} from '../../support/flows/userActions';
import {
  deleteInstrument,
  insertInstrument,
} from '../../support/records/instruments';

const MODELS = /^(Jaguar|Mustang)$/;

/** An export yields through timers, which are fake here. */
const exportWithTimers = async (device: TestServices) => {
  const zip = exportZip(device);
  await jest.runAllTimersAsync();
  return zip;
};

it('acceptance 9: restores both instruments and their photos after all data is deleted', async () => {
  const device = await createDeviceWithPhotos();
  const expected = await dumpDevice(device);
  await openTab(device, 'Settings');
  await pressButton('Export');
  await pressButton('Export backup');
  await screen.findByText('Backup exported');
  await pressButton('Back');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await pressButton('Delete permanently');
  await screen.findByRole('button', { name: 'Add your first instrument' });
  const { name, bytes } = device.shareSheet.sharedFiles[0]!;

  device.documentPicker.enqueueDocument(name, bytes);
  await pressButton('Import');
  await pressButton('Choose a file');
  await screen.findByText('2 items, 2 photos');
  await pressButton('Import backup');

  await expectModels(MODELS, ['Jaguar', 'Mustang']);
  expect(await dumpDevice(device)).toEqual(expected);
});

it('acceptance 10: shows an error for a malformed file and changes nothing', async () => {
  const device = await createDeviceWithPhotos();
  const expected = await dumpDevice(device);

  await openImportFile(device, 'backup.zip', 'not a zip');

  expect(await screen.findByText(/^This file isn’t a zip/)).toBeOnTheScreen();
  expect(await dumpDevice(device)).toEqual(expected);
});

it('hands a workbook to the spreadsheet import', async () => {
  const workbook = zipSync({ 'xl/workbook.xml': strToU8('') });

  await openImportFile(await createTestServices(), 'gear.xlsx', workbook);

  expect(await screen.findByText(/^This is a workbook/)).toBeOnTheScreen();
});

it('brings back an item that was deleted since the backup', async () => {
  const device = await createDeviceWithPhotos();
  const zip = await exportWithTimers(device);
  await deleteInstrument(device, 'jaguar');
  await openImportFile(device, 'backup.zip', zip);

  await pressSwitch('Bring back, 1 item: Jaguar');
  await pressButton('Import backup');

  await expectModels(MODELS, ['Jaguar', 'Mustang']);
});

it('waits for the choice of a currency', async () => {
  const source = await createTestServices();
  await insertInstrument(source, { purchasePriceCents: 10_000 });
  await source.recordStore.write(transaction =>
    saveCurrencyCode(transaction, 'EUR'),
  );
  const device = await createTestServices();
  await insertInstrument(device, { purchasePriceCents: 5_000 });
  await openImportFile(device, 'backup.zip', await exportWithTimers(source));
  await screen.findByRole('button', {
    name: 'Choose a currency to import',
    disabled: true,
  });

  await pressRadio(/^Use EUR/);
  await pressButton('Import backup');

  expect(await screen.findByLabelText('Total value, €150')).toBeOnTheScreen();
});

it('leaves no files when the preview is cancelled', async () => {
  const zip = await exportWithTimers(await createDeviceWithPhotos());
  const device = await createTestServices();
  await openImportFile(device, 'backup.zip', zip);

  await pressButton('Cancel import');

  expect(await listFilePaths(device, '')).toEqual([]);
});
