import { screen, waitFor } from '@testing-library/react-native';

import type { TestServices } from '../../support/app/createTestServices';
import { createDeviceWithPhotos } from '../../support/features/backups';
import { openTab } from '../../support/flows/navigation';
import { pressButton } from '../../support/flows/userActions';

const openExport = async (device: TestServices) => {
  await openTab(device, 'Settings');
  await pressButton('Export');
};

it('records the date of a shared backup', async () => {
  await openExport(await createDeviceWithPhotos());

  await pressButton('Export backup');

  expect(
    await screen.findByText('Last backup on Jan 15, 2027'),
  ).toBeOnTheScreen();
});

it('records no date when the share sheet is dismissed', async () => {
  const device = await createDeviceWithPhotos();
  device.shareSheet.outcome = 'dismissed';
  await openExport(device);

  await pressButton('Export backup');

  await waitFor(() => expect(device.shareSheet.sharedFiles).toHaveLength(1));
  expect(
    await screen.findByText('No backup from this device yet'),
  ).toBeOnTheScreen();
});

it('warns about photos that have not been downloaded', async () => {
  const device = await createDeviceWithPhotos();
  await device.fileStorage.deletePath('/documents/photos');

  await openExport(device);

  expect(
    await screen.findByText(/^The backup will lack 2 photos/),
  ).toBeOnTheScreen();
});

it('shows a failed export', async () => {
  const device = await createDeviceWithPhotos();
  jest
    .spyOn(device.zipArchiver, 'createArchive')
    .mockRejectedValue(new Error('ENOSPC'));
  await openExport(device);

  await pressButton('Export backup');

  expect(await screen.findByText('Couldn’t export')).toBeOnTheScreen();
});

it('shares a spreadsheet', async () => {
  const device = await createDeviceWithPhotos();
  await openExport(device);

  await pressButton('Export spreadsheet');

  await screen.findByText('Spreadsheet exported');
  expect(device.shareSheet.sharedFiles[0]?.mimeType).toBe('text/csv');
});
