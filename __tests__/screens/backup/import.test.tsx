import { screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { saveCurrencyCode } from '@/services/repositories/currency';

import {
  createDeviceWithPhotos,
  deleteInstrument,
  dumpDevice,
  exportZip,
  listFilePaths,
} from '../../support/backups';
import { expectModels, pressButton } from '../../support/collection';
import {
  createTestServices,
  type TestServices,
} from '../../support/createTestServices';
import { insertInstrument } from '../../support/insertInstrument';
import { openSettings } from '../../support/settings';

const MODELS = /^(Jaguar|Mustang)$/;

/** An export yields through timers, which are fake here. */
const exportWithTimers = async (device: TestServices) => {
  const zip = exportZip(device);
  await jest.runAllTimersAsync();
  return zip;
};

const pickFile = async (
  device: TestServices,
  name: string,
  content: Uint8Array | string,
) => {
  device.documentPicker.enqueueDocument(name, content);
  const { user } = await openSettings(device);
  await pressButton(user, 'Import');
  await pressButton(user, 'Choose a file');
  return user;
};

it('acceptance 9: restores both instruments and their photos after all data is deleted', async () => {
  const device = await createDeviceWithPhotos();
  const expected = await dumpDevice(device);
  const { user } = await openSettings(device);
  await pressButton(user, 'Export');
  await pressButton(user, 'Export backup');
  await screen.findByText('Backup exported');
  await pressButton(user, 'Back');
  await pressButton(user, 'Delete all data');
  await pressButton(user, 'Delete everything');
  await pressButton(user, 'Delete permanently');
  await screen.findByRole('button', { name: 'Add your first instrument' });
  const { name, bytes } = device.shareSheet.sharedFiles[0]!;

  device.documentPicker.enqueueDocument(name, bytes);
  await pressButton(user, 'Import');
  await pressButton(user, 'Choose a file');
  await screen.findByText('2 items, 2 photos');
  await pressButton(user, 'Import backup');

  await expectModels(MODELS, ['Jaguar', 'Mustang']);
  expect(await dumpDevice(device)).toEqual(expected);
});

it('acceptance 10: shows an error for a malformed file and changes nothing', async () => {
  const device = await createDeviceWithPhotos();
  const expected = await dumpDevice(device);

  await pickFile(device, 'backup.zip', 'not a zip');

  expect(await screen.findByText(/^This file isn’t a zip/)).toBeOnTheScreen();
  expect(await dumpDevice(device)).toEqual(expected);
});

it('hands a workbook to the spreadsheet import', async () => {
  const workbook = zipSync({ 'xl/workbook.xml': strToU8('') });

  await pickFile(await createTestServices(), 'gear.xlsx', workbook);

  expect(await screen.findByText(/^This is a workbook/)).toBeOnTheScreen();
});

it('brings back an item that was deleted since the backup', async () => {
  const device = await createDeviceWithPhotos();
  const zip = await exportWithTimers(device);
  await deleteInstrument(device, 'jaguar');
  const user = await pickFile(device, 'backup.zip', zip);

  await user.press(
    await screen.findByRole('switch', { name: 'Bring back, 1 item: Jaguar' }),
  );
  await pressButton(user, 'Import backup');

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
  const user = await pickFile(
    device,
    'backup.zip',
    await exportWithTimers(source),
  );
  await screen.findByRole('button', {
    name: 'Choose a currency to import',
    disabled: true,
  });

  await user.press(screen.getByRole('radio', { name: /^Use EUR/ }));
  await pressButton(user, 'Import backup');

  expect(await screen.findByLabelText('Total value, €150')).toBeOnTheScreen();
});

it('leaves no files when the preview is cancelled', async () => {
  const zip = await exportWithTimers(await createDeviceWithPhotos());
  const device = await createTestServices();
  const user = await pickFile(device, 'backup.zip', zip);

  await pressButton(user, 'Cancel import');

  expect(await listFilePaths(device, '')).toEqual([]);
});
