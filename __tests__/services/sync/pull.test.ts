import { millisecondsInDay } from 'date-fns/constants';

import { listRecords } from '@/services/database/recordQueries';
import { listValueSnapshots } from '@/services/repositories/valueSnapshots';

import { createTestServices } from '../../support/app/createTestServices';
import {
  advanceSync,
  createDevicePair,
  createOtherDevice,
  createSignedInDevice,
  getServerEnvelope,
  insertServerRecord,
  rejectRequest,
  restartDevice,
  signIn,
} from '../../support/features/syncDevices';
import {
  deleteInstrument,
  insertInstrument,
  listModels,
} from '../../support/records/instruments';
import { insertJpegPhoto } from '../../support/records/photos';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** Returns a tablet whose first pull stopped after one of two valued instruments. */
const createInterruptedTablet = async () => {
  const phone = await createSignedInDevice();
  await insertInstrument(phone, { model: 'Jaguar', estimatedValueCents: 100 });
  await insertInstrument(phone, { model: 'Mustang', estimatedValueCents: 200 });
  await advanceSync();
  phone.server.pageSize = 2;
  const tablet = await createOtherDevice(phone);
  tablet.backend.interceptors.pullRecords = send => {
    tablet.backend.interceptors.pullRecords = rejectRequest(null);
    return send();
  };
  return signIn(tablet);
};

it('keeps the pages that arrived before a failure', async () => {
  const tablet = await createInterruptedTablet();

  expect(await listModels(tablet)).toEqual(['Jaguar']);
});

it('resumes an interrupted pull after a restart', async () => {
  const tablet = await createInterruptedTablet();
  delete tablet.backend.interceptors.pullRecords;

  await restartDevice(tablet);
  await advanceSync();

  expect(await listModels(tablet)).toEqual(['Jaguar', 'Mustang']);
});

it('writes no value snapshot during an unfinished pull', async () => {
  const tablet = await createInterruptedTablet();

  expect(await listValueSnapshots(tablet.recordStore)).toEqual([]);
});

it('snapshots the combined total once a pull has finished', async () => {
  const { phone, tablet } = await createDevicePair();

  await insertInstrument(phone, { estimatedValueCents: 100 });
  await insertInstrument(tablet, { estimatedValueCents: 200 });
  await advanceSync();

  expect(await listValueSnapshots(phone.recordStore)).toMatchObject([
    { id: '2027-01', totalValueCents: 300 },
  ]);
});

it('pulls a page again when storing it failed', async () => {
  const phone = await createSignedInDevice();
  insertServerRecord(phone, {
    entity: 'tag',
    id: 'tag-1',
    data: { name: 'Tour' },
  });
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  phone.database.failNextWrite(1);

  await phone.syncEngine.syncNow();
  await phone.syncEngine.syncNow();

  expect(await listRecords(phone.recordStore, 'tag')).toHaveLength(1);
});

it('stamps an edit with the server’s time when the device’s clock is a year ahead', async () => {
  const phone = await createTestServices();
  phone.clock.advanceBy(365 * millisecondsInDay);
  await signIn(phone);

  const id = await insertInstrument(phone);
  await advanceSync();

  expect(getServerEnvelope(phone, 'instrument', id)?.updatedAt).toBe(
    new Date(2027, 0, 15, 12).getTime(),
  );
});

describe('an instrument deleted 31 days ago', () => {
  const createPhoneWithDeletion = async () => {
    const phone = await createSignedInDevice();
    const id = await insertInstrument(phone);
    await insertJpegPhoto(phone, id);
    await deleteInstrument(phone, id);
    await advanceSync();
    phone.clock.advanceBy(31 * millisecondsInDay);
    return phone;
  };

  it('loses its photos after a finished pull', async () => {
    const phone = await createPhoneWithDeletion();
    phone.server.clock = phone.clock;

    await phone.syncEngine.syncNow();

    expect(await listRecords(phone.recordStore, 'photo')).toEqual([]);
  });

  it('keeps its photos when only the device’s clock says so', async () => {
    const phone = await createPhoneWithDeletion();

    await phone.syncEngine.syncNow();

    expect(await listRecords(phone.recordStore, 'photo')).toHaveLength(1);
  });
});
