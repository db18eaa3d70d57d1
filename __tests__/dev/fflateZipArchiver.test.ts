import { CancelledError, CorruptArchiveError } from '@/types/errors';

import { createFflateZipArchiver } from '../../dev/fakes/fflateZipArchiver';
import { createTestFileStorage } from '../support/app/createTestFileStorage';

const ARCHIVE_PATH = '/cache/backup.zip';
const options = { onProgress: jest.fn(), signal: new AbortController().signal };

const createArchive = async () => {
  const fileStorage = createTestFileStorage();
  const archiver = createFflateZipArchiver(fileStorage);
  await fileStorage.createDirectory('/cache/source/photos');
  await fileStorage.appendText('/cache/source/photos/front.jpg', 'front');
  await archiver.createArchive('/cache/source', ARCHIVE_PATH, options);
  return { fileStorage, archiver };
};

it('lists entries relative to the source directory', async () => {
  const { archiver } = await createArchive();

  expect(await archiver.listEntries(ARCHIVE_PATH)).toMatchObject([
    { path: 'photos/', isDirectory: true },
    { path: 'photos/front.jpg', uncompressedSizeBytes: 5 },
  ]);
});

it('extracts the archived files', async () => {
  const { fileStorage, archiver } = await createArchive();

  await archiver.extractArchive(ARCHIVE_PATH, '/cache/target', options);

  expect(await fileStorage.readText('/cache/target/photos/front.jpg')).toBe(
    'front',
  );
});

it('rejects a truncated archive', async () => {
  const { fileStorage, archiver } = await createArchive();
  const bytes = await fileStorage.readBytes(ARCHIVE_PATH);
  await fileStorage.writeBytes(ARCHIVE_PATH, bytes.slice(0, -30));

  await expect(archiver.listEntries(ARCHIVE_PATH)).rejects.toThrow(
    CorruptArchiveError,
  );
});

it('rejects an aborted extraction', async () => {
  const { archiver } = await createArchive();
  const abortedOptions = { ...options, signal: AbortSignal.abort() };

  await expect(
    archiver.extractArchive(ARCHIVE_PATH, '/cache/target', abortedOptions),
  ).rejects.toThrow(CancelledError);
});
