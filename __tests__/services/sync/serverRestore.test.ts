import { saveRecords } from '@/services/database/recordWrites';

import {
  advanceSync,
  countRequests,
  createOtherDevice,
  createSignedInDevice,
  getServerAccount,
  getSummary,
  insertServerRecord,
  rejectRequest,
  signIn,
} from '../../support/features/syncDevices';
import {
  insertInstrument,
  listModels,
} from '../../support/records/instruments';
import { insertJpegPhoto } from '../../support/records/photos';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

it('sends the records that the server lost', async () => {
  const phone = await createSignedInDevice();
  const restoreServer = phone.server.createBackup();
  await insertInstrument(phone, { model: 'Jaguar' });
  await advanceSync();

  restoreServer();
  await phone.syncEngine.syncNow();

  const tablet = await signIn(await createOtherDevice(phone));
  expect(await listModels(tablet)).toEqual(['Jaguar']);
});

it('uploads only the photos that the server lost', async () => {
  const phone = await createSignedInDevice();
  const id = await insertInstrument(phone);
  await insertJpegPhoto(phone, id, 16);
  await advanceSync();
  const restoreServer = phone.server.createBackup();
  await insertJpegPhoto(phone, id, 32);
  await advanceSync();
  phone.backend.requestNames.length = 0;

  restoreServer();
  await phone.syncEngine.syncNow();
  await advanceSync();

  expect(countRequests(phone, 'uploadMedia')).toBe(1);
  expect(getServerAccount(phone).media.size).toBe(2);
});

it('uploads a photo again when the server lost only that upload', async () => {
  const phone = await createSignedInDevice();
  phone.backend.interceptors.uploadMedia = rejectRequest(503);
  await insertJpegPhoto(phone, await insertInstrument(phone));
  await advanceSync();
  const restoreServer = phone.server.createBackup();
  delete phone.backend.interceptors.uploadMedia;
  await advanceSync(5_000);

  restoreServer();
  await advanceSync(5_000);

  expect(getServerAccount(phone).media.size).toBe(1);
});

it('sends 500 records when one also has a version from a newer app', async () => {
  const phone = await createSignedInDevice();
  const restoreServer = phone.server.createBackup();
  const tags = Array.from({ length: 500 }, (_, index) => ({
    id: `tag-${index}`,
    name: 'Tour',
  }));
  await phone.recordStore.write(transaction =>
    saveRecords(transaction, 'tag', tags),
  );
  await advanceSync();
  insertServerRecord(phone, { entity: 'tag', id: 'tag-1', data: { name: 7 } });
  await phone.syncEngine.syncNow();

  restoreServer();
  await advanceSync(5_000);

  expect(await getSummary(phone)).toMatchObject({
    pendingRecordCount: 0,
    failedItemCount: 0,
  });
});
