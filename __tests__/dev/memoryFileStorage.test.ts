import { createTestFileStorage } from '../support/app/createTestFileStorage';

it('rejects a write whose parent directory is missing', async () => {
  const fileStorage = createTestFileStorage();

  await expect(
    fileStorage.appendText('/cache/export/data.json', '{}'),
  ).rejects.toThrow('has no parent directory');
});

it('keeps a sibling whose name starts with the deleted path', async () => {
  const fileStorage = createTestFileStorage();
  await fileStorage.createDirectory('/cache/export/photos');
  await fileStorage.appendText('/cache/export.zip', 'zip');

  await fileStorage.deletePath('/cache/export');

  expect(await fileStorage.listDirectory('/cache')).toMatchObject([
    { name: 'export.zip' },
  ]);
});
