import { ApiError } from '@/types/backend';

import type { TestServices } from '../../support/app/createTestServices';
import {
  advanceSync,
  countRequests,
  createDevicePair,
  getServerAccount,
  getSummary,
  rejectRequest,
} from '../../support/features/syncDevices';
import {
  deleteInstrument,
  insertInstrument,
} from '../../support/records/instruments';
import { hasPhotoFile, insertJpegPhoto } from '../../support/records/photos';

jest.useFakeTimers();

let phone: TestServices;
let tablet: TestServices;
let instrumentId: string;

beforeEach(async () => {
  ({ phone, tablet } = await createDevicePair());
  instrumentId = await insertInstrument(phone);
});
afterEach(() => jest.clearAllTimers());

/** Adds photos on the phone, and returns their media keys in transfer order. */
const insertPhotos = async (photoCount: number) => {
  const mediaKeys: string[] = [];
  for (let index = 0; index < photoCount; index += 1) {
    mediaKeys.push(await insertJpegPhoto(phone, instrumentId, 16 + index));
  }
  return mediaKeys.sort();
};

/** Uploads photos from the phone, and leaves the tablet offline. */
const uploadPhotos = async (photoCount: number) => {
  tablet.networkMonitor.setOnline(false);
  const mediaKeys = await insertPhotos(photoCount);
  await advanceSync();
  return mediaKeys;
};

const connectTablet = (durationMs?: number) => {
  tablet.networkMonitor.setOnline(true);
  return advanceSync(durationMs);
};

/** Makes each request for one of `mediaKeys` return 500 after `delayMs`. */
const failRequests = (
  { backend: { syncApi } }: TestServices,
  requestName: 'downloadMedia' | 'hasMedia',
  mediaKeys: string[],
  delayMs = 0,
) => {
  const sendRequest = syncApi[requestName];
  return jest
    .spyOn(syncApi, requestName)
    .mockImplementation(async (mediaKey, ...values) => {
      if (!mediaKeys.includes(mediaKey)) {
        return sendRequest(mediaKey, ...values);
      }
      await new Promise(resolve => setTimeout(resolve, delayMs));
      throw new ApiError(500, 'internal_error');
    });
};

describe('a download that keeps failing', () => {
  it('does not delay the photos queued after it', async () => {
    const mediaKeys = await uploadPhotos(8);
    failRequests(tablet, 'downloadMedia', mediaKeys.slice(0, 2));

    await connectTablet();

    expect(await hasPhotoFile(tablet, mediaKeys[7])).toBe(true);
  });

  it('does not delay a new photo while its retry is in progress', async () => {
    failRequests(tablet, 'downloadMedia', await uploadPhotos(1), 60_000);
    await connectTablet(70_000);

    const mediaKey = await insertJpegPhoto(phone, instrumentId, 64);
    await advanceSync();

    expect(await hasPhotoFile(tablet, mediaKey)).toBe(true);
  });

  it('does not block the retry of a photo that failed once', async () => {
    const mediaKeys = await uploadPhotos(12);
    failRequests(tablet, 'downloadMedia', mediaKeys);
    await connectTablet(60_000);

    const recoveredKey = mediaKeys.pop();
    await advanceSync(300_000);

    expect(await hasPhotoFile(tablet, recoveredKey)).toBe(true);
  });

  it('counts as failed, not as pending', async () => {
    failRequests(tablet, 'downloadMedia', await uploadPhotos(1));

    await connectTablet();

    expect(await getSummary(tablet)).toMatchObject({
      pendingDownloadCount: 0,
      failedDownloadCount: 1,
    });
  });
});

it('does not request every photo from a server that fails them all', async () => {
  await uploadPhotos(100);
  tablet.backend.interceptors.downloadMedia = rejectRequest(503);

  await connectTablet();

  expect(countRequests(tablet, 'downloadMedia')).toBeLessThan(100);
});

it('keeps a download pending when the connection drops', async () => {
  await uploadPhotos(1);
  tablet.backend.interceptors.downloadMedia = send => {
    tablet.networkMonitor.setOnline(false);
    return rejectRequest(null)(send);
  };

  await connectTablet();

  expect(await getSummary(tablet)).toMatchObject({ pendingDownloadCount: 1 });
});

it('uploads the photos queued after two whose HEAD keeps failing', async () => {
  const mediaKeys = await insertPhotos(8);
  failRequests(phone, 'hasMedia', mediaKeys.slice(0, 2));

  await advanceSync();

  expect(getServerAccount(phone).media.size).toBe(6);
});

describe('a photo that no device has uploaded', () => {
  let mediaKey: string;

  beforeEach(async () => {
    phone.backend.interceptors.hasMedia = rejectRequest(null);
    [mediaKey] = await insertPhotos(1);
    await advanceSync();
  });

  it('counts as missing, not as pending', async () => {
    expect(await getSummary(tablet)).toMatchObject({
      pendingDownloadCount: 0,
      missingPhotoCount: 1,
    });
  });

  it('is not counted once its instrument is deleted', async () => {
    await deleteInstrument(tablet, instrumentId);

    expect(await getSummary(tablet)).toMatchObject({
      pendingDownloadCount: 0,
      missingPhotoCount: 0,
    });
  });

  it('is not requested again while the server reports no change', async () => {
    tablet.backend.requestNames.length = 0;

    await advanceSync(300_000);

    expect(countRequests(tablet, 'downloadMedia')).toBe(0);
  });

  it('downloads once it is uploaded', async () => {
    delete phone.backend.interceptors.hasMedia;

    await advanceSync(60_000);

    expect(await hasPhotoFile(tablet, mediaKey)).toBe(true);
  });
});
