import { listRecords } from '@/services/database/recordQueries';
import { saveRecords } from '@/services/database/recordWrites';
import { listFailedItems } from '@/services/sync/failedItems';

import {
  advanceSync,
  countRequests,
  createDevicePair,
  createSignedInDevice,
  delayResponse,
  getSummary,
  loseResponse,
  rejectRequest,
} from '../../support/features/syncDevices';
import {
  editInstrument,
  insertInstrument,
  listModels,
} from '../../support/records/instruments';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const OVERSIZED_NOTES = 'x'.repeat(270_000);

const createTags = (count: number, name = 'Tag') =>
  Array.from({ length: count }, (_, index) => ({ id: `tag-${index}`, name }));

it.each([null, 500, 503, 401, 408, 429])(
  'keeps the queue after a push fails with status %s',
  async status => {
    const phone = await createSignedInDevice();
    phone.backend.interceptors.pushRecords = rejectRequest(status);

    await insertInstrument(phone);
    await advanceSync();

    expect(await getSummary(phone)).toMatchObject({
      pendingRecordCount: 1,
      failedItemCount: 0,
    });
  },
);

it('keeps a pushed record queued until a pull returns it', async () => {
  const phone = await createSignedInDevice();
  phone.backend.interceptors.pushRecords = send => {
    phone.backend.interceptors.pullRecords = rejectRequest(null);
    return send();
  };

  await insertInstrument(phone);
  await advanceSync();

  expect(await getSummary(phone)).toMatchObject({ pendingRecordCount: 1 });
});

it('empties the queue when only the response to a push was lost', async () => {
  const phone = await createSignedInDevice();
  phone.backend.interceptors.pushRecords = loseResponse;

  await insertInstrument(phone);
  await advanceSync();

  expect(await getSummary(phone)).toMatchObject({ pendingRecordCount: 0 });
});

it('sends an edit made while an earlier version was being pushed', async () => {
  const { phone, tablet } = await createDevicePair();
  phone.backend.interceptors.pushRecords = delayResponse(2_000);
  const id = await insertInstrument(phone);
  await advanceSync();

  await editInstrument(phone, id, { model: 'Jaguar' });
  await advanceSync(5_000);

  expect(await listModels(tablet)).toEqual(['Jaguar']);
});

it('empties a queue that takes several confirming pulls', async () => {
  const phone = await createSignedInDevice();

  await phone.recordStore.write(transaction =>
    saveRecords(transaction, 'tag', createTags(3_200)),
  );
  await advanceSync();

  expect(await getSummary(phone)).toMatchObject({ pendingRecordCount: 0 });
});

it('keeps only the unconfirmed records queued when a long push fails', async () => {
  const phone = await createSignedInDevice();
  phone.backend.interceptors.pushRecords = send =>
    countRequests(phone, 'pushRecords') > 6 ? rejectRequest(500)(send) : send();

  await phone.recordStore.write(transaction =>
    saveRecords(transaction, 'tag', createTags(3_200)),
  );
  await advanceSync();

  expect(await getSummary(phone)).toMatchObject({ pendingRecordCount: 200 });
});

it.each([
  ['count', createTags(1_200)],
  ['size', createTags(30, '漢'.repeat(60_000))],
])(
  'splits a queue above the server’s %s limit into batches',
  async (_limit, tags) => {
    const { phone, tablet } = await createDevicePair();

    await phone.recordStore.write(transaction =>
      saveRecords(transaction, 'tag', tags),
    );
    await advanceSync();

    expect(await listRecords(tablet.recordStore, 'tag')).toHaveLength(
      tags.length,
    );
  },
);

it.each([270_000, 3_000_000])(
  'syncs the records beside one of %i characters',
  async length => {
    const { phone, tablet } = await createDevicePair();

    await insertInstrument(phone, { model: 'Jaguar' });
    await insertInstrument(phone, { notes: 'x'.repeat(length) });
    await insertInstrument(phone, { model: 'Mustang' });
    await advanceSync();

    expect(await listModels(tablet)).toEqual(['Jaguar', 'Mustang']);
  },
);

it('lists a rejected record with its name and error code', async () => {
  const phone = await createSignedInDevice();

  await insertInstrument(phone, { model: 'Jaguar', notes: OVERSIZED_NOTES });
  await advanceSync();

  expect(await listFailedItems(phone.recordStore, 10)).toMatchObject([
    { entity: 'instrument', name: 'Jaguar', errorCode: 'record_too_large' },
  ]);
});

it('does not send a failed record again by itself', async () => {
  const phone = await createSignedInDevice();
  await insertInstrument(phone, { notes: OVERSIZED_NOTES });
  await advanceSync();

  await phone.syncEngine.syncNow();

  expect(countRequests(phone, 'pushRecords')).toBe(1);
});

it.each([
  ['after', 0],
  ['before', 2_000],
])(
  'syncs a rejected record that is corrected %s the rejection arrives',
  async (_order, delayMs) => {
    const { phone, tablet } = await createDevicePair();
    phone.backend.interceptors.pushRecords = delayResponse(delayMs);
    const id = await insertInstrument(phone, {
      model: 'Jaguar',
      notes: OVERSIZED_NOTES,
    });
    await advanceSync();

    await editInstrument(phone, id, { notes: '' });
    await advanceSync(5_000);

    expect(await listModels(tablet)).toEqual(['Jaguar']);
  },
);

it('marks the whole batch failed on a 4xx that a retry cannot fix', async () => {
  const phone = await createSignedInDevice();
  phone.backend.interceptors.pushRecords = rejectRequest(413, 'quota_exceeded');

  await insertInstrument(phone);
  await insertInstrument(phone);
  await advanceSync();

  expect(await getSummary(phone)).toMatchObject({
    pendingRecordCount: 0,
    failedItemCount: 2,
  });
});
