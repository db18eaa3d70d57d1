import { listRecords } from '@/services/database/recordQueries';
import { updateRecord } from '@/services/database/recordWrites';
import { storeUnknownRecords } from '@/services/database/unknownRecords';
import { adoptUnknownRecords } from '@/services/sync/recordAdoption';
import { listReplacedEdits } from '@/services/sync/replacedEdits';

import { createTestServices } from '../../support/app/createTestServices';
import { exportZip, importZip } from '../../support/features/backups';
import {
  advanceSync,
  createSignedInDevice,
  getServerEnvelope,
  getSummary,
  insertServerRecord,
} from '../../support/features/syncDevices';
import {
  editInstrument,
  getInstrument,
  insertInstrument,
} from '../../support/records/instruments';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const INSURANCE_POLICY = {
  entity: 'insurance_policy',
  id: 'policy-1',
  data: { insurer: 'Acme' },
};

/** Returns a phone whose instrument a newer app gave a status that this version lacks. */
const createPhoneWithUnknownVersion = async () => {
  const phone = await createSignedInDevice();
  const id = await insertInstrument(phone);
  await advanceSync();
  const data = {
    ...getServerEnvelope(phone, 'instrument', id)?.data,
    status: 'traded',
  };
  insertServerRecord(phone, { entity: 'instrument', id, data });
  await phone.syncEngine.syncNow();
  return { phone, id };
};

it('keeps a field from a newer app through an edit', async () => {
  const phone = await createSignedInDevice();
  insertServerRecord(phone, {
    entity: 'tag',
    id: 'tag-1',
    data: { name: 'Tour', tint: 'red' },
  });
  await phone.syncEngine.syncNow();

  await phone.recordStore.write(transaction =>
    updateRecord(transaction, 'tag', 'tag-1', { name: 'Studio' }),
  );
  await advanceSync();

  expect(getServerEnvelope(phone, 'tag', 'tag-1')?.data).toEqual({
    name: 'Studio',
    tint: 'red',
  });
});

it('returns a record of an unknown entity to a restored server', async () => {
  const phone = await createSignedInDevice();
  const restoreServer = phone.server.createBackup();
  insertServerRecord(phone, INSURANCE_POLICY);
  await phone.syncEngine.syncNow();

  restoreServer();
  await phone.syncEngine.syncNow();

  expect(
    getServerEnvelope(phone, 'insurance_policy', 'policy-1')?.data,
  ).toEqual({ insurer: 'Acme' });
  expect(await getSummary(phone)).toMatchObject({ pendingRecordCount: 0 });
});

it('keeps showing the last readable version of a record', async () => {
  const { phone, id } = await createPhoneWithUnknownVersion();

  expect(await getInstrument(phone, id)).toMatchObject({ status: 'owned' });
});

it('lists an edit that loses to an unreadable version, and stops sending it', async () => {
  const { phone, id } = await createPhoneWithUnknownVersion();

  await editInstrument(phone, id, { model: 'Jaguar' });
  await advanceSync();

  expect(await getSummary(phone)).toMatchObject({
    pendingRecordCount: 0,
    replacedEditCount: 1,
  });
});

it('keeps an unreadable version that loses to an edit', async () => {
  const { phone, id } = await createPhoneWithUnknownVersion();
  phone.clock.advanceBy(5_000);

  await editInstrument(phone, id, { model: 'Jaguar' });
  await advanceSync();

  expect(await listReplacedEdits(phone.recordStore)).toMatchObject([
    { isRestorable: false, envelope: { data: { status: 'traded' } } },
  ]);
});

it('leaves nothing queued after importing an unreadable version that it already has', async () => {
  const { phone } = await createPhoneWithUnknownVersion();

  await Promise.all([
    exportZip(phone).then(zip => importZip(phone, zip)),
    advanceSync(),
  ]);

  expect(await getSummary(phone)).toMatchObject({ pendingRecordCount: 0 });
});

it('adopts a record that an earlier app version could not parse', async () => {
  const { recordStore } = await createTestServices();
  const envelope = {
    entity: 'tag',
    id: 'tag-1',
    updatedAt: 1,
    changeId: 'a',
    deleted: false,
    data: { name: 'Tour' },
    mediaKeys: [],
  };
  await recordStore.write(transaction =>
    storeUnknownRecords(transaction, [envelope]),
  );

  await recordStore.write(adoptUnknownRecords);

  expect(await listRecords(recordStore, 'tag')).toEqual([
    { id: 'tag-1', name: 'Tour' },
  ]);
});

it('does not adopt a record that is still unreadable', async () => {
  const { phone, id } = await createPhoneWithUnknownVersion();

  await phone.recordStore.write(adoptUnknownRecords);

  expect(
    await phone.recordStore.query('SELECT id FROM unknown_record'),
  ).toEqual([{ id }]);
});
