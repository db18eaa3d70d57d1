import { listRecords } from '@/services/database/recordQueries';
import { deleteRecords } from '@/services/database/recordWrites';
import { hasUploadFailed, listFailedItems } from '@/services/sync/failedItems';

import { createTestServices } from '../../support/app/createTestServices';
import {
  advanceSync,
  countRequests,
  createDevicePair,
  createOtherDevice,
  createSignedInDevice,
  delayResponse,
  getServerAccount,
  getSummary,
  rejectRequest,
  signIn,
} from '../../support/features/syncDevices';
import { insertMod } from '../../support/records/history';
import {
  insertInstrument,
  listModels,
} from '../../support/records/instruments';
import { hasPhotoFile, insertJpegPhoto } from '../../support/records/photos';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const insertPhoto = async device =>
  insertJpegPhoto(device, await insertInstrument(device));

it('downloads a photo to another device ahead of use', async () => {
  const { phone, tablet } = await createDevicePair();

  const mediaKey = await insertPhoto(phone);
  await advanceSync();

  expect(await hasPhotoFile(tablet, mediaKey)).toBe(true);
});

it('syncs records while an upload is in progress', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.backend.interceptors.uploadMedia = delayResponse(60_000);
  await insertPhoto(phone);
  await advanceSync();

  await insertInstrument(phone, { model: 'Jaguar' });
  await advanceSync();

  expect(await listModels(tablet)).toContain('Jaguar');
});

it('marks a photo failed after three retries', async () => {
  const phone = await createSignedInDevice();
  phone.backend.interceptors.uploadMedia = rejectRequest(500);

  const mediaKey = await insertPhoto(phone);
  await advanceSync(60_000);

  expect(countRequests(phone, 'uploadMedia')).toBe(4);
  expect(await hasUploadFailed(phone.recordStore, mediaKey)).toBe(true);
});

it('waits longer before each retry', async () => {
  const phone = await createSignedInDevice();
  const attemptTimes: number[] = [];
  phone.backend.interceptors.uploadMedia = send => {
    attemptTimes.push(Date.now());
    return rejectRequest(500)(send);
  };

  await insertPhoto(phone);
  await advanceSync(60_000);

  expect(attemptTimes.map(time => time - attemptTimes[0])).toEqual([
    0, 2_000, 6_000, 14_000,
  ]);
});

it('marks a photo failed at once when the server refuses it', async () => {
  const phone = await createSignedInDevice();
  phone.backend.interceptors.uploadMedia = rejectRequest(413, 'quota_exceeded');

  await insertPhoto(phone);
  await advanceSync();

  expect(await listFailedItems(phone.recordStore, 10)).toMatchObject([
    { entity: 'photo', name: 'Stratocaster', errorCode: 'quota_exceeded' },
  ]);
});

it('does not list the failed upload of a deleted mod’s photo', async () => {
  const phone = await createSignedInDevice();
  phone.backend.interceptors.uploadMedia = rejectRequest(413);
  const instrumentId = await insertInstrument(phone);
  const modId = await insertMod(phone, { instrumentId });
  await insertJpegPhoto(phone, instrumentId, 16, modId);
  await advanceSync();

  await phone.recordStore.write(transaction =>
    deleteRecords(transaction, 'customization', [modId]),
  );

  expect(await listFailedItems(phone.recordStore, 10)).toEqual([]);
});

it('uses up no retry when the connection drops', async () => {
  const phone = await createSignedInDevice();
  phone.backend.interceptors.uploadMedia = send => {
    phone.networkMonitor.setOnline(false);
    return rejectRequest(null)(send);
  };
  await insertPhoto(phone);

  for (let dropCount = 0; dropCount < 5; dropCount += 1) {
    phone.networkMonitor.setOnline(true);
    await advanceSync(60_000);
  }

  expect(await getSummary(phone)).toMatchObject({
    pendingUploadCount: 1,
    failedItemCount: 0,
  });
});

it('does not store a download whose hash differs from its key', async () => {
  const phone = await createSignedInDevice();
  const mediaKey = await insertPhoto(phone);
  await advanceSync();
  getServerAccount(phone).media.set(mediaKey, new Uint8Array([0xff, 0xd8]));

  const tablet = await signIn(await createOtherDevice(phone));

  expect(await hasPhotoFile(tablet, mediaKey)).toBe(false);
});

it('retries a download that failed', async () => {
  const { phone, tablet } = await createDevicePair();
  tablet.backend.interceptors.downloadMedia = rejectRequest(null);
  const mediaKey = await insertPhoto(phone);
  await advanceSync();

  delete tablet.backend.interceptors.downloadMedia;
  await advanceSync(60_000);

  expect(await hasPhotoFile(tablet, mediaKey)).toBe(true);
});

it('stops waiting for a photo that was deleted before its upload', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.backend.interceptors.uploadMedia = rejectRequest(413);
  await insertPhoto(phone);
  await advanceSync();
  const [photo] = await listRecords(phone.recordStore, 'photo');

  await phone.recordStore.write(transaction =>
    deleteRecords(transaction, 'photo', [photo.id]),
  );
  await advanceSync();

  expect(await tablet.database.query('SELECT * FROM media_download')).toEqual(
    [],
  );
});

it('does not upload a photo that was deleted before the first sync', async () => {
  const phone = await createTestServices();
  await insertPhoto(phone);
  const [photo] = await listRecords(phone.recordStore, 'photo');
  await phone.recordStore.write(transaction =>
    deleteRecords(transaction, 'photo', [photo.id]),
  );

  await signIn(phone);

  expect(getServerAccount(phone).media.size).toBe(0);
});
