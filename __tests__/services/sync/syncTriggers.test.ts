import { listRecords } from '@/services/database/recordQueries';

import {
  advanceSync,
  countRequests,
  createDevicePair,
  createOtherDevice,
  createSignedInDevice,
  insertServerRecord,
  rejectRequest,
  signIn,
} from '../../support/features/syncDevices';
import {
  deleteInstrument,
  insertInstrument,
  listModels,
} from '../../support/records/instruments';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

it('delivers an edit to another device without a manual sync', async () => {
  const { phone, tablet } = await createDevicePair();

  await insertInstrument(phone, { model: 'Jaguar' });
  await advanceSync();

  expect(await listModels(tablet)).toEqual(['Jaguar']);
});

it('delivers a deletion to another device', async () => {
  const { phone, tablet } = await createDevicePair();
  const id = await insertInstrument(phone);
  await advanceSync();

  await deleteInstrument(tablet, id);
  await advanceSync();

  expect(await listModels(phone)).toEqual([]);
});

it('sends edits made in quick succession in one push', async () => {
  const phone = await createSignedInDevice();

  await insertInstrument(phone);
  await advanceSync(200);
  await insertInstrument(phone);
  await advanceSync();

  expect(countRequests(phone, 'pushRecords')).toBe(1);
});

it('sends an offline edit on reconnect', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.networkMonitor.setOnline(false);
  await insertInstrument(phone, { model: 'Jaguar' });
  await advanceSync(20_000);

  phone.networkMonitor.setOnline(true);
  await advanceSync();

  expect(await listModels(tablet)).toEqual(['Jaguar']);
});

it('pulls when the app returns to the foreground', async () => {
  const phone = await createSignedInDevice();
  insertServerRecord(phone, {
    entity: 'tag',
    id: 'tag-1',
    data: { name: 'Tour' },
  });

  phone.foregroundMonitor.enterForeground();
  await advanceSync();

  expect(await listRecords(phone.recordStore, 'tag')).toEqual([
    { id: 'tag-1', name: 'Tour' },
  ]);
});

it('retries by itself once the server recovers', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.backend.interceptors.pullRecords = rejectRequest(503);
  await insertInstrument(phone, { model: 'Jaguar' });
  await advanceSync(20_000);

  delete phone.backend.interceptors.pullRecords;
  await advanceSync(60_000);

  expect(await listModels(tablet)).toEqual(['Jaguar']);
});

it('reopens the event connection after it fails', async () => {
  const phone = await createSignedInDevice();
  const tablet = await createOtherDevice(phone);
  tablet.backend.interceptors.watchChanges = rejectRequest(null);
  await signIn(tablet);
  await insertInstrument(phone, { model: 'Jaguar' });
  await advanceSync();

  delete tablet.backend.interceptors.watchChanges;
  await advanceSync(5_000);

  expect(await listModels(tablet)).toEqual(['Jaguar']);
});

it('sends no request while nothing changes', async () => {
  const { phone } = await createDevicePair();
  await insertInstrument(phone, { estimatedValueCents: 95_000 });
  await advanceSync();
  phone.backend.requestNames.length = 0;

  await advanceSync(600_000);

  expect(phone.backend.requestNames).toEqual([]);
});
