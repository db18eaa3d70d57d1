import { eraseDeviceData } from '@/services/eraseDeviceData';

import { createTestServices } from '../../support/app/createTestServices';
import {
  advanceSync,
  createDevicePair,
  createOtherDevice,
  createSignedInDevice,
  delayResponse,
  getServerAccount,
  restartDevice,
  signIn,
  verifyEmail,
} from '../../support/features/syncDevices';
import {
  insertInstrument,
  listModels,
} from '../../support/records/instruments';
import { hasPhotoFile, insertJpegPhoto } from '../../support/records/photos';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const OTHER_EMAIL = 'other@example.com';

const fireEveryTrigger = async device => {
  await insertJpegPhoto(device, await insertInstrument(device));
  device.foregroundMonitor.enterForeground();
  device.networkMonitor.setOnline(true);
  await device.syncEngine.syncNow();
  await advanceSync(600_000);
};

it('sends no request before the first sign-in', async () => {
  const phone = await createTestServices();
  await phone.account.restoreSession();

  await fireEveryTrigger(phone);

  expect(phone.backend.requestNames).toEqual([]);
});

it('sends no request after sign-out', async () => {
  const phone = await createSignedInDevice();
  await phone.account.signOut();
  phone.backend.requestNames.length = 0;

  await fireEveryTrigger(phone);

  expect(phone.backend.requestNames).toEqual([]);
});

it('merges the device’s records at the first sign-in', async () => {
  const phone = await createSignedInDevice();
  await insertInstrument(phone, { model: 'Jaguar' });
  const tablet = await createOtherDevice(phone);
  await insertInstrument(tablet, { model: 'Mustang' });

  await signIn(tablet);

  expect(await listModels(phone)).toEqual(['Jaguar', 'Mustang']);
  expect(await listModels(tablet)).toEqual(['Jaguar', 'Mustang']);
});

it('sends the queue that was kept through an offline sign-out', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.networkMonitor.setOnline(false);
  await insertInstrument(phone, { model: 'Jaguar' });
  await phone.account.signOut();

  phone.networkMonitor.setOnline(true);
  await signIn(phone);

  expect(await listModels(tablet)).toEqual(['Jaguar']);
});

describe('signing in to a different account', () => {
  const createSignedOutPhone = async () => {
    const phone = await createSignedInDevice();
    await insertJpegPhoto(phone, await insertInstrument(phone));
    await advanceSync();
    await phone.account.signOut();
    return phone;
  };

  it('sends nothing before the choice', async () => {
    const phone = await createSignedOutPhone();
    phone.backend.requestNames.length = 0;

    await verifyEmail(phone, OTHER_EMAIL);
    await restartDevice(phone);
    await fireEveryTrigger(phone);

    expect(phone.backend.requestNames).toEqual(['requestCode', 'verifyCode']);
  });

  it('merges records and photos that the previous account already had', async () => {
    const phone = await createSignedOutPhone();

    await signIn(phone, OTHER_EMAIL);

    const { records, media } = getServerAccount(phone, OTHER_EMAIL);
    expect([records.size, media.size]).toEqual([2, 1]);
  });
});

describe('deleting the account', () => {
  it('keeps the records on the device for the next account', async () => {
    const phone = await createSignedInDevice();
    await insertInstrument(phone);
    await advanceSync();

    await phone.account.deleteAccount();
    await signIn(phone);

    expect(getServerAccount(phone).records.size).toBe(1);
  });

  it('signs the other devices out', async () => {
    const { phone, tablet } = await createDevicePair();

    await phone.account.deleteAccount();
    await tablet.syncEngine.syncNow();

    expect(tablet.account.getState().status).toBe('expired');
  });
});

describe('erasing the device', () => {
  it('discards a pull that was in progress', async () => {
    const { phone, tablet } = await createDevicePair();
    tablet.backend.interceptors.pullRecords = delayResponse(2_000);
    await insertInstrument(phone);
    await advanceSync();

    await eraseDeviceData(tablet);
    await advanceSync(5_000);

    expect(await listModels(tablet)).toEqual([]);
  });

  it('discards a download that was in progress', async () => {
    const { phone, tablet } = await createDevicePair();
    tablet.networkMonitor.setOnline(false);
    const mediaKey = await insertJpegPhoto(
      phone,
      await insertInstrument(phone),
    );
    await advanceSync();
    tablet.backend.interceptors.downloadMedia = delayResponse(2_000);
    tablet.networkMonitor.setOnline(true);
    await advanceSync();

    await eraseDeviceData(tablet);
    await advanceSync(5_000);

    expect(await hasPhotoFile(tablet, mediaKey)).toBe(false);
  });

  it('leaves the account’s records for the next sign-in', async () => {
    const phone = await createSignedInDevice();
    await insertInstrument(phone, { model: 'Jaguar' });
    await advanceSync();

    await eraseDeviceData(phone);
    await signIn(phone);

    expect(await listModels(phone)).toEqual(['Jaguar']);
  });
});
